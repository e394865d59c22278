import { expect, signIn, test } from './support/test'

test('Mina signs in and lands on the screen that she asked for', async ({ page, server }) => {
  await signIn(page, await server.member('Mina'), '/my/bookmarks')
  await expect(page).toHaveURL('/my/bookmarks')
})
