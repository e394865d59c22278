import type { Page } from '@playwright/test'
import { button } from './locators'
import { expect, signIn } from './test'
import { fillPost } from './writing'

export const picker = (page: Page) => page.getByRole('group', { name: 'Photos and video' })
export const postButton = (page: Page) => button(page, 'Post')

/** Mina in the Composer, with her text already typed. */
export async function startComposing(page: Page, server) {
  const mina = await server.member('Mina')
  await signIn(page, mina, '/compose?board=free')
  await fillPost(page, 'Views from the hotel', 'Is this area safe at night?')
  return mina
}

/** Answers the browser's picker. A file is its bytes, a path, or Playwright's own description. */
export async function choose(page: Page, opener: string, files: unknown[]) {
  const [name, mimeType] = opener.includes('video')
    ? ['VID.mp4', 'video/mp4']
    : ['IMG.jpg', 'image/jpeg']
  const chooser = page.waitForEvent('filechooser')
  await button(page, opener).click()
  const described = files.map((file) =>
    Buffer.isBuffer(file) ? { name, mimeType, buffer: file } : file,
  )
  await (await chooser).setFiles(described)
}

export const addPhotos = (page: Page, ...files: unknown[]) => choose(page, 'Add photos', files)
export const addVideo = (page: Page, file: unknown) => choose(page, 'Add a video', [file])

export async function expectUploaded(page: Page, count: number) {
  await expect(picker(page).getByRole('listitem')).toHaveCount(count)
  await expect(picker(page).getByRole('progressbar')).toHaveCount(0, { timeout: 90_000 })
}

/** Posts, and gives the post as the server has it. */
export async function publish(page: Page, server) {
  await postButton(page).click({ timeout: 90_000 })
  await page.waitForURL(/\/posts\/[\w-]+$/)
  return server.guest.get(new URL(page.url()).pathname)
}

interface Point {
  x: number
  y: number
}

/** Real touches, which scroll and start gestures as a finger does. One path for each finger. */
export async function touch(page: Page, paths: [Point, Point][], whileHeld?: () => Promise<void>) {
  const devTools = await page.context().newCDPSession(page)
  const at = (share: number) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }))
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) })
  await whileHeld?.()
  for (let step = 1; step <= 12; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / 12),
    })
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await devTools.detach()
}

/** Waits until the element has stopped moving, without scrolling the page. */
export async function centreOf(locator): Promise<Point> {
  await locator.click({ trial: true, scroll: 'none' })
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}
