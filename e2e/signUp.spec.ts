import { serviceDate } from '#contract/calendar'
import { PASSWORD } from '#server/testing/process'
import { expectOnMyAs, fillRegistration } from './support/accounts'
import { button, field, link } from './support/locators'
import { expect, expectAccessible, test, typeComposing } from './support/test'

const thisYear = Number(serviceDate(new Date()).slice(0, 4))

async function fillSignUp(page, email: string, nickname: string, birthYear?: string) {
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(PASSWORD)
  await fillRegistration(page, nickname, birthYear)
}

test('Acceptance 11: a 13-year-old is refused with the age message', async ({ page, server }) => {
  await page.goto('/sign-up?next=/my')
  await fillSignUp(page, 'jun@example.com', 'Jun', String(thisYear - 13))
  await button(page, 'Sign up').click()

  await expect(field(page, 'Birth year')).toHaveAccessibleDescription(
    'You must be at least 14 years old to sign up.',
  )
  await expect(field(page, 'Birth year')).toBeFocused()
  await expectAccessible(page)
  const credentials = { email: 'jun@example.com', password: PASSWORD }
  expect((await server.guest.attempt('POST', '/auth/signin', credentials)).status).toBe(401)

  await field(page, 'Birth year').fill(String(thisYear - 14))
  await button(page, 'Sign up').click()
  await expectOnMyAs(page, 'Jun')
})

test('Mina reads the terms half-way through, and finishes with a syllable still composing', async ({
  page,
}) => {
  await page.goto('/my')
  await link(page, 'Sign in').click()
  await field(page, 'E-mail').fill('mina@example.com')
  await button(page, 'Sign up with e-mail').click()
  await expect(button(page, 'Sign in')).toBeHidden()
  await expect(field(page, 'E-mail')).toHaveValue('mina@example.com')
  await fillSignUp(page, 'mina@example.com', '', '1995년')

  await link(page, 'Terms').click()
  await expect(field(page, 'Nickname')).toBeHidden()
  await button(page, 'Back').click()
  await field(page, 'Nickname').focus()
  await typeComposing(page, '미', '나')
  await expect(page.getByText('2/16')).toBeVisible()
  await button(page, 'Sign up').click()

  await expectOnMyAs(page, '미나')
})

test('each mistake is named at its field, and nothing typed is lost', async ({ page, server }) => {
  const mina = await server.member('Mina')
  const expectAt = (name, text) => expect(field(page, name)).toHaveAccessibleDescription(text)
  await page.goto('/sign-up')
  await field(page, 'E-mail').fill('mina@example')
  await field(page, 'Password').fill('short')
  await field(page, 'Nickname').fill('운영자')
  await field(page, 'Birth year').fill('95')
  await button(page, 'Sign up').click()

  await expectAt('E-mail', /such as name@example.com/)
  await expectAt('Password', 'Use at least 8 characters.')
  await expectAt('Nickname', /official/)
  await expectAt('Birth year', /four digits/)
  await expect(page.getByText('Confirm that you are 14 or older.')).toBeVisible()
  await expect(page.getByText('Agree to the terms to sign up.')).toBeVisible()

  await fillSignUp(page, mina.email, 'MINA')
  await button(page, 'Sign up').click()
  await expectAt('E-mail', /already has an account/)
  await field(page, 'E-mail').fill('other@example.com')
  await button(page, 'Sign up').click()
  await expectAt('Nickname', 'This nickname is taken.')
  await expect(field(page, 'Password')).toHaveValue(PASSWORD)

  await button(page, 'Back').click()
  await button(page, 'Sign up with e-mail').click()
  await expect(button(page, 'Sign in')).toBeHidden()
  await expect(field(page, 'Nickname')).toHaveValue('MINA')
  await expect(field(page, 'Password')).toBeEmpty()
})

test.describe('on a Korean phone whose clock runs years ahead', () => {
  test.use({ locale: 'ko-KR' })

  test('the server still refuses a 13-year-old, in Korean', async ({ page }) => {
    await page.clock.install({ time: new Date(thisYear + 5, 0, 1) })
    await page.goto('/sign-up')
    await field(page, '이메일').fill('jun@example.com')
    await field(page, '비밀번호').fill(PASSWORD)
    await field(page, '닉네임').fill('준이')
    await field(page, '출생 연도').fill(String(thisYear - 13))
    for (const box of await page.getByRole('checkbox').all()) await box.check()
    await button(page, '가입하기').click()

    await expect(field(page, '출생 연도')).toHaveAccessibleDescription(
      '만 14세 이상만 가입할 수 있어요.',
    )
  })
})

test('a guest who taps Like signs up, is back on the post, and Back leads to Home', async ({
  page,
  server,
}) => {
  const post = await (await server.member('Jun')).ask({ title: 'Osaka in March' })
  await page.goto('/home')
  await page.getByRole('link', { name: post.title }).click()
  await page.getByRole('button', { name: /^Like/ }).click()
  await button(page, 'Sign up with e-mail').click()
  await expect(button(page, 'Sign in')).toBeHidden()
  await fillSignUp(page, 'mina@example.com', 'Mina')
  await button(page, 'Sign up').click()

  await expect(page.getByRole('heading', { name: post.title })).toBeVisible()
  await expect(button(page, 'Sign up')).toBeHidden()
  await button(page, 'Back').click()
  await expect(page).toHaveURL('/home')
})
