import type { FastifyReply } from 'fastify'
import { Session } from '#contract/schemas/accounts'
import { NoContent } from '#contract/schemas/common'
import {
  CodeExchange,
  ProviderCallback,
  ProviderParams,
  RedirectStart,
  SocialOutcome,
  SocialSignUp,
} from '#contract/schemas/social'
import { APP_RETURN_ADDRESS } from '#contract/social'
import { createReader } from '#server/features/pages/reader'
import { reopenAppPage } from '#server/features/pages/reopenAppPage'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { signUp } from './admission'
import { begin, complete, exchange } from './redirectFlow'

const onward = { 302: NoContent.describe('Onward. The phone app gets a page that reopens it.') }

export const socialRoutes: Routes = (router, platform) => {
  function sendOnward(reply: FastifyReply, url: string) {
    if (!url.startsWith(APP_RETURN_ADDRESS)) return reply.redirect(url)
    const reader = createReader(platform.config, null, reply.request.headers['accept-language'])
    return reply
      .header('refresh', `0; url=${url}`)
      .type('text/html; charset=utf-8')
      .send(reopenAppPage(reader, url))
  }

  router.get(
    '/auth/:provider/start',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sends a browser to Kakao or Google',
        params: ProviderParams,
        querystring: RedirectStart,
        response: onward,
      },
    },
    async ({ params, query, network }, reply) =>
      sendOnward(reply, await begin(platform, params.provider, query, network)),
  )

  router.get(
    '/auth/:provider/callback',
    {
      config: PUBLIC,
      exposeHeadRoute: false,
      schema: {
        summary: 'Takes the provider’s answer, and returns to the app with `code` or `error`',
        params: ProviderParams,
        querystring: ProviderCallback,
        response: onward,
      },
    },
    async ({ params, query }, reply) =>
      sendOnward(reply, await complete(platform, params.provider, query)),
  )

  router.post(
    '/auth/social/exchange',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trades the returned code, once and within a minute',
        body: CodeExchange,
        response: { 200: SocialOutcome },
      },
    },
    ({ body }) => exchange(platform, body),
  )

  router.post(
    '/auth/social/signup',
    {
      config: PUBLIC,
      schema: {
        summary: 'Creates the account of someone whom a provider has vouched for',
        body: SocialSignUp,
        response: { 200: Session },
      },
    },
    ({ body, network }) => signUp(platform, body, network),
  )
}
