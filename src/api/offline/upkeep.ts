// The part of the offline store that no first paint waits for.
import { bookmarkChanged, syncBookmarks } from './bookmarks'
import { erasePost, purgeWithdrawnPosts } from './purge'
import { savedVersions } from './savedBookmarks'
import { readViewerEntries } from './store'
import { trimStore } from './trim'

export { renewBookmark } from './bookmarks'
export { erasePost, erasePosts } from './purge'
export { trimStore }

export async function catchUp(since: number): Promise<void> {
  await purgeWithdrawnPosts(since)
  await syncBookmarks()
  await trimStore()
}

/** After a block, the stored threads that the member wrote in are dropped, or saved without them. */
export async function forgetCommentsBy(userId: string): Promise<void> {
  const threads = (await readViewerEntries()).filter(
    ({ key: [, kind], data }) =>
      (kind === 'post' || kind === 'comments') && JSON.stringify(data).includes(userId),
  )
  const saved = await savedVersions()
  for (const id of new Set(threads.map(({ key }) => String(key[2])))) {
    await (id in saved ? bookmarkChanged(id, true) : erasePost(id))
  }
}
