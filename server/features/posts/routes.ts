import { z } from 'zod'
import { IDEMPOTENCY_HEADER } from '#contract/headers'
import {
  IdempotencyHeaders,
  IdParams,
  NoContent,
  pageOf,
  PageQuery,
} from '#contract/schemas/common'
import {
  BoardQuery,
  BookmarkState,
  HiddenPost,
  LikeState,
  NewPost,
  Post,
  PostChanges,
  PostDetail,
  Switch,
} from '#contract/schemas/posts'
import { getPostDetail } from '#server/features/comments/reading'
import { EVEN_IF_SUSPENDED, PUBLIC } from '#server/platform/http/access'
import { sendPage } from '#server/platform/http/renderedPages'
import type { Routes } from '#server/platform/http/routes'
import { listBoard } from './boards'
import { setBookmark, setLike } from './marking'
import { listBookmarks, listOwnPosts, listPostsByIds } from './reading'
import { createPost, deleteOwnPost, editPost } from './writing'

const postList = { 200: pageOf(Post) }
const onePost = { 200: z.union([PostDetail, HiddenPost]) }

export const postRoutes: Routes = (router, platform) => {
  router.get(
    '/posts',
    {
      config: PUBLIC,
      schema: { summary: 'A page of a board', querystring: BoardQuery, response: postList },
    },
    async ({ viewer, query }, reply) => {
      if (!query.ids) return sendPage(reply, await listBoard(platform, viewer, query))
      return { items: await listPostsByIds(platform, viewer, query.ids), nextCursor: null }
    },
  )

  router.post(
    '/posts',
    {
      schema: {
        summary: 'Writes a post',
        headers: IdempotencyHeaders,
        body: NewPost,
        response: onePost,
      },
    },
    async ({ member, body, headers }) => {
      const id = await createPost(platform, member, body, headers[IDEMPOTENCY_HEADER])
      return getPostDetail(platform, member, id)
    },
  )

  router.get(
    '/posts/:id',
    {
      config: PUBLIC,
      schema: { summary: 'A post with its first comments', params: IdParams, response: onePost },
    },
    ({ viewer, params }) => getPostDetail(platform, viewer, params.id),
  )

  router.patch(
    '/posts/:id',
    {
      schema: {
        summary: 'Edits one’s own post',
        params: IdParams,
        body: PostChanges,
        response: onePost,
      },
    },
    async ({ member, params, body }) => {
      await editPost(platform, member, params.id, body)
      return getPostDetail(platform, member, params.id)
    },
  )

  router.delete(
    '/posts/:id',
    {
      config: EVEN_IF_SUSPENDED,
      schema: { summary: 'Deletes one’s own post', params: IdParams, response: { 204: NoContent } },
    },
    async ({ member, params }, reply) => {
      await deleteOwnPost(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )

  router.post(
    '/posts/:id/like',
    {
      schema: {
        summary: 'Likes a post or takes that back',
        params: IdParams,
        body: Switch,
        response: { 200: LikeState },
      },
    },
    ({ member, params, body }) => setLike(platform, member, params.id, body.on),
  )

  router.post(
    '/posts/:id/bookmark',
    {
      config: EVEN_IF_SUSPENDED,
      schema: {
        summary: 'Adds or removes a bookmark',
        params: IdParams,
        body: Switch,
        response: { 200: BookmarkState },
      },
    },
    ({ member, params, body }) => setBookmark(platform, member, params.id, body.on),
  )

  router.get(
    '/me/posts',
    { schema: { summary: 'One’s own posts', querystring: PageQuery, response: postList } },
    ({ member, query }) => listOwnPosts(platform, member, query),
  )

  router.get(
    '/me/bookmarks',
    {
      schema: {
        summary: 'Bookmarked posts, last saved first',
        querystring: PageQuery,
        response: postList,
      },
    },
    ({ member, query }) => listBookmarks(platform, member, query),
  )
}
