import { api } from '../client'
import { postKey } from '../postCache'
import { queryClient } from '../queryClient'

/** Call once the server has taken the bookmark. It never fails. */
export async function bookmarkChanged(postId: string, bookmarked: boolean): Promise<void> {
  if (!bookmarked) return
  await queryClient.prefetchQuery({
    queryKey: postKey(postId),
    queryFn: () => api.get(`/posts/${postId}`),
    meta: { offline: true },
  })
}
