import entries from './countries.json' with { type: 'json' }

/** The place in the order that all countries without a featured rank share. */
export const UNFEATURED = 1000

export const COUNTRIES = entries
  .map(({ featuredRank, ...names }) => ({ ...names, sortOrder: featuredRank ?? UNFEATURED }))
  .sort((a, b) => a.sortOrder - b.sortOrder)

const byCode = new Map(COUNTRIES.map((country) => [country.code, country]))

export function findCountry(code: string | null | undefined) {
  return byCode.get(code ?? '')
}
