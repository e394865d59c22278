import { parseHashtags } from './hashtags'

// Normalising Hangul too would split its syllables and rewrite ㅋㅋ.
const NOT_HANGUL = /[^가-힣ㄱ-ㅣ ]+/g
const IGNORED = /[\u0300-\u036f\p{Default_Ignorable_Code_Point}]/gu
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
}
const WITHOUT_DECOMPOSITION = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

/**
 * Drops case, width and Latin accents from NFC text. Each character folds by itself, so that a
 * part of a title folds to a part of the folded title.
 */
export function fold(text: string): string {
  return text.replace(NOT_HANGUL, (run) =>
    run
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(WITHOUT_DECOMPOSITION, (letter) => PLAIN_LETTERS[letter] ?? letter),
  )
}

export function withoutSpaces(text: string): string {
  return text.replace(/\s+/g, '')
}

/** `#cebu 호텔` asks for the hashtag cebu and the word 호텔. No other character has a meaning. */
export function parseQuery(query: string): { words: string[]; hashtags: string[] } {
  const parts = query.split(/\s+/).filter(Boolean)
  const hashtagsIn = (part: string) => (/^[#＃]/.test(part) ? parseHashtags(part) : [])
  return {
    words: parts.filter((part) => hashtagsIn(part).length === 0),
    hashtags: parts.flatMap(hashtagsIn),
  }
}
