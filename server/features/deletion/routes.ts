import { DeletionOptions } from '#contract/schemas/accounts'
import { NoContent } from '#contract/schemas/common'
import { EVEN_IF_SUSPENDED } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { deleteAccount } from './service'

export const deletionRoutes: Routes = (router, platform) => {
  router.delete(
    '/me',
    {
      config: EVEN_IF_SUSPENDED,
      schema: {
        summary: 'Deletes one’s account for good',
        querystring: DeletionOptions,
        response: { 204: NoContent },
      },
    },
    async ({ member, query }, reply) => {
      await deleteAccount(platform, member.id, query)
      return reply.code(204).send(null)
    },
  )
}
