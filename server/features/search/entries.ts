import { fold, withoutSpaces } from '#contract/search'

/** A run of Latin letters, a run of other letters and digits, or a symbol: JR패스? has three. */
const WORD = /[a-z]+|(?:(?![a-z])[\p{L}\p{N}\p{M}])+|\S/gu

export interface SearchableColumns {
  title: string
  titleEn: string | null
  /** A JSON array. */
  hashtags: string
}

/** A post as search reads it: folded, with each title and hashtag on a line of its own. */
export interface Entry {
  text: string
  unspaced: string
  hashtags: string[]
}

export function toEntry({ title, titleEn, hashtags: json }: SearchableColumns): Entry {
  const hashtags = (JSON.parse(json) as string[]).map(foldHashtag)
  const text = [fold(title), ...(titleEn ? [fold(titleEn)] : []), ...hashtags].join('\n')
  return { text, unspaced: text.replace(/[^\S\n]+/g, ''), hashtags }
}

export function foldHashtag(hashtag: string): string {
  return withoutSpaces(fold(hashtag))
}

export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? []
}
