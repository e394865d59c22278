import type { QueryKey } from '@tanstack/vue-query'
import { createEventHook } from '@vueuse/core'
import type { Post } from '#contract/schemas/posts'
import { mapPosts, postsIn, type PostListData } from './postShapes'
import { editCached, invalidate, queryClient, viewerKey } from './queryClient'

/** Every list of posts lives under this key, so that one change reaches them all. */
export const postListKey = (...parts: unknown[]) => viewerKey('posts', ...parts)

/** Holds the answer of `GET /posts/{id}`, for articles too. */
export const postKey = (id: unknown) => viewerKey('post', id)

/** Holds the pages of `GET /posts/{id}/comments`. */
export const commentsKey = (postId: unknown) => viewerKey('comments', postId)

export const bookmarksKey = () => postListKey('bookmarks')

/** The posts in a cached answer of any kind. What is left of a hidden post does not count. */
export function postsUnder([, kind]: QueryKey, data: unknown): Post[] {
  if (kind === 'posts') return postsIn(data as PostListData)
  return kind === 'post' && 'title' in (data as object) ? [data as Post] : []
}

export const invalidatePostLists = (...parts: unknown[]) => invalidate('posts', ...parts)

function cachedLists() {
  return queryClient.getQueriesData<PostListData>({ queryKey: postListKey() })
}

function editLists(matches: (post: Post) => boolean, change: (posts: Post[]) => Post[]) {
  for (const [key, data] of cachedLists()) {
    if (postsIn(data).some(matches)) editCached<PostListData>(key, (list) => mapPosts(list, change))
  }
}

/** The post as some list has it, to draw its screen before the server answers. */
export function findCachedPost(id: string): Post | undefined {
  return cachedLists()
    .flatMap(([, data]) => postsIn(data))
    .find((post) => post.id === id)
}

/** Changes a post in every cached list, and on its own screen. */
export function patchPost(id: string, changes: Partial<Post>): void {
  const patch = (post: Post) => (post.id === id ? { ...post, ...changes } : post)
  editLists(
    (post) => post.id === id,
    (posts) => posts.map(patch),
  )
  editCached<Post>(postKey(id), (post) => ('title' in post ? patch(post) : post))
}

const postsRemoved = createEventHook<[matches: (post: Post) => boolean]>()
export const onPostsRemoved = postsRemoved.on

/** Takes posts out of every cached list, as after a deletion or a block. */
export function removePosts(matches: (post: Post) => boolean): void {
  editLists(matches, (posts) => posts.filter((post) => !matches(post)))
  void postsRemoved.trigger(matches)
}
