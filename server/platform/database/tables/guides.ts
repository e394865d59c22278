import type { ArticleDetails } from '#contract/schemas/articles'
import type { Flag } from '../columns'

export interface GuideTables {
  articles: {
    postSeq: number
    titleEn: string | null
    bodyEn: string | null
    pinned: Flag
    topic: ArticleDetails['topic']
  }
}
