import type { Post } from '#contract/schemas/posts'

/** The forms in which a list of posts is cached: plain, one page, or many pages. */
export type PostListData = Post[] | { items: Post[] } | { pages: { items: Post[] }[] }

export function postsIn(data: PostListData | undefined): Post[] {
  if (!data || Array.isArray(data)) return data ?? []
  return 'pages' in data ? data.pages.flatMap(postsIn) : data.items
}

export function mapPosts<Data extends PostListData>(
  data: Data,
  change: (posts: Post[]) => Post[],
): Data {
  if (Array.isArray(data)) return change(data) as Data
  if ('pages' in data) return { ...data, pages: data.pages.map((page) => mapPosts(page, change)) }
  return { ...data, items: change(data.items) }
}
