import { z } from 'zod'
import { IDEMPOTENCY_HEADER } from '#contract/headers'
import { ArticleHeadline } from '#contract/schemas/articles'
import { IdempotencyHeaders, IdParams, NoContent, pageOf } from '#contract/schemas/common'
import { CountryQuery } from '#contract/schemas/countryQuery'
import { NewArticle } from '#contract/schemas/newArticle'
import { HiddenPost, Post, PostDetail } from '#contract/schemas/posts'
import { getPostDetail } from '#server/features/comments/reading'
import { OPERATOR, PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { createArticle, deleteArticle, editArticle, listArticles, listHeadlines } from './service'

const onePost = { 200: z.union([PostDetail, HiddenPost]) }

export const articleRoutes: Routes = (router, platform) => {
  router.get(
    '/articles',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whole articles, newest first',
        querystring: CountryQuery,
        response: { 200: pageOf(Post) },
      },
    },
    ({ viewer, query }) => listArticles(platform, viewer, query),
  )

  router.get(
    '/articles/headlines',
    {
      config: PUBLIC,
      schema: {
        summary: 'Every article without its bodies, newest first',
        response: { 200: z.object({ items: z.array(ArticleHeadline) }) },
      },
    },
    async () => ({ items: await listHeadlines(platform.db) }),
  )

  router.post(
    '/articles',
    {
      config: OPERATOR,
      schema: {
        summary: 'Writes an article',
        headers: IdempotencyHeaders,
        body: NewArticle,
        response: onePost,
      },
    },
    async ({ member, body, headers }) => {
      const id = await createArticle(platform, member, body, headers[IDEMPOTENCY_HEADER])
      return getPostDetail(platform, member, id)
    },
  )

  router.put(
    '/articles/:id',
    {
      config: OPERATOR,
      schema: {
        summary: 'Replaces an article',
        params: IdParams,
        body: NewArticle,
        response: onePost,
      },
    },
    async ({ member, params, body }) => {
      await editArticle(platform, member, params.id, body)
      return getPostDetail(platform, member, params.id)
    },
  )

  router.delete(
    '/articles/:id',
    {
      config: OPERATOR,
      schema: { summary: 'Deletes an article', params: IdParams, response: { 204: NoContent } },
    },
    async ({ member, params }, reply) => {
      await deleteArticle(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )
}
