import type { InfiniteData } from '@tanstack/vue-query'
import type { BlockedUser } from '#contract/schemas/blocks'
import type { CommentPage } from '#contract/schemas/comments'
import type { Page } from '#contract/schemas/common'
import { api } from './client'
import { removePosts } from './postCache'
import { invalidate, queryClient, viewerKey } from './queryClient'
import { usePagedQuery } from './usePagedQuery'

export function useBlockedUsers() {
  return usePagedQuery({
    key: viewerKey('blocks'),
    fetchPage: (cursor) => api.get<Page<BlockedUser>>('/blocks', { cursor }),
  })
}

export async function blockUser(userId: string): Promise<void> {
  await api.post('/blocks', { userId })
  removePosts((post) => post.authorId === userId && !post.isArticle)
  queryClient.setQueriesData<InfiniteData<CommentPage>>(
    { queryKey: viewerKey('comments') },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ authorId }) => authorId !== userId),
        })),
      },
  )
  void invalidate()
}

export async function unblockUser(userId: string): Promise<void> {
  await api.delete(`/blocks/${userId}`)
  await invalidate()
}
