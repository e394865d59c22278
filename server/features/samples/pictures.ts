import sharp from 'sharp'
import type { Conversation } from '#content/samples/conversations'

export type Scene = NonNullable<Conversation['photos']>[number]

const PALETTES: Record<
  Scene,
  [top: string, horizon: string, sun: string, land: string, water: string]
> = {
  sea: ['#5bb8e8', '#d9f3f4', '#fffbe6', '#2c7f6b', '#17a2b0'],
  sunset: ['#7a5aa6', '#ffb36b', '#fff0c2', '#4a2c4f', '#d9705c'],
  night: ['#141f47', '#4c63a3', '#f4f1d8', '#0e1633', '#22356b'],
  hills: ['#9fd3e6', '#f5f1d4', '#ffffff', '#3f7d4e', '#86b55f'],
}

/** A drawn landscape, so that no one's photograph ships with the product. */
export function drawScene(scene: Scene): Promise<Buffer> {
  const [top, horizon, sun, land, water] = PALETTES[scene]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${water}"/><stop offset="1" stop-color="${land}"/></linearGradient>
    <rect width="400" height="190" fill="url(#sky)"/>
    <circle cx="262" cy="96" r="46" fill="${sun}" opacity=".25"/><circle cx="262" cy="96" r="26" fill="${sun}"/>
    <path d="M150 190q60-52 110-24t140-30v54z" fill="${land}" opacity=".45"/>
    <path d="M0 190v-50q50-46 96-6t114 56z" fill="${land}"/>
    <rect y="189" width="400" height="111" fill="url(#water)"/>
    <path d="M228 204h68M240 218h44M250 232h24" stroke="${sun}" stroke-width="3" stroke-linecap="round" opacity=".55"/>
  </svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}
