import { heading, linkSaying } from './support/locators'
import { expect, expectAccessible, test } from './support/test'

test.use({ settings: { CONTACT_EMAIL: 'help@travel.example' } })

test('a guest reads the terms, privacy, safety, contact and credits pages', async ({ page }) => {
  for (const [name, words] of Object.entries({
    terms: 'Anyone aged 14 or older may sign up.',
    privacy: 'For a suspended account alone',
    'child-safety': 'allows no form of child sexual abuse',
    credits: 'City names from GeoNames (geonames.org), modified',
    contact: 'help@travel.example',
  })) {
    await page.goto(`/about/${name}`)
    await expect(page.getByText(words)).toBeVisible()
    await expectAccessible(page)
  }
})

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' })

  test('the deletion page leads through sign-in towards deleting the account', async ({ page }) => {
    await page.goto('/delete-account')
    await expect(heading(page, '계정 삭제')).toBeVisible()
    await linkSaying(page, '로그인하고 계정 삭제하기').click()
    await expect(page).toHaveURL('/sign-in?next=/my/delete')
  })
})
