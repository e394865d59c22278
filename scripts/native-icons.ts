// Draws the native icons and splash screens from public/icon.svg: a <rect> under a white mark.
import { mkdir, readFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import sharp, { type Sharp } from 'sharp'

const ANDROID = 'android/app/src/main/res'
const IOS = 'ios/App/App/Assets.xcassets'
const CLEAR = '#0000'

const icon = await readFile('public/icon.svg', 'utf8')
// Both systems cut the corners themselves.
const square = icon.replace(/(<rect[^>]*?) rx="[^"]*"/, '$1')
const mark = icon.replace(/<rect[^>]*>/, '')

const draw = (svg: string, size: number) =>
  sharp(Buffer.from(svg), { density: 1200 }).resize(size, size)

/** White where the icon is light and clear elsewhere, for the icons that Android tints. */
async function silhouette(size: number) {
  const lightness = await draw(square, size).removeAlpha().toColourspace('b-w').png().toBuffer()
  const alpha = await sharp(lightness).normalise().toColourspace('b-w').png().toBuffer()
  const white = sharp({ create: { width: size, height: size, channels: 3, background: '#fff' } })
  return sharp(await white.joinChannel(alpha).png().toBuffer())
}

/** A launcher shows the middle 72 of an adaptive layer's 108 dp. Here a dp is 4 pixels. */
const asLayer = (image: Sharp) =>
  image.extend({ top: 72, right: 72, bottom: 72, left: 72, background: CLEAR })

const images = {
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: asLayer(draw(mark, 288)),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_monochrome.png`]: asLayer(await silhouette(288)),
  [`${ANDROID}/drawable-xxxhdpi/ic_notification.png`]: (await silhouette(136)).extract({
    top: 20,
    left: 20,
    width: 96,
    height: 96,
  }),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/AppIcon.png`]: draw(square, 1024).removeAlpha(),
  [`${IOS}/Splash.imageset/Splash.png`]: draw(mark, 600),
}

for (const [path, image] of Object.entries(images)) {
  await mkdir(dirname(path), { recursive: true })
  await image.png().toFile(path)
  console.log(path)
}
