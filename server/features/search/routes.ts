import { pageOf } from '#contract/schemas/common'
import { Post } from '#contract/schemas/posts'
import { SearchPage, SearchQuery, SimilarQuery } from '#contract/schemas/search'
import { listPostsByIds } from '#server/features/posts/reading'
import { renderStamped } from '#server/features/posts/rowCache'
import { PUBLIC } from '#server/platform/http/access'
import { sendPage } from '#server/platform/http/renderedPages'
import type { Routes } from '#server/platform/http/routes'
import { searchPosts } from './searching'
import { findSimilarQuestions } from './similar'

export const searchRoutes: Routes = (router, platform) => {
  router.get(
    '/search',
    {
      config: PUBLIC,
      schema: {
        summary: 'Posts and articles by title and hashtag',
        querystring: SearchQuery,
        response: { 200: SearchPage },
      },
    },
    async ({ viewer, query }, reply) => {
      const { hits, ...page } = await searchPosts(platform, viewer, query)
      return sendPage(reply, { items: await renderStamped(platform, viewer, hits), ...page })
    },
  )

  router.get(
    '/search/similar',
    {
      config: PUBLIC,
      schema: {
        summary: 'Up to three questions like the one being written',
        querystring: SimilarQuery,
        response: { 200: pageOf(Post) },
      },
    },
    async ({ viewer, query }) => {
      const ids = await findSimilarQuestions(platform, viewer, query)
      return { items: await listPostsByIds(platform, viewer, ids), nextCursor: null }
    },
  )
}
