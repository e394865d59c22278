import { makePhoto } from '#server/testing/media/photos'
import { goBack } from './support/boards'
import { button, field } from './support/locators'
import { addPhotos, expectUploaded, publish } from './support/media'
import { expect, expectAccessible, signIn, test } from './support/test'
import {
  chooseFromMenu,
  expireAtNextWrite,
  fillPost,
  holdRequests,
  loseNextAnswer,
  postTitle,
  signInWhenAsked,
} from './support/writing'

const [TITLE, BODY] = ['Best suitcase?', 'Ours broke in Cebu.']

async function minaStartsAPost(page, server) {
  const mina = await server.member('Mina')
  await signIn(page, mina, '/community')
  await page.getByRole('link', { name: 'Write' }).click()
  await fillPost(page, TITLE, BODY)
  const savedTitles = async () => (await mina.all('/me/posts')).map(({ title }) => title)
  return { mina, savedTitles }
}

async function postWithoutAnAnswer(page) {
  await loseNextAnswer(page, '/posts')
  await button(page, 'Post').click()
  await expect(page.getByText('You are offline')).toBeVisible()
}

test('a draft outlives leaving and a restart, and ends once it is posted', async ({
  page,
  server,
}) => {
  await minaStartsAPost(page, server)
  await field(page, 'Hashtags').fill('bags unfinis')
  await goBack(page)
  await page.waitForURL('/community')
  await page.reload()
  await page.getByRole('link', { name: 'Write' }).click()

  await expect(page.getByText('Your draft is back.')).toBeVisible()
  await expect(field(page, 'Body')).toHaveValue(BODY)
  await expect(button(page, 'Remove #bags')).toBeVisible()
  await expect(field(page, 'Hashtags')).toHaveValue('unfinis')
  await expectAccessible(page)

  await button(page, 'Post').click()
  await expect(postTitle(page, TITLE)).toBeVisible()
  await expect(field(page, 'Title')).toBeHidden()
  await goBack(page)
  await expect(page.getByRole('link', { name: TITLE })).toBeVisible()
  await page.getByRole('link', { name: 'Write' }).click()
  await expect(field(page, 'Title')).toHaveValue('')
})

test('Mina starts over, and an inquiry has a draft of its own', async ({ page, server }) => {
  await minaStartsAPost(page, server)
  await page.goto('/compose?board=inquiry')
  await expect(field(page, 'Title')).toHaveValue('')

  await page.goto('/compose?board=free')
  await button(page, 'Start over').click()
  await button(page, 'Discard').click()
  await expect(field(page, 'Title')).toHaveValue('')
  await page.reload()
  await expect(field(page, 'Body')).toHaveValue('')
})

test('an unsaved edit comes back, and can be undone', async ({ page, server }) => {
  const mina = await server.member('Mina')
  await signIn(page, mina, `/posts/${(await mina.ask({ body: BODY })).id}`)
  await chooseFromMenu(page, 'Post options', 'Edit')
  await field(page, 'Body').fill('Half a correction')
  await page.reload()
  await expect(field(page, 'Body')).toHaveValue('Half a correction')

  await button(page, 'Undo changes').click()
  await button(page, 'Discard').click()
  await expect(field(page, 'Body')).toHaveValue(BODY)
})

test('a post that got through unanswered is saved once, even after a restart', async ({
  page,
  server,
}) => {
  const { savedTitles } = await minaStartsAPost(page, server)
  await postWithoutAnAnswer(page)
  await page.reload()
  await button(page, 'Post').click()

  await expect(postTitle(page, TITLE)).toBeVisible()
  expect(await savedTitles()).toEqual([TITLE])
})

for (const [choice, titles] of [
  ['Update that post', ['Best backpack?']],
  ['Post separately', ['Best backpack?', TITLE]],
] as const) {
  test(`Mina changes a post that got through unanswered: ${choice}`, async ({ page, server }) => {
    const { savedTitles } = await minaStartsAPost(page, server)
    await postWithoutAnAnswer(page)
    await field(page, 'Title').fill('Best backpack?')
    await button(page, 'Post').click()

    await expect(page.getByText('An earlier version was already posted')).toBeInViewport()
    await expect(field(page, 'Title')).toHaveValue('Best backpack?')
    await expectAccessible(page)
    await button(page, choice).click()
    await expect(postTitle(page, 'Best backpack?')).toBeVisible()
    expect(await savedTitles()).toEqual(titles)
  })
}

test('posting separately leaves the earlier post its photo, and keeps the one added since', async ({
  page,
  server,
}) => {
  const { mina } = await minaStartsAPost(page, server)
  await addPhotos(page, await makePhoto({ width: 600 }))
  await expectUploaded(page, 1)
  await postWithoutAnAnswer(page)
  await addPhotos(page, await makePhoto({ width: 700 }))
  await expectUploaded(page, 2)
  await button(page, 'Post').click()
  await button(page, 'Post separately').click()

  await expect(page.getByText('The earlier post keeps its photos')).toBeInViewport()
  await expectUploaded(page, 1)
  await publish(page, server)
  const posts = await mina.all('/me/posts')
  expect(posts.map(({ media }) => media.map(({ width }) => width))).toEqual([[700], [600]])
})

test('offline, a post says so and is not sent later', async ({ page, context, server }) => {
  const { savedTitles } = await minaStartsAPost(page, server)
  await context.setOffline(true)
  await button(page, 'Post').click()
  await expect(page.getByText('You are offline', { exact: true })).toBeVisible()

  await context.setOffline(false)
  await page.reload()
  await expect(field(page, 'Body')).toHaveValue(BODY)
  expect(await savedTitles()).toEqual([])
})

test('Mina’s sign-in expires as she posts; she signs in again and her text is there', async ({
  page,
  server,
}) => {
  const { mina, savedTitles } = await minaStartsAPost(page, server)
  await expireAtNextWrite(page, '/posts')
  await button(page, 'Post').click()
  await signInWhenAsked(page, mina)

  await expect(field(page, 'Body')).toHaveValue(BODY)
  await button(page, 'Post').click()
  await expect.poll(savedTitles).toEqual([TITLE])
})

test('Mina’s draft is gone when Joon signs in after her', async ({ page, server }) => {
  await minaStartsAPost(page, server)
  await expireAtNextWrite(page, '/posts')
  await button(page, 'Post').click()
  await signInWhenAsked(page, await server.member('Joon'))

  await expect(field(page, 'Body')).toHaveValue('')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(BODY)
})

test('signing out wipes the draft', async ({ page, server }) => {
  const { mina } = await minaStartsAPost(page, server)
  await page.goto('/my')
  await button(page, 'Sign out').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible()

  await signIn(page, mina, '/compose?board=free')
  await expect(field(page, 'Body')).toHaveValue('')
})

test('Mina leaves while her post is on its way, and its draft does not come back', async ({
  page,
  server,
}) => {
  await minaStartsAPost(page, server)
  const release = await holdRequests(page, '/posts')
  await button(page, 'Post').click()
  await goBack(page)
  release()

  await expect(page.getByText('Posted.')).toBeVisible()
  await expect(page.getByRole('link', { name: TITLE })).toBeVisible()
  await page.getByRole('link', { name: 'Write' }).click()
  await expect(field(page, 'Title')).toHaveValue('')
})
