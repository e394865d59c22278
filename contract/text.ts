import type { ErrorCode } from './errors'
import type { LengthRange } from './limits'

/** A broken input rule. The app shows it at the field, and the server refuses with it. */
export interface Problem {
  code: ErrorCode
  details?: Record<string, string | number>
}

const graphemes = new Intl.Segmenter()
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}]/u
const UNSTORABLE = /[\0\p{Surrogate}]/u

/** NFC rather than NFKC, which would rewrite ㅋㅋ. */
export function cleanText(raw: string): string {
  return raw.replace(/\r\n?/g, '\n').trim().normalize('NFC')
}

export function cleanLine(raw: string): string {
  return cleanText(raw)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ')
}

/** The same for texts that differ only in case, width, normal form or invisible characters. */
export function comparisonKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(INVISIBLE, '').replace(/\s+/g, ' ').trim()
}

export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text)
}

/** Counts graphemes. Segmenting is quadratic on Node 20, so callers say where to stop. */
export function countChars(text: string, stopAt = Infinity): number {
  return leadingChars(text, stopAt).length
}

export function truncateChars(text: string, max: number): string {
  if (text.length <= max) return text
  return leadingChars(text.slice(0, maxRawLength(max)), max).join('')
}

/** Checks cleaned text against its length range. */
export function checkText(text: string, { min, max }: LengthRange): Problem | undefined {
  const tooLong: Problem = { code: 'too_long', details: { max } }
  if (text.length > maxRawLength(max)) return tooLong
  if (!isStorable(text)) return { code: 'invalid_characters' }
  if (min > 0 && !VISIBLE.test(text)) return { code: 'required' }
  if (min > 1 && countChars(text, min) < min) return { code: 'too_short', details: { min } }
  if (text.length > max && countChars(text, max + 1) > max) return tooLong
  return undefined
}

/** One grapheme can be any number of code units, so length alone is capped too. */
export function maxRawLength(maxChars: number): number {
  return Math.max(1000, maxChars * 4)
}

function leadingChars(text: string, count: number): string[] {
  const chars: string[] = []
  for (const { segment } of graphemes.segment(text)) {
    if (chars.length >= count) break
    chars.push(segment)
  }
  return chars
}
