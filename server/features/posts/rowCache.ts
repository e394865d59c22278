import { LRUCache } from 'lru-cache'
import type { RenderedItems } from '#server/platform/http/renderedPages'
import type { Platform } from '#server/platform/platform'
import type { Viewer } from '#server/platform/viewer'
import { viewerValues } from '#server/visibility/viewerParams'
import { stampedPostsBySeqs } from './listQueries'
import { presentPosts } from './present'
import type { Stamped } from './stampQueries'

// Turning rows into JSON costs more than finding them, so each process keeps the JSON of the rows
// it has lately sent. The database still decides, on every request, which posts the viewer gets,
// and its stamp says whether a kept row is current. So nothing is ever stale, or invalidated.

/** About 20 MB. */
const MAX_ROWS = 16_000

const caches = new WeakMap<Platform, LRUCache<number, { stamp: string; json: Uint8Array }>>()
const utf8 = new TextEncoder()

export async function renderStamped(
  platform: Platform,
  viewer: Viewer,
  stamps: Stamped[],
): Promise<RenderedItems> {
  const cache = cacheOf(platform)
  const rendered = new Map<number, Uint8Array>()
  for (const { seq, stamp } of stamps) {
    const kept = cache.get(seq)
    if (kept?.stamp === stamp) rendered.set(seq, kept.json)
  }

  if (rendered.size < stamps.length) {
    const seqs = stamps.map(({ seq }) => seq).filter((seq) => !rendered.has(seq))
    const rows = await stampedPostsBySeqs.all(platform.db, { seqs, ...viewerValues(viewer) })
    const posts = await presentPosts(platform, rows)
    for (const [index, { seq, stamp }] of rows.entries()) {
      const json = utf8.encode(JSON.stringify(posts[index]))
      rendered.set(seq, json)
      if (stamp) cache.set(seq, { stamp, json })
    }
  }
  return { json: stamps.map(({ seq }) => rendered.get(seq)).filter((json) => json !== undefined) }
}

function cacheOf(platform: Platform) {
  const cache = caches.get(platform) ?? new LRUCache({ max: MAX_ROWS })
  caches.set(platform, cache)
  return cache
}
