import type { InfiniteData, Query, QueryPersister } from '@tanstack/vue-query'
import { hasCode } from '../errors'
import { postsUnder } from '../postCache'
import { showSavedPhotos } from './photos'
import { readEntry, type Entry } from './store'

const firstReads = new WeakMap<Query, Promise<void>>()

const pageCount = (data: unknown) => (data as Partial<InfiniteData<unknown>>)?.pages?.length ?? 0

/** A damaged entry is as good as none, so this never fails. */
async function restoreIf(query: Query, isBetter: (entry: Entry) => boolean) {
  try {
    const entry = await readEntry(query.queryKey)
    if (!entry) return
    const bookmarked = postsUnder(entry.key, entry.data).filter((post) => post.bookmarked)
    await Promise.all(bookmarked.map(showSavedPhotos))
    if (isBetter(entry)) query.setData(entry.data, { updatedAt: entry.updatedAt, manual: true })
  } catch {
    return
  }
}

/** Races the device against the network: the stored answer shows until the fresh one arrives. */
export const storedAnswerFirst: QueryPersister = async (fetchAnswer, context, query) => {
  if (!query.meta?.offline) return fetchAnswer(context)
  if (!firstReads.has(query)) {
    firstReads.set(
      query,
      restoreIf(query, ({ updatedAt }) => updatedAt > query.state.dataUpdatedAt),
    )
  }
  try {
    return await fetchAnswer(context)
  } catch (error) {
    // Without a connection the request fails before the file is read, and an error would flash.
    await firstReads.get(query)
    // Bookmarks and their comments are saved whole, beyond the pages that a screen has loaded.
    if (hasCode(error, 'offline') && pageCount(query.state.data)) {
      await restoreIf(query, ({ data }) => pageCount(data) > pageCount(query.state.data))
    }
    throw error
  }
}
