import { expect, test } from 'vitest'
import { MINUTE } from '#server/platform/clock'
import { dumpDatabase } from '#server/testing/accounts'
import { startServer } from '#server/testing/server'
import { join, startWithApple } from '#server/testing/socialSignIn'
import { SERVICES_ID } from '#server/testing/standIns/apple'

const MINA = '001234.5f6e7d8c9b0a.0912'

test('Mina signs up on her iPhone, and is the same member on the web', async () => {
  const { server, arrive } = await startWithApple()
  const arrival = await arrive(MINA, 'app')
  expect(await dumpDatabase(server)).not.toContain(MINA)

  const mina = await join(server, arrival, 'Mina')
  expect((await arrive(MINA, 'web')).body.user).toMatchObject({
    id: mina.id,
    signInMethod: 'apple',
  })
})

test.for([
  ['another app’s audience', { aud: 'com.example.other' }, 'sign_in_unverified'],
  ['the web’s audience on the app’s nonce', { aud: SERVICES_ID }, 'sign_in_unverified'],
  ['another issuer', { iss: 'https://issuer.example' }, 'sign_in_unverified'],
  ['a forged signature', { isForged: true }, 'sign_in_unverified'],
  ['no nonce', { nonce: undefined }, 'sign_in_unverified'],
  ['a nonce that we never issued', { nonce: 'made-up' }, 'sign_in_expired'],
  ['a past expiry', { exp: 1 }, 'sign_in_expired'],
])('a credential with %s lets no one in', async ([, flaw, code]) => {
  const { credential, present } = await startWithApple()
  const { status, error } = await present(await credential(MINA, flaw))
  expect([status, error.code]).toEqual([400, code])
})

test('a credential works once, in time, and only with its own code', async () => {
  const { server, credential, present } = await startWithApple()
  const used = await credential(MINA)
  expect((await present(used)).status).toBe(200)
  expect((await present(used)).error.code).toBe('sign_in_expired')

  const { authorizationCode } = await credential('someone else')
  const mixed = { ...(await credential(MINA)), authorizationCode }
  expect((await present(mixed)).error.code).toBe('sign_in_unverified')
  expect((await present({ ...used, identityToken: 'no.token' })).error.code).toBe(
    'sign_in_unverified',
  )

  const late = await credential(MINA, { exp: Date.now() })
  server.clock.advance(15 * MINUTE)
  expect((await present(late)).error.code).toBe('sign_in_expired')
})

test('an install without Apple says so', async () => {
  const { guest } = await startServer()
  const { error } = await guest.attempt('POST', '/auth/apple/nonce', { client: 'app' })
  expect(error.code).toBe('provider_off')
})

async function memberThroughApple() {
  const { server, apple, arrive } = await startWithApple()
  const mina = await join(server, await arrive(MINA), 'Mina')
  const notify = async (events, flaw?) =>
    server.guest.attempt(
      'POST',
      '/auth/apple/notifications',
      await apple.notification(events, flaw),
    )
  return { server, mina, arrive, notify }
}

test('withdrawing consent at Apple signs Mina out and keeps her account', async () => {
  const { mina, arrive, notify } = await memberThroughApple()

  expect((await notify(JSON.stringify({ type: 'consent-revoked', sub: MINA }))).status).toBe(200)

  expect((await mina.attempt('GET', '/me')).status).toBe(401)
  expect((await arrive(MINA)).body.user.id).toBe(mina.id)
})

test.for(['account-delete', 'account-deleted'])(
  'Apple’s “%s” deletes her account',
  async (type) => {
    const { server, mina, notify } = await memberThroughApple()
    const post = await mina.ask()

    await notify({ type, sub: MINA })

    expect((await server.guest.get(`/posts/${post.id}`)).author.nickname).toBe('Deleted user')
    expect(await dumpDatabase(server)).not.toContain(MINA)
    expect((await notify({ type, sub: MINA })).status).toBe(200)
  },
)

test('forged, garbled and unrelated notifications change nothing', async () => {
  const { mina, notify } = await memberThroughApple()

  expect((await notify({ type: 'account-delete', sub: MINA }, { isForged: true })).status).toBe(400)
  expect((await notify('{ not json')).status).toBe(400)
  expect((await notify({ type: 'email-disabled', sub: MINA })).status).toBe(200)

  expect((await mina.attempt('GET', '/me')).status).toBe(200)
})
