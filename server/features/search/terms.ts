import { fold, withoutSpaces } from '#contract/search'
import { wordsOf, type Entry } from './entries'
import { allOf, anyOf, containing, wordToken, type TokenQuery } from './tokens'

export interface Spelling {
  /** Folded, without spaces. */
  text: string
  words: string[]
  /** It would be found inside too many unrelated words, as LA is in "island". */
  wholeOnly: boolean
  /** Picks the posts that have it as a word. */
  whole: TokenQuery
}

/** One thing asked for, in any of its spellings. The first is the one that was typed. */
export type Term = [Spelling, ...Spelling[]]

export function spell(text: string): Spelling {
  const folded = fold(text)
  const words = wordsOf(folded)
  // JR패스 is two words, which must also stand together.
  const joined = folded.split(' ').filter((part) => wordsOf(part).length > 1)
  const whole = allOf([...words.map(wordToken), ...joined.map(containing)])
  return { text: withoutSpaces(folded), words, wholeOnly: false, whole }
}

export function asWholeWord(term: Term): TokenQuery {
  return anyOf(term.map(({ whole }) => whole))
}

/** Proposes posts for `hasAnywhere` to check. */
export function anywhere(term: Term): TokenQuery {
  return anyOf(term.map(({ text, whole, wholeOnly }) => (wholeOnly ? whole : containing(text))))
}

export function hasAnywhere(entry: Entry, term: Term): boolean {
  const isWord = (word: string) => wordsOf(entry.text).includes(word)
  return term.some(
    ({ text, words, wholeOnly }) =>
      entry.unspaced.includes(text) && (!wholeOnly || words.every(isWord)),
  )
}
