import { NoContent } from '#contract/schemas/common'
import {
  AppleCredential,
  AppleNotification,
  AppleRequest,
  AppleStart,
  SocialOutcome,
} from '#contract/schemas/social'
import { deleteAccount } from '#server/features/deletion/service'
import { endAllSessions } from '#server/features/users/sessions'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { beginApple, completeApple, readAppleNotification } from './appleFlow'

export const appleRoutes: Routes = (router, platform) => {
  router.post(
    '/auth/apple/nonce',
    {
      config: PUBLIC,
      schema: {
        summary: 'What to ask Apple for a credential with',
        body: AppleStart,
        response: { 200: AppleRequest },
      },
    },
    ({ body, network }) => beginApple(platform, body, network),
  )

  router.post(
    '/auth/apple',
    {
      config: PUBLIC,
      schema: {
        summary: 'Verifies an Apple credential',
        body: AppleCredential,
        response: { 200: SocialOutcome },
      },
    },
    ({ body }) => completeApple(platform, body),
  )

  router.post(
    '/auth/apple/notifications',
    {
      config: PUBLIC,
      schema: {
        summary: 'Hears from Apple that someone withdrew consent or deleted their Apple account',
        body: AppleNotification,
        response: { 200: NoContent },
      },
    },
    async ({ body }) => {
      const news = await readAppleNotification(platform, body.payload)
      if (news?.outcome === 'revoked')
        await platform.write((trx) => endAllSessions(trx, news.userId))
      if (news?.outcome === 'deleted') await deleteAccount(platform, news.userId, { isGone: true })
      return null
    },
  )
}
