import { allReport, FIVE_REPORTERS } from '#server/testing/moderation'
import { button } from './support/locators'
import { expect, expectAccessible, signIn, test } from './support/test'
import { chooseFromMenu, commentBox, comments, holdRequests, postTitle } from './support/writing'

const TITLE = 'Last train from Kansai airport?'
const LONG_BODY = `${'Long story. '.repeat(30)}The end.`
const row = (page) => page.getByRole('link', { name: TITLE })

test('a guest reads a post with its place, author, links, hashtags and notices', async ({
  page,
  server,
}) => {
  const [mina, joon] = await server.members('Mina', 'Joon')
  const osaka = await mina.city('JP', 'Osaka')
  const post = await mina.ask({
    boardType: 'city',
    cityId: osaka.id,
    title: TITLE,
    body: 'We land at 23:00.\nThe timetable (https://example.com/rapit) confuses me.',
    hashtags: ['airport', '막차'],
  })
  await joon.comment(post, 'Take the bus.')
  await page.goto(`/posts/${post.id}`)

  await expect(postTitle(page, TITLE)).toBeVisible()
  await expect(page.getByText('Japan · Osaka')).toBeVisible()
  await expect(page.getByText('Mina')).toBeVisible()
  const link = page.getByRole('link', { name: 'https://example.com/rapit', exact: true })
  await expect(link).toHaveAttribute('href', 'https://example.com/rapit')
  await expect(page.getByRole('note')).toContainText('Fees and entry rules change')
  await expect(page.getByRole('note')).toContainText('In an emergency')
  await expect(comments(page)).toContainText(['Take the bus.'])
  await expectAccessible(page)

  await page.getByRole('link', { name: '#막차' }).click()
  await expect(page).toHaveURL(/\/search\?q=%23%EB%A7%89%EC%B0%A8$/)
})

test('the browser’s Back takes an open menu away with its post', async ({ page, server }) => {
  const mina = await server.member('Mina')
  await mina.ask({ title: TITLE })
  await signIn(page, mina, '/boards')
  await row(page).click()
  await button(page, 'Post options').click()
  await expect(button(page, 'Delete')).toBeVisible()

  await page.goBack()
  await expect(button(page, 'Delete')).toHaveCount(0)
  await expect(row(page)).toBeVisible()
})

test('a tapped row shows its post before the server has answered', async ({ page, server }) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: TITLE, body: LONG_BODY })
  await signIn(page, mina, '/boards')
  const release = await holdRequests(page, `/posts/${post.id}`)

  await row(page).click()
  await expect(postTitle(page, TITLE)).toBeVisible()
  await expect(page.getByText('The end.')).toBeHidden()
  await button(page, 'Like').click()
  await expect(button(page, 'Like')).toHaveText('1')

  release()
  await expect(page.getByText('The end.')).toBeVisible()
  await expect(button(page, 'Like')).toHaveText('1')
})

test('a post that cannot be loaded says that its text is only the preview', async ({
  page,
  server,
}) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: TITLE, body: LONG_BODY })
  await page.goto('/boards')
  await page.route(`**/api/posts/${post.id}`, (route) => route.abort(), { times: 1 })

  await row(page).click()
  await expect(page.getByText('This is the preview from the list')).toBeVisible()
  await expect(page.getByText('You are offline')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Try again').click()
  await expect(page.getByText('The end.')).toBeVisible()
  await expect(page.getByText('This is the preview from the list')).toBeHidden()
})

test('markup in a title, body, hashtag, nickname or comment stays text', async ({
  page,
  server,
}) => {
  const markup = '<img src=x onerror=alert(1)> " % _ {name}'
  const mina = await server.member('<b>Mina</b>')
  const post = await mina.ask({ title: markup, body: `${markup} body`, hashtags: ['<i>"%_'] })
  await mina.comment(post, `javascript:alert(1) ${markup}`)
  await page.goto(`/posts/${post.id}`)

  await expect(postTitle(page, markup)).toBeVisible()
  await expect(page.getByText(`${markup} body`)).toBeVisible()
  await expect(page.getByRole('link', { name: '#<i>"%_' })).toBeVisible()
  await expect(comments(page)).toContainText([`javascript:alert(1) ${markup}`])
  await button(page, 'Reply').click()
  await expect(page.getByText('Replying to <b>Mina</b>')).toBeVisible()
  await expect(page.locator('img[src=x], b, a[href^=javascript]')).toHaveCount(0)
})

test('Mina deletes her post, and it leaves the board and its address', async ({ page, server }) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: TITLE })
  await signIn(page, mina, '/boards')
  await row(page).click()

  await chooseFromMenu(page, 'Post options', 'Delete', 'Delete')
  await expect(page.getByText('No posts yet – be the first to ask.')).toBeVisible()

  await page.goto(`/posts/${post.id}`)
  await expect(page.getByText('This post is not available')).toBeVisible()
  await expectAccessible(page)
})

test('a mangled link to a post says that there is none', async ({ page }) => {
  await page.goto('/posts/not-an-id')
  await expect(page.getByText('This post is not available')).toBeVisible()
})

test('a link to an article’s id opens the article', async ({ page, server }) => {
  const [article] = (await server.guest.get('/articles')).items
  await page.goto(`/posts/${article.id}`)
  await expect(page).toHaveURL(`/articles/${article.id}`)
})

test('a hidden post shows a notice to others, and to Mina under a banner', async ({
  page,
  server,
}) => {
  const mina = await server.member('Mina')
  const post = await mina.ask({ title: TITLE })
  await allReport(await server.members(...FIVE_REPORTERS), post)

  await page.goto(`/posts/${post.id}`)
  await expect(page.getByText('Hidden pending review')).toBeVisible()
  await expect(page.getByText(TITLE)).toBeHidden()
  await expectAccessible(page)

  await signIn(page, mina, `/posts/${post.id}`)
  await expect(postTitle(page, TITLE)).toBeVisible()
  await expect(page.getByText('you can delete it but not edit it')).toBeVisible()
  await expect(button(page, 'Like').or(button(page, 'Share')).or(commentBox(page))).toHaveCount(0)
  await expectAccessible(page)
  await button(page, 'Post options').click()
  await expect(page.locator('ion-action-sheet').getByRole('button')).toHaveText([
    'Delete',
    'Cancel',
  ])

  await page.goto(`/posts/${post.id}/edit`)
  await expect(page.getByText('This action was refused')).toBeVisible()
})

test('an inquiry offers no like, share or report, and does not exist for Joon', async ({
  page,
  server,
}) => {
  const [mina, joon] = await server.members('Mina', 'Joon')
  const inquiry = await mina.ask({ boardType: 'inquiry', title: 'The app logs me out' })
  await (await server.operator('Olive')).comment(inquiry, 'We are on it.')

  await signIn(page, mina, `/posts/${inquiry.id}`)
  await expect(page.getByText('Only the author and the operators can see')).toBeVisible()
  await expect(comments(page)).toContainText([/Olive\s*Operator/])
  await expect(page.getByRole('button', { name: /Like|Share|Options for/ })).toHaveCount(0)
  await expectAccessible(page)

  await page.evaluate(() => localStorage.clear())
  await signIn(page, joon, `/posts/${inquiry.id}`)
  await expect(page.getByText('This post is not available')).toBeVisible()
})
