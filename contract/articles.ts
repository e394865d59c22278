import type { Language } from './languages'
import type { LengthRange } from './limits'
import { checkText, type Problem } from './text'

/** A topic picks an article's icon. */
export const ARTICLE_TOPICS = [
  'general',
  'money',
  'passport',
  'disaster',
  'entry',
  'transport',
  'activity',
  'family',
  'weather',
  'health',
] as const

export type ArticleTopic = (typeof ARTICLE_TOPICS)[number]

const EMERGENCY_TOPICS: readonly ArticleTopic[] = [
  'passport',
  'disaster',
  'activity',
  'weather',
  'health',
]

/** Whether emergency help lists the article. */
export function helpsInEmergency(article: { topic: ArticleTopic }): boolean {
  return EMERGENCY_TOPICS.includes(article.topic)
}

export function headlineTitle(
  headline: { title: string; titleEn: string | null },
  language: Language,
): string {
  return (language === 'en' && headline.titleEn) || headline.title
}

interface MaybeArticle {
  title: string
  body: string
  article?: { titleEn: string | null; bodyEn: string | null }
}

/** The title and body to show a reader. Only an article can have English ones. */
export function postText({ title, body, article }: MaybeArticle, language: Language) {
  const english = language === 'en' ? article : undefined
  return { title: english?.titleEn ?? title, body: english?.bodyEn ?? body }
}

/** The English title and body may be left blank. */
export function checkOptionalText(text: string, range: LengthRange): Problem | undefined {
  return text ? checkText(text, range) : undefined
}
