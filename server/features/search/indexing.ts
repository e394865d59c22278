import { setTimeout as sleep } from 'node:timers/promises'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { isPublic } from '#server/visibility/posts'
import { algoliaPostJob } from './algoliaSync'
import { engineOf } from './engineQueries'
import { toEntry } from './entries'
import { sourceBySeq, sourcesAfter, type SourcePost } from './queries'
import { tokensOf } from './tokens'

const POSTS_PER_WRITE = 1000

/** Brings the index in step with a post that was just created, edited, hidden, restored or deleted. */
export async function syncSearchIndex({ config }: Platform, trx: Db, seq: number): Promise<void> {
  const post = await sourceBySeq.one(trx, { seq })
  if (post.feed === 'inquiry') return
  await indexPosts(trx, [post])
  if (config.algolia) await algoliaPostJob.enqueue(trx, { id: post.id })
}

/**
 * Indexes every post anew, and gives the number that are searchable. It replaces entries in place,
 * so search stays whole meanwhile. `pauseMs` lets another process write between batches.
 */
export async function rebuildSearchIndex({ write }: Platform, { pauseMs = 0 } = {}) {
  const writeThenPause: Platform['write'] = (work) => write(work).finally(() => sleep(pauseMs))
  let count = 0
  for (let after: number | undefined = 0; after !== undefined;) {
    const batch = { after, limit: POSTS_PER_WRITE }
    const posts: SourcePost[] = await writeThenPause(async (trx) => {
      const sources = await sourcesAfter.all(trx, batch)
      await indexPosts(trx, sources)
      return sources
    })
    count += posts.filter(isPublic).length
    after = posts.at(-1)?.seq
  }
  await compactSearchIndex(writeThenPause)
  return count
}

/**
 * Each post is added as a piece of its own, and a search must look in every piece. Left to itself,
 * FTS5 keeps about twenty, which more than doubles the cost of asking it.
 */
export async function compactSearchIndex(write: Platform['write']): Promise<void> {
  for (let step = 0; ; step++) {
    const { isDone } = await write((trx) => engineOf(trx).compact(trx, step))
    if (isDone) return
  }
}

function indexPosts(trx: Db, posts: SourcePost[]): Promise<void> {
  const rows = posts.filter(isPublic).map((post) => ({
    seq: post.seq,
    tokens: tokensOf(toEntry(post), post.countryCode ?? post.feed),
  }))
  return engineOf(trx).replace(
    trx,
    posts.map(({ seq }) => seq),
    rows,
  )
}
