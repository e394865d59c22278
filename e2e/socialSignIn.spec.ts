import {
  agreeAtProvider,
  catchAppLinks,
  expectOnMyAs,
  fillRegistration,
  register,
  signOut,
  socialTest as test,
  storedToken,
} from './support/accounts'
import { button, field, link } from './support/locators'
import { expect, expectAccessible } from './support/test'

const KAKAO_ID = '9007199254740993123'

async function continueWith(page, provider: string) {
  await page.goto('/sign-in?next=/my')
  await button(page, `Continue with ${provider}`).click()
}

/** Apple's script is answered here, so nothing leaves the machine. */
async function installApplePopUp(page, answer) {
  await page.exposeFunction('answerAsApple', answer)
  const body = `window.AppleID = { auth: {
    init(options) { this.options = options },
    async signIn() {
      const answer = await answerAsApple(this.options)
      if (answer.error) throw answer
      return { authorization: { id_token: answer.identityToken, code: answer.authorizationCode } }
    } } }`
  await page.route('https://appleid.cdn-apple.com/**', (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  )
}

for (const provider of ['Kakao', 'Google']) {
  test(`Mina joins with ${provider}, and next time is let straight in`, async ({ page }) => {
    const visited = []
    page.on('request', (request) => visited.push(request.url()))
    await continueWith(page, provider)
    await agreeAtProvider(page, KAKAO_ID)

    await fillRegistration(page, 'Mina', String(new Date().getFullYear() - 12))
    await button(page, 'Sign up').click()
    await expect(field(page, 'Birth year')).toHaveAccessibleDescription(/at least 14/)
    await expectAccessible(page)
    await page.reload()
    await register(page, 'Mina')
    await expectOnMyAs(page, 'Mina')
    expect(visited.join()).not.toContain(await storedToken(page))

    await signOut(page)
    await link(page, 'Sign in').click()
    await button(page, `Continue with ${provider}`).click()
    await expectOnMyAs(page, 'Mina')
  })
}

test('deleting a Kakao account unlinks it', async ({ page, providers }) => {
  await continueWith(page, 'Kakao')
  await agreeAtProvider(page, KAKAO_ID)
  await register(page, 'Mina')

  await link(page, 'Delete account').click()
  await button(page, 'Delete account').click()
  await button(page.getByRole('alertdialog'), 'Delete').click()

  await expect.poll(() => providers.kakao.unlinked).toEqual([KAKAO_ID])
})

test('cancelling at Kakao returns to sign-in, still bound for the same screen', async ({
  page,
}) => {
  await continueWith(page, 'Kakao')
  await button(page, 'Cancel').click()

  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible()
  await expect(page).toHaveURL('/sign-in?next=/my')
  await expect(button(page, 'Continue with Kakao')).toBeEnabled()
})

test('a forged token, a replayed answer and a stray link each say what happened', async ({
  page,
  providers,
}) => {
  providers.google.alterTokens({ isForged: true })
  const answer = page.waitForRequest(/\/google\/callback/)
  await continueWith(page, 'Google')
  await agreeAtProvider(page, 'mina')
  await expect(page.getByText('This sign-in could not be verified.')).toBeVisible()
  await expectAccessible(page)

  await page.goto((await answer).url())
  await expect(page.getByText('This sign-in has expired or was already used.')).toBeVisible()

  await page.goto(`/api/auth/google/start?challenge=${'x'.repeat(43)}&returnTo=otherapp://return`)
  await expect(page.getByText('Sign-in cannot return to this address.')).toBeVisible()
  await button(page, 'Back to sign-in').click()
  await expect(button(page, 'Continue with Google')).toBeEnabled()
  expect(await storedToken(page)).toBeUndefined()
})

test('Mina closes Apple’s pop-up once, then joins through it', async ({ page, providers }) => {
  const refusals = [{ error: 'popup_closed_by_user' }]
  await installApplePopUp(
    page,
    ({ redirectURI, ...request }) =>
      refusals.shift() ??
      providers.apple.credentialFor('mina', { ...request, redirectUri: redirectURI }),
  )

  await continueWith(page, 'Apple')
  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible()
  await button(page, 'Continue with Apple').click()
  await register(page, 'Mina')

  await expectOnMyAs(page, 'Mina')
  expect(providers.apple.connected()).toEqual(['mina'])
})

test.describe('inside KakaoTalk', () => {
  test.use({
    userAgent: 'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 Mobile KAKAOTALK/25.1.0',
    permissions: ['clipboard-read', 'clipboard-write'],
  })

  test('Google’s button offers the real browser or the link instead', async ({ page, server }) => {
    const caughtLink = await catchAppLinks(page)
    await continueWith(page, 'Google')
    await expect(page.getByText('Google does not allow signing in inside KakaoTalk.')).toBeVisible()
    await button(page, 'Copy link').click()
    await expect(page.getByText('Link copied.')).toBeVisible()
    const here = `${server.url}/sign-in?next=/my`
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(here)

    await button(page, 'Continue with Google').click()
    await button(page, 'Open in browser').click()
    expect(await caughtLink()).toBe(`kakaotalk://web/openExternal?url=${encodeURIComponent(here)}`)
  })
})
