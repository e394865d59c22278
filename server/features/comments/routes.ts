import { IDEMPOTENCY_HEADER } from '#contract/headers'
import {
  AcceptedComment,
  Comment,
  CommentPage,
  CommentQuery,
  NewComment,
  OwnComment,
} from '#contract/schemas/comments'
import {
  IdempotencyHeaders,
  IdParams,
  NoContent,
  pageOf,
  PageQuery,
} from '#contract/schemas/common'
import { EVEN_IF_SUSPENDED, PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { listComments, listOwnComments } from './reading'
import { acceptComment, createComment, deleteOwnComment } from './writing'

export const commentRoutes: Routes = (router, platform) => {
  router.get(
    '/posts/:id/comments',
    {
      config: PUBLIC,
      schema: {
        summary: 'A post’s comments, oldest first',
        params: IdParams,
        querystring: CommentQuery,
        response: { 200: CommentPage },
      },
    },
    ({ viewer, params, query }) => listComments(platform, viewer, params.id, query),
  )

  router.post(
    '/comments',
    {
      schema: {
        summary: 'Writes a comment or a reply',
        headers: IdempotencyHeaders,
        body: NewComment,
        response: { 200: Comment },
      },
    },
    ({ member, body, headers }) =>
      createComment(platform, member, body, headers[IDEMPOTENCY_HEADER]),
  )

  router.delete(
    '/comments/:id',
    {
      config: EVEN_IF_SUSPENDED,
      schema: {
        summary: 'Deletes one’s own comment',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ member, params }, reply) => {
      await deleteOwnComment(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )

  router.put(
    '/posts/:id/acceptedComment',
    {
      schema: {
        summary: 'Accepts an answer, or with null withdraws that',
        params: IdParams,
        body: AcceptedComment,
        response: { 200: AcceptedComment },
      },
    },
    async ({ member, params, body }) => {
      await acceptComment(platform, member, params.id, body.commentId)
      return body
    },
  )

  router.get(
    '/me/comments',
    {
      schema: {
        summary: 'One’s own comments, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(OwnComment) },
      },
    },
    ({ member, query }) => listOwnComments(platform, member, query),
  )
}
