import { disassemble } from 'es-hangul'
import { distance } from 'fastest-levenshtein'
import { withoutSpaces } from '#contract/search'
import { MAX_SEQ } from '#server/platform/paging'
import { toEntry } from './entries'
import type { PlaceNames } from './placeNames'
import { selectTexts, type Searcher } from './queries'
import { allOf, anyOf, containing, type TokenQuery } from './tokens'

/** Shorter words have too many neighbours, and a number that differs is another number. */
const CORRECTABLE = /^(?:[a-z]{4,20}|[가-힣ㄱ-ㅣ]{2,10})$/
const SAMPLE_SIZES = [40, 1000]
const MAX_CORRECTIONS = 3

/** What `word` may have been meant as: place names and parts of titles that are one slip away. */
export async function findCorrections(searcher: Searcher, places: PlaceNames, word: string) {
  if (!CORRECTABLE.test(word)) return []
  const patterns = lookalikePatterns(word)
  const correctionsIn = (text: string) => {
    const found = patterns.flatMap((pattern) => text.match(pattern) ?? []).map(withoutSpaces)
    return [...new Set(found)].filter((lookalike) => isOneSlipApart(word, lookalike))
  }

  const amongPlaces = correctionsIn(places.listing).filter((name) => places.has(name))
  let amongTitles: string[] = []
  for (const limit of SAMPLE_SIZES) {
    const rows = await selectTexts(searcher, intactParts(word), { before: MAX_SEQ, limit })
    amongTitles = correctionsIn(rows.map((row) => toEntry(row).text).join('\n'))
    if (amongTitles.length + amongPlaces.length > 0 || rows.length < limit) break
  }
  return [
    ...new Set([
      ...amongTitles.slice(0, MAX_CORRECTIONS),
      ...amongPlaces.slice(0, MAX_CORRECTIONS),
    ]),
  ]
}

/** One letter (in Korean, one jamo) is wrong, missing or extra, or two have changed places. */
function isOneSlipApart(typed: string, meant: string): boolean {
  const letters = disassemble(typed)
  const wanted = disassemble(meant)
  return (
    distance(letters, wanted) === 1 || (letters !== wanted && swapsOf(letters).includes(wanted))
  )
}

function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  )
}

const isLatin = (word: string) => /[a-z]/.test(word)

/** A slip spoils one stretch of the word, and the index can find what lies on either side of it. */
function intactParts(word: string): TokenQuery {
  // Latin stretches overlap by a letter, for a swap on their border.
  const [stretches, overlap] = isLatin(word) ? [3, 1] : [4, 0]
  const step = Math.ceil((word.length - overlap) / stretches)
  const choices: TokenQuery[] = []
  for (let start = 0; start + overlap < word.length; start += step) {
    const sides = [word.slice(0, start), word.slice(start + step + overlap)]
    choices.push(allOf(sides.filter(Boolean).map(containing)))
  }
  return anyOf(choices)
}

/** One pattern for each length, matching the word with one character changed, added or dropped. */
function lookalikePatterns(word: string): RegExp[] {
  const replacing = (filler: string) =>
    Array.from(word, (_, at) => word.slice(0, at) + filler + word.slice(at + 1))
  // Short Korean words and Latin ones would turn up by chance inside others.
  const isDistinctive = !isLatin(word) && word.length > 2
  const start = isDistinctive ? '' : '(?<![a-z가-힣])'
  const between = isDistinctive ? ' ?' : ''

  return [[...replacing('?'), ...swapsOf(word)], replacing('??'), replacing('')].map((shapes) => {
    const choices = shapes.map((shape) =>
      Array.from(shape, (char) => (char === '?' ? '[a-z가-힣]' : char)).join(between),
    )
    return new RegExp(`${start}(?:${choices.join('|')})`, 'g')
  })
}
