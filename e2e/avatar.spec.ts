import { makePhoto } from '#server/testing/media/photos'
import { choose } from './support/media'
import { expect, expectAccessible, signIn, test } from './support/test'

test('Mina sets a profile photo, is told of a bad file, and removes the photo again', async ({
  page,
  server,
}) => {
  const mina = await server.member('Mina')
  await signIn(page, mina, '/my/profile')
  const avatar = page.getByRole('button', { name: 'Change profile photo' })

  await choose(page, 'Change profile photo', [Buffer.from('not a photo')])
  await expect(page.getByText('This file is not a photo in a supported format.')).toBeVisible()

  await choose(page, 'Change profile photo', [await makePhoto()])
  await expect(avatar.locator('img')).toHaveJSProperty('naturalWidth', 240)
  expect((await mina.ask()).author.avatarUrl).toBe(await avatar.locator('img').getAttribute('src'))
  await expectAccessible(page)

  await avatar.click()
  await page.getByRole('button', { name: 'Remove profile photo' }).click()
  await expect(avatar.locator('img')).toHaveCount(0)
  expect((await mina.get('/me')).avatarUrl).toBeNull()
})
