import { wordsOf, type Entry } from './entries'

/** Picks candidates from the index. It may pick too many, never too few. */
export type TokenQuery = string | { operator: 'all' | 'any'; parts: TokenQuery[] }

export const allOf = (parts: TokenQuery[]): TokenQuery => ({ operator: 'all', parts })
export const anyOf = (parts: TokenQuery[]): TokenQuery => ({ operator: 'any', parts })

const SAFE_IN_A_TOKEN = /[a-z0-9가-힣]/
const MAX_PAIRS_ASKED = 8

/** Punctuation is text here, but both engines would split a token at it or read it as syntax. */
function encodeChars(text: string): string[] {
  return Array.from(text, (char) =>
    SAFE_IN_A_TOKEN.test(char) ? char : `x${String(char.codePointAt(0))}`,
  )
}

function pairsOf(chars: string[]): string[] {
  return chars.slice(1).map((char, index) => `${String(chars[index])}${char}`)
}

/** FNV-1a. FTS5 keeps a deleted post's tokens until it merges, so they must not spell its words. */
function digest(text: string): string {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  }
  return (hash >>> 0).toString(36)
}

export const wordToken = (word: string) => `w${digest(word)}`
export const hashtagToken = (hashtag: string) => `h${digest(hashtag)}`

/** The board is a country's code, or `free`. */
export const boardToken = (board: string) => `in${board.toLowerCase()}`

/** Holds for every post whose unspaced text contains this. */
export function containing(text: string): TokenQuery {
  const chars = encodeChars(text)
  return allOf(chars.length === 1 ? chars : [...new Set(pairsOf(chars))].slice(0, MAX_PAIRS_ASKED))
}

/** Every character and pair of characters, every word and hashtag, and the board. */
export function tokensOf({ text, unspaced, hashtags }: Entry, board: string): string {
  const tokens = [boardToken(board), ...hashtags.map(hashtagToken), ...wordsOf(text).map(wordToken)]
  for (const line of unspaced.split('\n')) {
    const chars = encodeChars(line)
    tokens.push(...chars, ...pairsOf(chars))
  }
  return tokens.join(' ')
}
