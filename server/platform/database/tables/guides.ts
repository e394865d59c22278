import type { Generated } from 'kysely'
import type { ArticleTopic } from '#contract/articles'
import type { Benefit } from '#contract/schemas/benefits'
import type { Flag } from '../columns'

export interface ArticlesTable {
  postSeq: number
  titleEn: string | null
  bodyEn: string | null
  pinned: Flag
  topic: ArticleTopic
}

export interface BenefitsTable extends Omit<Benefit, 'active'> {
  seq: Generated<number>
  active: Flag
}

export interface GuideTables {
  articles: ArticlesTable
  benefits: BenefitsTable
}
