import type { Page } from '@playwright/test'

/** In the open country picker. */
export async function pickCountry(page: Page, name: string) {
  const picker = page.locator('ion-modal')
  await picker.getByRole('searchbox').fill(name)
  await picker.getByRole('button', { name }).first().click()
  await picker.waitFor({ state: 'detached' })
}

/** Gives the browser a share sheet, which desktop Chromium lacks, and records what reaches it. */
export async function addShareSheet(page: Page) {
  const shared: ShareData[] = []
  await page.exposeFunction('recordShare', (data: ShareData) => shared.push(data))
  await page.addInitScript('navigator.share = (data) => recordShare(data)')
  return shared
}
