// The part of the offline store that no first paint waits for.
import { syncBookmarks } from './bookmarks'
import { purgeWithdrawnPosts } from './purge'
import { trimStore } from './trim'

export { renewBookmark } from './bookmarks'
export { erasePost, erasePosts } from './purge'
export { trimStore }

export async function catchUp(since: number): Promise<void> {
  await purgeWithdrawnPosts(since)
  await syncBookmarks()
  await trimStore()
}
