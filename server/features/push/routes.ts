import { NoContent } from '#contract/schemas/common'
import { PushToken } from '#contract/schemas/notifications'
import { EVEN_IF_SUSPENDED } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { registerPhone } from './service'

export const pushRoutes: Routes = (router, platform) => {
  router.put(
    '/me/pushToken',
    {
      config: EVEN_IF_SUSPENDED,
      schema: {
        summary: 'Has this session’s alerts pushed to an FCM token, and no one else’s',
        body: PushToken,
        response: { 204: NoContent },
      },
    },
    async ({ member, body }, reply) => {
      await registerPhone(platform, member, body)
      return reply.code(204).send(null)
    },
  )
}
