import { expect } from './test'

/** Taps an entry of the action sheet or alert that is open, and waits for that to close. */
export async function choose(page, name: string) {
  const button = page
    .locator('ion-action-sheet, ion-alert')
    .getByRole('button', { name, exact: true })
  await button.click()
  await expect(button).toHaveCount(0)
}

export const toast = (page, text: string) => page.locator('ion-toast').getByText(text).first()

export async function reportPost(page, reason = 'Spam') {
  await page.getByRole('button', { name: 'Post options' }).click()
  await choose(page, 'Report')
  await choose(page, reason)
  await expect(toast(page, 'An operator will review your report.')).toBeVisible()
}
