import { z } from 'zod'
import { ARTICLE_TOPICS } from '../articles'

export const ArticleTopic = z.enum(ARTICLE_TOPICS)

/** What an article has beyond a post. Its `title` and `body` are Korean, and bodies are Markdown. */
export const ArticleDetails = z.object({
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  pinned: z.boolean(),
  topic: ArticleTopic,
})
export type ArticleDetails = z.infer<typeof ArticleDetails>
