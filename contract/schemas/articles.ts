import { z } from 'zod'
import { ARTICLE_TOPICS } from '../articles'
import { CountryCode, Id, Instant } from './common'

/** What an article has beyond a post. Its `title` and `body` are Korean, and bodies are Markdown. */
export const ArticleDetails = z.object({
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  pinned: z.boolean(),
  topic: z.enum(ARTICLE_TOPICS),
})
export type ArticleDetails = z.infer<typeof ArticleDetails>

/** Enough to list an article, without its bodies. */
export const ArticleHeadline = ArticleDetails.omit({ bodyEn: true }).extend({
  id: Id,
  countryCode: CountryCode,
  title: z.string(),
  updatedAt: Instant,
})
export type ArticleHeadline = z.infer<typeof ArticleHeadline>
