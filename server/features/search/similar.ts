import type { SimilarQuery } from '#contract/schemas/search'
import { fold } from '#contract/search'
import { MAX_SEQ } from '#server/platform/paging'
import type { Platform } from '#server/platform/platform'
import type { Viewer } from '#server/platform/viewer'
import { toEntry, wordsOf } from './entries'
import { loadPlaceNames, type PlaceNames } from './placeNames'
import { selectQuestions } from './queries'
import { anywhere, hasAnywhere, type Term } from './terms'
import { allOf, anyOf, boardToken, type TokenQuery } from './tokens'

const MAX_SHOWN = 3
const MAX_TERMS = 5
const NEWEST = { before: MAX_SEQ, limit: 50 }

/** A shared place says less about a question than a shared subject does. */
const WEIGHT = { subject: 1, place: 0.25 }
const SOLVED_FACTOR = 2

/** Words that any question may hold, whatever it is about. */
const FILLERS = new Set(
  (
    '질문 문의 궁금 궁금해요 여행 추천 부탁 부탁드려요 부탁드립니다 드려요 드립니다 해주세요 주세요 ' +
    '알려주세요 도와주세요 혹시 어디 어디서 어떻게 어떤 언제 얼마 얼마나 있나요 있을까요 없나요 있는 ' +
    '좋을까요 좋은 괜찮을까요 어떤가요 어때요 되나요 될까요 하나요 할까요 해야 가는 가능 방법 관련 ' +
    'about and any anyone are at be best can do does for from get good have help how in is it me ' +
    'my need of on or please question should the there this to travel trip we what when where ' +
    'which who why with you'
  ).split(' '),
)

/** Questions that share the most words with a title being typed; of those, solved ones first. */
export async function findSimilarQuestions(
  platform: Platform,
  viewer: Viewer,
  { title, country }: SimilarQuery,
): Promise<string[]> {
  const places = await loadPlaceNames(platform)
  const terms = keyTerms(title, places)
  const weightOf = (term: Term) => (places.has(term[0].text) ? WEIGHT.place : WEIGHT.subject)
  const countries = country ? [country] : terms.flatMap(([{ text }]) => places.countriesOf(text))
  const found = new Map<number, { id: string; seq: number; solved: number; score: number }>()

  for (const words of narrowestFirst(terms.map(anywhere))) {
    const tokens = countries.length > 0 ? allOf([words, anyOf(countries.map(boardToken))]) : words
    for (const post of await selectQuestions({ db: platform.db, viewer }, tokens, NEWEST)) {
      const entry = toEntry(post)
      const shared = terms.filter((term) => hasAnywhere(entry, term))
      if (shared.length === 0) continue
      const likeness = shared.reduce((sum, term) => sum + weightOf(term), 0)
      const solved = post.acceptedCommentId ? 1 : 0
      const score = solved ? likeness * SOLVED_FACTOR : likeness
      found.set(post.seq, { id: post.id, seq: post.seq, solved, score })
    }
    if (found.size >= NEWEST.limit) break
  }

  return [...found.values()]
    .sort((a, b) => b.score - a.score || b.seq - a.seq)
    .slice(0, MAX_SHOWN)
    .sort((a, b) => b.solved - a.solved)
    .map(({ id }) => id)
}

function keyTerms(title: string, places: PlaceNames): Term[] {
  const stems = wordsOf(fold(title))
    .filter((word) => !FILLERS.has(word))
    .map((word) => places.stemOf(word))
    .filter((stem) => /^[\p{L}\p{N}]{2}/u.test(stem) || (stem.length === 1 && places.has(stem)))
    .filter((stem) => !FILLERS.has(stem))
  return places.toTerms([...new Set(stems)]).slice(0, MAX_TERMS)
}

/** Posts with all of the terms, with any two, and with any one. */
function narrowestFirst(terms: TokenQuery[]): TokenQuery[] {
  const pairs = terms
    .slice(0, -1)
    .map((term, index) => allOf([term, anyOf(terms.slice(index + 1))]))
  return [allOf(terms), anyOf(pairs), anyOf(terms)].slice(Math.max(0, 3 - terms.length))
}
