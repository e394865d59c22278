import type { NewPost } from '#contract/schemas/posts'
import { api } from './client'
import { invalidateOwnComments } from './comments'
import { sentOnce } from './idempotency'
import { invalidatePostLists, patchPost, postKey, removePosts } from './postCache'
import { isReadable, type PostAnswer } from './postDetail'
import { queryClient } from './queryClient'

/** Puts a saved post on its screen and in its rows, and gives its id. */
function show(post: PostAnswer): string {
  queryClient.setQueryData(postKey(post.id), post)
  if (isReadable(post)) {
    const { title, body, hashtags, media, updatedAt } = post
    patchPost(post.id, { title, body, hashtags, media, updatedAt })
  }
  void invalidatePostLists()
  return post.id
}

export async function createPost(input: NewPost, idempotencyKey: string): Promise<string> {
  return show(await api.post<PostAnswer>('/posts', input, sentOnce(idempotencyKey)))
}

export async function editPost(id: string, input: NewPost): Promise<string> {
  const post = await api.patch<PostAnswer>(`/posts/${id}`, input)
  void invalidateOwnComments()
  return show(post)
}

export async function deletePost(id: string): Promise<void> {
  await api.delete(`/posts/${id}`)
  removePosts((post) => post.id === id)
  void invalidateOwnComments()
}
