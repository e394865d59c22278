import { z } from 'zod'
import { CountryCode, PageQuery } from './common'

/** A page of one country's articles or benefits. */
export const CountryQuery = PageQuery.extend({
  country: z
    .union([z.enum(['', 'all']).transform(() => undefined), CountryCode])
    .optional()
    .describe('Left out, every country'),
})
export type CountryQuery = z.infer<typeof CountryQuery>
