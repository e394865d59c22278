import { fold, withoutSpaces } from '#contract/search'
import { wordsOf, type Entry } from './entries'
import { allOf, anyOf, containing, wordToken, type TokenQuery } from './tokens'

export interface Spelling {
  /** Folded, without spaces. */
  text: string
  words: string[]
  /** It would be found inside too many unrelated words, as LA is in "island". */
  wholeOnly: boolean
}

/** One thing asked for, in any of its spellings. The first is the one that was typed. */
export type Term = Spelling[]

export function spell(text: string, wholeOnly = false): Spelling {
  const folded = fold(text)
  return { text: withoutSpaces(folded), words: wordsOf(folded), wholeOnly }
}

const wholeWords = ({ words }: Spelling) => allOf(words.map(wordToken))

export function asWholeWord(term: Term): TokenQuery {
  return anyOf(term.map(wholeWords))
}

export function anywhere(term: Term): TokenQuery {
  return anyOf(term.map((it) => (it.wholeOnly ? wholeWords(it) : containing(it.text))))
}

function hasWhole(entry: Entry, { text, words }: Spelling): boolean {
  if (!entry.unspaced.includes(text)) return false
  const entryWords = wordsOf(entry.text)
  return words.every((word) => entryWords.includes(word))
}

export function hasAsWholeWord(entry: Entry, term: Term): boolean {
  return term.some((spelling) => hasWhole(entry, spelling))
}

export function hasAnywhere(entry: Entry, term: Term): boolean {
  return term.some((it) => (it.wholeOnly ? hasWhole(entry, it) : entry.unspaced.includes(it.text)))
}
