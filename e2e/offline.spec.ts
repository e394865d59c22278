import { PASSWORD } from '#server/testing/process'
import { goBack, openTab, row, rowTitles, screen } from './support/boards'
import {
  cutNetwork,
  everythingStored,
  expectSaved,
  expectStored,
  overwriteFiles,
} from './support/offline'
import { serveRelease } from './support/release'
import { expect, signIn, test } from './support/test'

test.describe('as an installed web app', () => {
  test.use({ serviceWorkers: 'allow' })

  test('a guest starts without a network, and has the last lists, the guides and emergency help', async ({
    page,
    server,
  }) => {
    await (await server.member('Mina')).ask({ title: 'Rail pass' })
    await page.goto('/')
    await expectStored(page, 'Rail pass')

    await cutNetwork(page, server)
    await page.goto('/')
    await expect(rowTitles(page)).toHaveText(['Rail pass'])
    await page.getByRole('link', { name: /passport/i }).click()
    await expect(screen(page).getByRole('heading', { name: /first/i })).toBeVisible()
    await page.goto('/help')
    await expect(page.getByRole('link', { name: /3210-0404/ })).toBeVisible()

    await page.goto('/community')
    await expect(screen(page).getByText('Check your connection and try again.')).toBeVisible()
  })

  test('the browser finds it installable, and the server’s own pages stay the server’s', async ({
    page,
    server,
  }) => {
    const post = await (await server.member('Mina')).ask()
    await page.goto('/')
    await page.waitForFunction(() => navigator.serviceWorker.controller)

    const devTools = await page.context().newCDPSession(page)
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])

    expect((await page.goto('/boards')).fromServiceWorker()).toBe(true)
    for (const path of [`/p/${post.id}`, '/emergency', '/terms?lang=ko', '/api/health']) {
      expect((await page.goto(path)).fromServiceWorker(), path).toBe(false)
    }
  })

  test('a new release is picked up in the background, and offered', async ({ page, server }) => {
    const release = await serveRelease(server.url)
    await page.goto(release.url)
    await page.waitForFunction(() => navigator.serviceWorker.controller)

    release.publishNext()
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    await page.getByRole('button', { name: 'Reload' }).click()
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next')
    release.close()
  })
})

test('on a slow connection the saved list shows first, and the fresh one replaces it', async ({
  page,
  server,
}) => {
  const mina = await server.member('Mina')
  await mina.ask({ title: 'Yesterday' })
  await page.goto('/boards')
  await expectStored(page, 'Yesterday')
  await mina.ask({ title: 'Today' })

  const held = []
  await page.route('**/api/posts?scope=all', (route) => void held.push(route))
  await page.reload()
  await expect(rowTitles(page)).toHaveText(['Yesterday'])
  await held[0].continue()
  await expect(rowTitles(page)).toHaveText(['Today', 'Yesterday'])
})

test('a like made offline says so, and is not sent later', async ({ page, context, server }) => {
  const mina = await server.member('Mina')
  const post = await mina.ask()
  await signIn(page, mina, `/posts/${post.id}`)
  const like = page.getByRole('button', { name: /^Like/ })
  await expect(like).toBeVisible()

  await context.setOffline(true)
  await like.click()
  await expect(page.locator('ion-toast')).toContainText('You are offline')
  await expect(like).toHaveAttribute('aria-pressed', 'false')

  await mina.comment(post, 'Back online.')
  await context.setOffline(false)
  await expect(page.getByText('Back online.')).toBeVisible()
  expect((await mina.get(`/posts/${post.id}`)).likeCount).toBe(0)
})

test('corrupt files and preferences do not stop the app', async ({ page, server }) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: 'Rail pass' })
  await mina.post(`/posts/${post.id}/bookmark`, { on: true })
  await signIn(page, mina, '/boards')
  await expectSaved(page, post)

  await page.goto('/api/health')
  await overwriteFiles(page, ['{"format":1,"key":[', 'null', '{"format":1}', ''])
  await page.evaluate(() => {
    for (const key of ['scope', 'language', 'personal.savedBookmarks']) localStorage[key] = '7'
  })

  await page.goto('/boards')
  await expect(rowTitles(page)).toHaveText(['Rail pass'])
  await expectSaved(page, post)
  await expectStored(page, `"key":["${mina.id}","post","${post.id}"]`)
})

test('on a full device Mina still signs in, reads and bookmarks', async ({ page, server }) => {
  const mina = await server.member('Mina')
  await mina.ask({ title: 'Rail pass' })
  await page.addInitScript(() => {
    Storage.prototype.setItem = IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError')
    }
  })

  await signIn(page, mina, '/boards')
  await page.getByRole('button', { name: 'Japan' }).click()
  await row(page, 'Rail pass').click()
  await page.getByRole('button', { name: 'Bookmark' }).click()
  await expect.poll(() => mina.all('/me/bookmarks')).toHaveLength(1)
  await expect(page.getByRole('button', { name: 'Bookmark' })).toHaveAttribute(
    'aria-pressed',
    'true',
  )
})

test('after Mina signs out with a request in flight, Joon finds nothing of hers, even offline', async ({
  page,
  context,
  server,
}) => {
  const SECRET = '보라펭귄'
  const [mina, joon] = await server.members('Mina', 'Joon')
  const inquiry = await mina.ask({ boardType: 'inquiry', title: `${SECRET} inquiry` })
  await signIn(page, mina, '/community')
  await page.getByRole('button', { name: 'Inquiry board' }).click()
  await row(page, `${SECRET} inquiry`).click()
  await page.getByRole('button', { name: 'Bookmark' }).click()
  await expectSaved(page, inquiry)
  await page.getByRole('textbox', { name: 'Your comment' }).fill(`${SECRET} comment`)
  await goBack(page)
  await page.getByRole('link', { name: 'Ask us' }).click()
  await page.getByLabel('Title').fill(`${SECRET} draft`)
  await expectStored(page, `${SECRET} draft`)
  await goBack(page)

  const held = []
  await page.route('**/api/me/posts*', async (route) =>
    held.push({ route, response: await route.fetch() }),
  )
  await openTab(page, 'My')
  await page.getByRole('link', { name: 'My posts' }).click()
  await expect.poll(() => held.length).toBe(1)
  await goBack(page)
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()

  await screen(page)
    .getByRole('link', { name: /^Sign in/ })
    .click()
  await page.locator('input[type=email]').fill(joon.email)
  await page.locator('input[type=password]').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect(screen(page).getByText('Joon', { exact: true })).toBeVisible()
  await held[0].route.fulfill({ response: held[0].response })
  await context.setOffline(true)

  const expectNoSecret = async () => expect(await page.content()).not.toContain(SECRET)
  for (const name of ['My posts', 'Bookmarks']) {
    await page.getByRole('link', { name }).click()
    await expect(page.getByRole('heading', { name })).toBeVisible()
    await expectNoSecret()
    await goBack(page)
  }
  await openTab(page, 'Community')
  await page.getByRole('button', { name: 'Inquiry board' }).click()
  await expect(screen(page).getByText('You are offline', { exact: true })).toBeVisible()
  await page.getByRole('link', { name: 'Ask us' }).click()
  await expect(page.getByLabel('Title')).toHaveValue('')
  await expectNoSecret()

  const stored = await everythingStored(page)
  expect(stored).not.toContain(SECRET)
  expect(stored).not.toContain(mina.id)
})
