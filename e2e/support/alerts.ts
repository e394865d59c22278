import { expect } from './test'

export const bell = (page) => page.getByRole('link', { name: /^(Notifications|알림)/ })

export async function expectHighlighted(page, comment: { id: string }) {
  const linked = page.locator(`[data-comment="${comment.id}"][aria-current="true"]`)
  await expect(linked).toBeInViewport()
}
