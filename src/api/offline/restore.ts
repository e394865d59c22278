import type { Query, QueryPersister } from '@tanstack/vue-query'
import { postsUnder } from '../postCache'
import { showSavedPhotos } from './photos'
import { readEntry } from './store'

const restorations = new WeakMap<Query, Promise<void>>()

async function restore(query: Query) {
  const entry = await readEntry(query.queryKey)
  if (!entry) return
  const bookmarked = postsUnder(entry.key, entry.data).filter((post) => post.bookmarked)
  await Promise.all(bookmarked.map(showSavedPhotos))
  if (query.state.dataUpdatedAt >= entry.updatedAt) return
  query.setData(entry.data, { updatedAt: entry.updatedAt, manual: true })
}

/** Races the device against the network: the stored answer shows until the fresh one arrives. */
export const storedAnswerFirst: QueryPersister = async (fetchAnswer, context, query) => {
  if (query.meta?.offline && !restorations.has(query)) {
    // A damaged entry is as good as none.
    restorations.set(
      query,
      restore(query).catch(() => undefined),
    )
  }
  try {
    return await fetchAnswer(context)
  } catch (error) {
    // Without a connection the request fails before the file is read, and an error would flash.
    await restorations.get(query)
    throw error
  }
}
