import {
  PasswordReset,
  ProfileChanges,
  ResetRequest,
  Session,
  SignIn,
  SignUp,
  User,
} from '#contract/schemas/accounts'
import { NoContent } from '#contract/schemas/common'
import { endSession } from '#server/features/users/sessions'
import { EVEN_IF_SUSPENDED, PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { requestReset, resetPassword } from './passwordReset'
import { signIn, signUp } from './passwords'
import { changeProfile, getUser } from './profile'

const session = { 200: Session }
const done = { 204: NoContent }

export const accountRoutes: Routes = (router, platform) => {
  router.post(
    '/auth/signup',
    { config: PUBLIC, schema: { summary: 'Signs up by e-mail', body: SignUp, response: session } },
    ({ body, network }) => signUp(platform, body, network),
  )

  router.post(
    '/auth/signin',
    { config: PUBLIC, schema: { summary: 'Signs in by e-mail', body: SignIn, response: session } },
    ({ body, network }) => signIn(platform, body, network),
  )

  router.post(
    '/auth/signout',
    { config: EVEN_IF_SUSPENDED, schema: { summary: 'Ends this sign-in', response: done } },
    async ({ member }, reply) => {
      await platform.write((trx) => endSession(trx, member.sessionId))
      return reply.code(204).send(null)
    },
  )

  router.post(
    '/auth/forgotPassword',
    {
      config: PUBLIC,
      schema: {
        summary: 'Mails a reset link, if the address has an account',
        body: ResetRequest,
        response: done,
      },
    },
    async ({ body, network }, reply) => {
      await requestReset(platform, body.email, network)
      return reply.code(204).send(null)
    },
  )

  router.post(
    '/auth/resetPassword',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sets a new password with a reset link’s token, and ends all other sign-ins',
        body: PasswordReset,
        response: session,
      },
    },
    ({ body, network }) => resetPassword(platform, body, network),
  )

  router.get(
    '/me',
    { schema: { summary: 'One’s own profile', response: { 200: User } } },
    ({ member }) => getUser(platform.db, member.id),
  )

  router.patch(
    '/me',
    {
      config: EVEN_IF_SUSPENDED,
      schema: { summary: 'Changes one’s profile', body: ProfileChanges, response: { 200: User } },
    },
    ({ member, body }) => changeProfile(platform, member, body),
  )
}
