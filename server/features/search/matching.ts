import type { Db } from '#server/platform/database/database'
import { MAX_SEQ } from '#server/platform/paging'
import type { Viewer } from '#server/platform/viewer'
import { viewerValues } from '#server/visibility/viewerParams'
import { toMatchText } from './engineQueries'
import { toEntry, type Entry } from './entries'
import { candidatePosts } from './queries'
import { anywhere, asWholeWord, hasAnywhere, hasAsWholeWord, type Term } from './terms'
import { allOf, boardToken, hashtagToken, type TokenQuery } from './tokens'

/** After this many candidates a page ends short, and its cursor carries on from there. */
const MAX_CANDIDATES = 2000
const BATCH_GROWTH = 4

export interface Searcher {
  db: Db
  viewer: Viewer
}

export interface Criteria {
  terms: Term[]
  hashtags: string[]
  /** A country's code, `free` or `all`. */
  scope: string
}

/** Results run through each tier in turn, newest first. This is the last one that was read. */
export interface Position {
  tier: number
  seq: number
}

export const START: Position = { tier: 0, seq: MAX_SEQ }

interface Tier {
  tokens: TokenQuery[]
  holds: (entry: Entry) => boolean
}

/** Hashtags and whole words, and then the rest. */
function tiersOf(terms: Term[]): Tier[] {
  const isWhole = (entry: Entry) => terms.every((term) => hasAsWholeWord(entry, term))
  const isPart = (entry: Entry) =>
    terms.every((term) => hasAnywhere(entry, term)) && !isWhole(entry)
  const whole = { tokens: terms.map(asWholeWord), holds: isWhole }
  return terms.length > 0 ? [whole, { tokens: terms.map(anywhere), holds: isPart }] : [whole]
}

export function readCandidates(
  { db, viewer }: Searcher,
  tokens: TokenQuery,
  window: { before: number; limit: number },
) {
  return candidatePosts.all(db, {
    ...viewerValues(viewer),
    ...window,
    match: toMatchText(db, tokens),
  })
}

/** The index only proposes posts: each is checked against its own text. */
export async function findMatches(
  searcher: Searcher,
  { terms, hashtags, scope }: Criteria,
  { from, limit }: { from: Position; limit: number },
): Promise<{ seqs: number[]; next?: Position }> {
  const filters = [...hashtags.map(hashtagToken), ...(scope === 'all' ? [] : [boardToken(scope)])]
  const seqs: number[] = []
  let last = from
  let candidatesRead = 0

  for (const [tier, { tokens, holds }] of tiersOf(terms).entries()) {
    if (tier < from.tier) continue
    const query = allOf([...tokens, ...filters])
    let before = tier === from.tier ? from.seq : MAX_SEQ
    for (let size = limit + 1; ; size = Math.min(size * BATCH_GROWTH, MAX_CANDIDATES)) {
      if (candidatesRead >= MAX_CANDIDATES) return { seqs, next: last }
      const rows = await readCandidates(searcher, query, { before, limit: size })
      candidatesRead += rows.length
      for (const row of rows) {
        const entry = toEntry(row)
        if (holds(entry) && hashtags.every((hashtag) => entry.hashtags.includes(hashtag))) {
          if (seqs.length === limit) return { seqs, next: last }
          seqs.push(row.seq)
        }
        before = row.seq
        last = { tier, seq: row.seq }
      }
      if (rows.length < size) break
    }
  }
  return { seqs }
}
