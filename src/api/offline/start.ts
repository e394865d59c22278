import type { InfiniteData, Query } from '@tanstack/vue-query'
import { useDebounceFn } from '@vueuse/core'
import { watch } from 'vue'
import type { Page } from '#contract/schemas/common'
import { files } from '@/utils/device/files'
import { isOnline } from '@/utils/device/network'
import { whenIdle } from '@/utils/whenIdle'
import { hasCode } from '../errors'
import { onPostsRemoved, postsUnder, removePosts } from '../postCache'
import { queryClient } from '../queryClient'
import { onWipe, viewerId } from '../session'
import { firstPages } from '../usePagedQuery'
import { releasePhotos } from './photos'
import { storedAnswerFirst } from './restore'
import { folderOf, removeEntry, writeEntry } from './store'
import type * as Upkeep from './upkeep'

const BOARD_PAGES_KEPT = 2
const CATCH_UP_EVERY_MS = 15 * 60_000
const TRIM_DELAY_MS = 3000

/** No failure of the store, on a full device for one, is the user's to deal with. */
const upkeep = (task: (module: typeof Upkeep) => Promise<unknown>) =>
  import('./upkeep').then(task).catch(() => undefined)

const trimSoon = useDebounceFn(() => upkeep(({ trimStore }) => trimStore()), TRIM_DELAY_MS)

let nextCatchUpAt = 0

function catchUpNow() {
  const since = Date.now()
  nextCatchUpAt = since + CATCH_UP_EVERY_MS
  whenIdle(() => upkeep(({ catchUp }) => catchUp(since).catch(() => (nextCatchUpAt = 0))))
}

function withdraw({ queryKey }: Query) {
  const [, kind, id] = queryKey
  if (kind !== 'post') return void removeEntry(queryKey)
  removePosts((post) => post.id === id)
  void upkeep(({ erasePost }) => erasePost(String(id)))
}

/** Boards keep their first pages. Of a list that is saved whole, a part must not replace it. */
function partWorthKeeping({ queryKey: [, kind, listName], state }: Query) {
  const paged = state.data as InfiniteData<Page<unknown>>
  if (listName === 'board') return firstPages(paged, BOARD_PAGES_KEPT)
  const isSavedWhole = kind === 'comments' || listName === 'bookmarks'
  return isSavedWhole && paged.pages.at(-1)?.nextCursor ? undefined : state.data
}

function keep(query: Query, isFromServer: boolean) {
  const { queryKey, state } = query
  if (queryKey[1] === 'post') {
    const [post] = postsUnder(queryKey, state.data)
    if (!post) return withdraw(query)
    if (post.bookmarked && isFromServer) void upkeep(({ renewBookmark }) => renewBookmark(post))
  }
  const data = partWorthKeeping(query)
  if (data === undefined) return
  void writeEntry(queryKey, data, state.dataUpdatedAt).catch(() => undefined)
  void trimSoon()
}

/** Keeps the queries marked `offline` on the device, and keeps what is kept up to date. */
export function startOfflineStore(): void {
  queryClient.setQueryDefaults([], { persister: storedAnswerFirst })

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return
    const { action } = event
    const query = event.query as Query
    if (action.type === 'success') {
      if (query.meta?.offline) keep(query, !action.manual)
      if (!action.manual && Date.now() >= nextCatchUpAt) catchUpNow()
    } else if (action.type === 'error') {
      if (hasCode(action.error, 'offline')) nextCatchUpAt = 0
      if (hasCode(action.error, 'not_found') && query.meta?.offline) {
        query.setState({ data: undefined })
        withdraw(query)
      }
    }
  })

  onPostsRemoved((matches) => void upkeep(({ erasePosts }) => erasePosts(matches)))
  watch([viewerId, isOnline], () => isOnline.value && catchUpNow(), { immediate: true })

  onWipe((userId) => {
    releasePhotos()
    return files.removeFolder(folderOf(userId))
  })
}
