import type { QueryKey } from '@tanstack/vue-query'
import type { Page } from '#contract/schemas/common'
import type { Post } from '#contract/schemas/posts'
import { api } from './client'
import { bookmarksKey, postListKey } from './postCache'
import { usePagedQuery } from './usePagedQuery'

function usePostsAt(path: string, key: QueryKey) {
  return usePagedQuery({
    key,
    fetchPage: (cursor) => api.get<Page<Post>>(path, { cursor }),
    offline: true,
  })
}

export const useOwnPosts = () => usePostsAt('/me/posts', postListKey('own'))

export const useBookmarks = () => usePostsAt('/me/bookmarks', bookmarksKey())
