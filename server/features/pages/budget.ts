import { gzipSync } from 'node:zlib'

/** A shared page is at most 20 KB on the wire; the rest is room for headers and other encoders. */
const BUDGET_BYTES = 18_000

/** Renders with as much of `amount` as fits the budget, or gives nothing if even none fits. */
export function renderWithinBudget(
  amount: number,
  render: (amount: number) => string,
): string | undefined {
  const page = render(amount)
  if (Buffer.byteLength(page) <= BUDGET_BYTES) return page
  const size = gzipSync(page).length
  if (size <= BUDGET_BYTES) return page
  if (amount === 0) return undefined
  return renderWithinBudget(Math.floor((amount * BUDGET_BYTES * 0.95) / size), render)
}
