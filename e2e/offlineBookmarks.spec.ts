import { uploadPhoto } from '#server/testing/media/uploads'
import { allReport, FIVE_REPORTERS } from '#server/testing/moderation'
import { BUDGET } from '@/api/offline/eviction'
import { PASSWORD } from '#server/testing/process'
import {
  askMany,
  goBack,
  openTab,
  row,
  rowTitles,
  screen,
  scrollTo,
  scrollToRow,
} from './support/boards'
import { Phone } from './support/native/phone'
import {
  cutNetwork,
  everythingStored,
  expectNotStored,
  expectSaved,
  expectStored,
  loadedPhotos,
} from './support/offline'
import { expect, expectAccessible, signIn, test } from './support/test'

test.use({ serviceWorkers: 'allow' })

const bookmark = (member, post) => member.post(`/posts/${post.id}/bookmark`, { on: true })

async function askWithPhotos(server, member, title) {
  const photos = [
    await uploadPhoto(server, member, { width: 800, height: 600 }),
    await uploadPhoto(server, member, { width: 600, height: 800 }),
  ]
  return member.ask({ title, body: 'Take exit 4.', mediaIds: photos.map(({ id }) => id) })
}

async function openBookmarks(page) {
  await openTab(page, 'My')
  await page.getByRole('link', { name: 'Bookmarks' }).click()
}

test('Acceptance 10: offline and after a reload, a bookmarked post opens with its comments and photos', async ({
  page,
  server,
}) => {
  const [mina, joon] = await server.members('Mina', 'Joon')
  const post = await askWithPhotos(server, mina, 'Airport bus stop')
  await mina.comment(post, 'The last one leaves at 23:00.')
  await signIn(page, joon, '/boards')
  await row(page, 'Airport bus stop').click()
  await page.getByRole('button', { name: 'Bookmark' }).click()
  await expectSaved(page, post)
  await goBack(page)

  await cutNetwork(page, server)
  await page.reload()
  await openBookmarks(page)
  await expect(
    page.getByText('You are offline. Showing what is saved.').filter({ visible: true }),
  ).toBeVisible()
  await expect.poll(() => loadedPhotos(page)).toBe(1)
  await expectAccessible(page)

  await row(page, 'Airport bus stop').click()
  await expect(page.getByText('The last one leaves at 23:00.')).toBeVisible()
  await expect(screen(page)).toHaveCount(1)
  await expect(screen(page)).toContainText('Take exit 4.')
  await expect.poll(() => loadedPhotos(page)).toBe(2)
})

test('bookmarks made on another device are saved unopened, past the first page of each list', async ({
  page,
  server,
}) => {
  const [mina, joon] = await server.members('Mina', 'Joon')
  const posts = await askMany(mina, 25)
  for (let number = 1; number <= 55; number++) await mina.comment(posts[0], `Tip ${number}.`)
  for (const post of posts) await bookmark(joon, post)
  await signIn(page, joon)
  await expectSaved(page, posts[0])
  await openBookmarks(page)
  await expect(row(page, 'Question 25')).toBeVisible()

  await cutNetwork(page, server)
  await scrollToRow(page, 'Question 1')
  await row(page, 'Question 1').click()
  await expect(page.getByText('Tip 1.')).toBeVisible()
  await expect(async () => {
    await scrollTo(page, 1e6)
    await expect(page.getByText('Tip 55.')).toBeAttached({ timeout: 500 })
  }).toPass()
})

test('a post that was hidden or deleted is purged on the next contact, and not by a failed one', async ({
  page,
  server,
}) => {
  const [mina, joon] = await server.members('Mina', 'Joon')
  const hidden = await askWithPhotos(server, mina, 'Soon hidden')
  const deleted = await mina.ask({ title: 'Soon deleted' })
  const kept = await mina.ask({ title: 'Here to stay' })
  for (const post of [hidden, deleted, kept]) await bookmark(joon, post)
  await signIn(page, joon, '/boards')
  await expectSaved(page, hidden)
  await page.waitForFunction(() => navigator.serviceWorker.controller)

  await page.context().route('**/api/**', (route) => route.abort('timedout'))
  await allReport(await server.members(...FIVE_REPORTERS), hidden)
  await mina.delete(`/posts/${deleted.id}`)
  await page.goto('/my/bookmarks')
  await expect(rowTitles(page)).toHaveText(['Here to stay', 'Soon deleted', 'Soon hidden'])

  await page.context().unrouteAll()
  await page.goto('/benefits')
  await expectNotStored(page, hidden.id)
  await expectNotStored(page, deleted.id)
  await expectSaved(page, kept)
})

test('taking a bookmark off frees its photos', async ({ page, server }) => {
  const mina = await server.member('Mina')
  const post = await askWithPhotos(server, mina, 'Airport bus stop')
  await bookmark(mina, post)
  await signIn(page, mina, `/posts/${post.id}`)
  await expectSaved(page, post)
  await expectStored(page, '/photos/')

  await page.getByRole('button', { name: 'Bookmark' }).click()
  await expectNotStored(page, '/photos/')
  await expect.poll(() => loadedPhotos(page)).toBe(2)
})

test('browsing many boards stays within bounds and never pushes a bookmark out', async ({
  page,
  server,
}) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: 'Airport bus stop' })
  await bookmark(mina, post)
  await signIn(page, mina, '/boards')
  await expectSaved(page, post)

  for (const country of ['Japan', 'Philippines', 'Vietnam']) {
    await page.evaluate(() => localStorage.removeItem('scope'))
    await page.reload()
    await page.getByRole('button', { name: country }).click()
    const chips = page.getByRole('group', { name: 'Cities' }).getByRole('button')
    await expect(chips.nth(10)).toBeAttached()
    for (const chip of await chips.all()) {
      await chip.click()
      for (const sort of ['Most liked', 'Newest'])
        await page.getByRole('button', { name: sort }).click()
    }
  }

  await expectNotStored(page, 'posts_board_scope_JP.json')
  const storedBoards = async () => (await everythingStored(page)).match(/posts_board_/g).length
  await expect.poll(storedBoards).toBeLessThanOrEqual(BUDGET.browsedFiles)
  await expectStored(page, `post_${post.id}.json`)
})

test('on a phone, a bookmark’s photos come from its own files after a cold start in flight mode', async ({
  context,
  server,
}) => {
  const mina = await server.member('Mina')
  const post = await askWithPhotos(server, mina, 'Airport bus stop')
  await bookmark(mina, post)
  const phone = new Phone(context, server.url, 'android')
  let page = await phone.launch()
  await page.getByRole('link', { name: 'Ask', exact: true }).click()
  await page.locator('input[type=email]').fill(mina.email)
  await page.locator('input[type=password]').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect
    .poll(() => [...phone.files.keys()].filter((path) => path.includes('/photos/')))
    .toHaveLength(4)

  await phone.setOnline(false)
  await server.stop()
  page = await phone.launch()
  await openBookmarks(page)
  await row(page, 'Airport bus stop').click()
  await expect.poll(() => loadedPhotos(page)).toBe(2)
})
