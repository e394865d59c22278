import { z } from 'zod'

/** What an article has beyond a post. Its `title` and `body` are Korean, and bodies are Markdown. */
export const ArticleDetails = z.object({
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  pinned: z.boolean(),
  topic: z.string(),
})
export type ArticleDetails = z.infer<typeof ArticleDetails>
