import { CATALOG } from '#content/articles/catalog'
import { guide } from '#server/testing/guides'
import { screen } from './support/boards'
import { pickCountry } from './support/guides'
import { button, heading, linkSaying } from './support/locators'
import { Phone } from './support/native/phone'
import { expect, expectAccessible, test } from './support/test'

const { japanMoney, japanEarthquakes, vietnamHospitals } = CATALOG

async function openHelp(page) {
  await linkSaying(page, /In an emergency/).click()
  await expect(heading(page, 'Emergency help')).toBeVisible()
  await expect(screen(page)).toHaveCount(1)
}

test.describe('with another consular number in the config', () => {
  test.use({ settings: { CONSULAR_NUMBER: '+82-2-555-0100' } })

  test('a guest dials it from Home, and picks the country that they are in', async ({ page }) => {
    await page.goto('/home')
    await expect(linkSaying(page, /^Consular/)).toHaveAttribute('href', 'tel:+8225550100')

    await openHelp(page)
    await expect(linkSaying(page, /^\+82-2-555-0100/)).toHaveAttribute('href', 'tel:+8225550100')
    await expectAccessible(page)
    await button(page, 'Thailand').click()
    await expect(linkSaying(page, 'Ambulance 1669')).toHaveAttribute('href', 'tel:1669')
    await expect(linkSaying(page, 'Tourist police 1155')).toBeVisible()
    await expectAccessible(page)

    await button(page, 'Change country').click()
    await pickCountry(page, 'Peru')
    await expect(page.getByText('We have no local numbers for this country.')).toBeVisible()
    await expect(linkSaying(page, /police/i)).toHaveCount(0)
    await expect(heading(page, 'Lost your passport?')).toBeVisible()

    await button(page, 'Back').click()
    await expect(linkSaying(page, japanMoney.titleEn)).toBeVisible()
  })
})

test('the installed app has the numbers and the articles on a first start with no signal', async ({
  context,
  server,
}) => {
  const phone = new Phone(context, server.url)
  await phone.setOnline(false)
  const page = await phone.launch()

  await openHelp(page)
  await button(page, 'Vietnam').click()
  await expect(linkSaying(page, 'Police 113')).toBeVisible()
  await expect(linkSaying(page, /^\+82-2-3210-0404/)).toBeVisible()
  await expect(heading(page, 'On a data-only SIM that cannot dial?')).toBeVisible()
  await linkSaying(page, vietnamHospitals.titleEn).click()
  await expect(page.getByRole('article')).toContainText('Call your insurer at once.')
})

test.describe('in the web app', () => {
  test.use({ serviceWorkers: 'allow' })

  test('one visit to Home is enough to read them with the server gone', async ({
    page,
    server,
  }) => {
    await page.goto('/home')
    await page.waitForFunction(() => navigator.serviceWorker.controller)
    await server.stop()
    await page.reload()

    await openHelp(page)
    await button(page, 'Japan').click()
    await expect(linkSaying(page, 'Police 110')).toBeVisible()
    await linkSaying(page, japanEarthquakes.titleEn).click()
    await expect(page.getByRole('article')).toContainText('Protect your head')
  })
})

test('Olive’s edit and deletion replace the bundled copies, even unopened', async ({
  context,
  server,
}) => {
  const olive = await server.operator()
  const revision = guide({ countryCode: 'JP', titleEn: 'Yen in 2027', bodyEn: 'Bring more cash.' })
  await olive.put(`/articles/${japanMoney.id}`, revision)
  await olive.delete(`/articles/${japanEarthquakes.id}`)
  const phone = new Phone(context, server.url)
  await phone.launch()
  await expect.poll(() => [...phone.files.values()].join()).toContain('Bring more cash.')

  await phone.setOnline(false)
  const page = await phone.launch()
  await expect(linkSaying(page, 'Yen in 2027')).toBeVisible()
  await expect(linkSaying(page, japanEarthquakes.titleEn)).toHaveCount(0)
  await linkSaying(page, 'Yen in 2027').click()
  await expect(page.getByRole('article')).toContainText('Bring more cash.')

  const linked = await phone.launch(`travelcommunity://articles/${japanEarthquakes.id}`)
  await expect(linked).toHaveURL(new RegExp(japanEarthquakes.id))
  await expect(screen(linked)).toHaveCount(1)
  await expect(screen(linked)).toContainText('You are offline')
  await expect(linked.getByRole('article')).toHaveCount(0)
})
