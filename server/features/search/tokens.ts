import { wordsOf, type Entry } from './entries'

export type TokenQuery = string | { operator: 'all' | 'any' | 'except'; parts: TokenQuery[] }

export const allOf = (parts: TokenQuery[]): TokenQuery => ({ operator: 'all', parts })
export const anyOf = (parts: TokenQuery[]): TokenQuery => ({ operator: 'any', parts })

export function except(wanted: TokenQuery, unwanted: TokenQuery): TokenQuery {
  return { operator: 'except', parts: [wanted, unwanted] }
}

const SAFE_IN_A_TOKEN = /[a-z0-9가-힣]/
const THREE_LETTERS = /^[a-z0-9]{3}$/
const MAX_RUNS_ASKED = 8
const FNV_OFFSET = 0x811c9dc5

/** Punctuation is text here, but both engines would split a token at it or read it as syntax. */
function encodeChars(text: string): string[] {
  return Array.from(text, (char) =>
    SAFE_IN_A_TOKEN.test(char) ? char : `§${String(char.codePointAt(0))}§`,
  )
}

function runsOf(chars: string[], length: number): string[] {
  return chars.slice(length - 1).map((_, start) => chars.slice(start, start + length).join(''))
}

/** Two syllables say a lot, but two Latin letters are in most English titles. */
function triplesOf(chars: string[]): string[] {
  return runsOf(chars, 3).filter((run) => THREE_LETTERS.test(run))
}

/**
 * FTS5 keeps a deleted post's tokens until it merges, so they must not spell out its words.
 * Two 32-bit FNV-1a lanes: with SHA-256, hashing would be most of the cost of a rebuild.
 */
function digest(text: string): string {
  let first = FNV_OFFSET
  let second = FNV_OFFSET
  for (let index = 0; index < text.length; index++) {
    first = Math.imul(first ^ text.charCodeAt(index), 0x01000193)
    second = Math.imul(second ^ text.charCodeAt(index), 0x9e3779b1)
  }
  return (first >>> 0).toString(36) + (second >>> 0).toString(36)
}

export const wordToken = (word: string) => `w${digest(word)}`
export const hashtagToken = (hashtag: string) => `h${digest(hashtag)}`

/** The board is a country's code, or `free`. */
export const boardToken = (board: string) => `in${board.toLowerCase()}`

/** Holds for every post whose unspaced text contains this, and for a few more. */
export function containing(text: string): TokenQuery {
  const chars = encodeChars(text)
  const triples = triplesOf(chars)
  const pairs = runsOf(chars, 2).filter((pair) => !triples.some((run) => run.includes(pair)))
  return allOf(chars.length === 1 ? chars : [...triples, ...pairs].slice(0, MAX_RUNS_ASKED))
}

/** Every character and short run of characters, every word and hashtag, and the board. */
export function tokensOf({ text, unspaced, hashtags }: Entry, board: string): string {
  const tokens = [boardToken(board), ...hashtags.map(hashtagToken), ...wordsOf(text).map(wordToken)]
  for (const line of unspaced.split('\n')) {
    const chars = encodeChars(line)
    tokens.push(...chars, ...runsOf(chars, 2), ...triplesOf(chars))
  }
  return tokens.join(' ')
}
