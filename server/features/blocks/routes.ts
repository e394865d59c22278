import { BlockedUser, BlockTarget } from '#contract/schemas/blocks'
import { NoContent, pageOf, PageQuery } from '#contract/schemas/common'
import { EVEN_IF_SUSPENDED } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { block, listBlocked, unblock } from './service'

export const blockRoutes: Routes = (router, platform) => {
  router.get(
    '/blocks',
    {
      schema: {
        summary: 'The members whom one has blocked, latest first',
        querystring: PageQuery,
        response: { 200: pageOf(BlockedUser) },
      },
    },
    ({ member, query }) => listBlocked(platform, member, query),
  )

  router.post(
    '/blocks',
    {
      config: EVEN_IF_SUSPENDED,
      schema: {
        summary: 'Blocks a member, who is not told',
        body: BlockTarget,
        response: { 204: NoContent },
      },
    },
    async ({ member, body }, reply) => {
      await block(platform, member, body.userId)
      return reply.code(204).send(null)
    },
  )

  router.delete(
    '/blocks/:userId',
    {
      config: EVEN_IF_SUSPENDED,
      schema: { summary: 'Unblocks a member', params: BlockTarget, response: { 204: NoContent } },
    },
    async ({ member, params }, reply) => {
      await unblock(platform, member, params.userId)
      return reply.code(204).send(null)
    },
  )
}
