import { expect, test } from 'vitest'
import { HOUR } from '#server/platform/clock'
import { signUp, signUpForm, trySignIn } from '#server/testing/accounts'
import { startServer } from '#server/testing/server'

const trySignUp = (server, nickname: string, changes = {}) =>
  server.guest.attempt('POST', '/auth/signup', signUpForm(nickname, changes))

const storedUsers = (server) => server.db.selectFrom('users').select('nickname').execute()

test('Mina signs up and is an ordinary member, though she is the first', async () => {
  const server = await startServer()
  const mina = await signUp(server, 'Mina', { language: 'en', role: 'operator' })

  expect(await mina.get('/me')).toMatchObject({
    nickname: 'Mina',
    email: 'mina@example.com',
    role: 'member',
    signInMethod: 'email',
    language: 'en',
    notifyComments: true,
  })
})

test('Jun, born in 2013, may join from the moment that 2027 begins in Seoul', async () => {
  const server = await startServer()

  server.clock.set('2026-12-31T14:59:59Z')
  expect((await trySignUp(server, 'Jun', { birthYear: 2013 })).error).toMatchObject({
    code: 'too_young',
    field: 'birthYear',
    message: 'You must be at least 14 years old to sign up.',
  })
  expect(await storedUsers(server)).toEqual([])

  server.clock.set('2026-12-31T15:00:00Z')
  expect((await trySignUp(server, 'Jun', { birthYear: 2013 })).status).toBe(200)
})

test.for([
  ['email', 'mina@example', 'invalid_email'],
  ['email', 'mina@example.com, jun@example.com', 'invalid_email'],
  ['email', 'mina\0@example.com', 'invalid_email'],
  ['email', ' ', 'required'],
  ['password', '1234567', 'too_short'],
  ['password', 'x'.repeat(129), 'too_long'],
  ['nickname', '미', 'too_short'],
  ['nickname', '가'.repeat(17), 'too_long'],
  ['nickname', '운영자', 'nickname_reserved'],
  ['birthYear', 95, 'invalid_birth_year'],
  ['birthYear', 1990.5, 'invalid_birth_year'],
  ['birthYear', 1e21, 'invalid_birth_year'],
  ['birthYear', 'soon', 'invalid_input'],
  ['confirmAge', false, 'age_unconfirmed'],
  ['agreeTerms', false, 'terms_not_agreed'],
  ['agreeTerms', undefined, 'required'],
])('%s %j is refused as %s, and nothing is stored', async ([field, value, code]) => {
  const server = await startServer()
  const { status, error } = await trySignUp(server, 'Mina', { [field]: value })

  expect({ status, ...error }).toMatchObject({ status: 400, field, code })
  expect(await storedUsers(server)).toEqual([])
})

test('Mina’s address is one address whatever its case, width or surrounding spaces', async () => {
  const server = await startServer()
  const mina = await signUp(server, 'Mina', { email: '  Mina@Example.COM ' })

  expect(mina.email).toBe('mina@example.com')
  expect((await trySignIn(server, 'ＭＩＮＡ＠example.com\n')).body.user.id).toBe(mina.id)
  const again = await trySignUp(server, 'Other', { email: 'MINA@example.com' })
  expect(again.error).toMatchObject({ code: 'email_taken', field: 'email' })
})

test('a nickname is stored composed, and its look-alikes are taken', async () => {
  const server = await startServer()
  const danang = await signUp(server, '다낭'.normalize('NFD'), { email: 'danang@example.com' })
  await signUp(server, 'Mina')

  expect(danang.nickname).toBe('다낭')
  for (const lookAlike of ['다낭', 'MINA', 'Ｍｉｎａ', 'Mi\u200Bna']) {
    const { status, error } = await trySignUp(server, lookAlike, { email: 'jun@example.com' })
    expect({ status, ...error }).toMatchObject({ status: 409, code: 'nickname_taken' })
  }
})

test.for([{ nickname: 'Mina' }, { email: 'mina@example.com' }])(
  'of five people who sign up with %j at the same moment, one gets it',
  async (shared) => {
    const server = await startServer()
    const names = ['Ara', 'Bo', 'Chan', 'Duri', 'Eun']
    const answers = await Promise.all(names.map((name) => trySignUp(server, name, shared)))

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409])
    expect(await storedUsers(server)).toHaveLength(1)
  },
)

test('thirty guests of one hotel sign up within the hour, and the next one waits', async () => {
  const server = await startServer({ RATE_LIMITS: 'on' })
  await Promise.all(Array.from({ length: 30 }, (_, room) => signUp(server, `Room${room}`)))

  const late = await trySignUp(server, 'Mina')
  expect([late.status, late.headers.get('retry-after')]).toEqual([429, '3600'])

  server.clock.advance(HOUR)
  expect((await trySignUp(server, 'Mina')).status).toBe(200)
})

test('an IPv6 network shares one sign-up limit, however its devices change address', async () => {
  const { guest } = await startServer({ RATE_LIMITS: 'on', TRUST_PROXY: 'true' })
  const signUpFrom = async (address: string, nickname: string) => {
    const forwarded = { 'x-forwarded-for': address }
    return (await guest.attempt('POST', '/auth/signup', signUpForm(nickname), forwarded)).status
  }
  await Promise.all(
    Array.from({ length: 30 }, (_, room) => signUpFrom(`2001:db8:0:1::${room}`, `Room${room}`)),
  )

  expect(await signUpFrom('2001:DB8:0:1:abcd::1', 'Mina')).toBe(429)
  expect(await signUpFrom('2001:db8:0:2::1', 'Mina')).toBe(200)
})
