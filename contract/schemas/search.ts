import { z } from 'zod'
import { TEXT_LIMITS } from '../limits'
import { CountryCode, line, pageOf, PageQuery, unlessBlank } from './common'
import { BoardQuery, Post } from './posts'

const SearchText = line(TEXT_LIMITS.searchQuery).default('')

export const SearchQuery = PageQuery.extend({ q: SearchText, scope: BoardQuery.shape.scope })
export type SearchQuery = z.infer<typeof SearchQuery>

export const SearchPage = pageOf(Post).extend({
  highlights: z
    .array(z.string())
    .describe('The spellings that were looked for, without case, width, accents or spaces'),
  isApproximate: z.boolean().describe('Nothing matched as typed, and these come close'),
})
export type SearchPage = z.infer<typeof SearchPage>

export const SimilarQuery = z.object({
  title: SearchText,
  country: unlessBlank(CountryCode.optional()).describe('Only questions about this country'),
})
export type SimilarQuery = z.infer<typeof SimilarQuery>
