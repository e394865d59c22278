import { expect, test } from 'vitest'
import { DAY, MINUTE, SECOND } from '#server/platform/clock'
import { RATE_LIMITS, spendRateLimit } from '#server/platform/rateLimits'
import { dumpDatabase, signedIn, signUp, trySignIn } from '#server/testing/accounts'
import { PASSWORD } from '#server/testing/process'
import { startServer } from '#server/testing/server'

test('Mina signs out on one device and stays signed in on the other', async () => {
  const server = await startServer()
  const phone = await signUp(server, 'Mina')
  const laptop = signedIn(server, (await trySignIn(server, phone.email)).body)

  await phone.post('/auth/signout')

  expect((await phone.attempt('GET', '/me')).status).toBe(401)
  expect((await laptop.get('/me')).id).toBe(phone.id)
  server.clock.advance(180 * DAY)
  expect((await laptop.attempt('GET', '/me')).status).toBe(401)
})

test('the database holds neither her password nor her token', async () => {
  const server = await startServer()
  const { token } = await signUp(server, 'Mina')
  const stored = await dumpDatabase(server)

  expect(stored).toContain('$argon2id$')
  expect(stored).not.toContain(PASSWORD)
  expect(stored).not.toContain(token)
})

test('a wrong password and an unknown address get the same answer', async () => {
  const server = await startServer()
  const mina = await signUp(server, 'Mina')
  const wrong = await trySignIn(server, mina.email, `${PASSWORD} `)

  expect([wrong.status, wrong.error.code]).toEqual([401, 'wrong_credentials'])
  expect((await trySignIn(server, 'nobody@example.com')).body).toEqual(wrong.body)
})

test('a Korean password matches however the keyboard composed it', async () => {
  const server = await startServer()
  const password = '다낭에서 보낸 여름'
  const mina = await signUp(server, 'Mina', { password })
  expect((await trySignIn(server, mina.email, password.normalize('NFD'))).status).toBe(200)
})

async function slowedDown() {
  const server = await startServer({ RATE_LIMITS: 'on' })
  const mina = await signUp(server, 'Mina')
  const guess = (email = mina.email) => trySignIn(server, email, 'a wrong guess')
  for (let count = 0; count < 5; count++) expect((await guess()).status).toBe(401)
  return { server, mina, guess }
}

test('after five wrong passwords each further one waits twice as long, up to 15 minutes', async () => {
  const { server, guess } = await slowedDown()
  const waits = []
  for (let count = 0; count < 7; count++) {
    waits.push(Number((await guess()).headers.get('retry-after')))
    server.clock.advance(waits.at(-1) * SECOND)
    expect((await guess()).status).toBe(401)
  }
  expect(waits).toEqual([30, 60, 120, 240, 480, 900, 900])
})

test('the wait holds for Mina’s right password too, spares Jun, and ends with her sign-in', async () => {
  const { server, mina, guess } = await slowedDown()
  const jun = await signUp(server, 'Jun')

  expect((await trySignIn(server, mina.email)).status).toBe(429)
  expect((await trySignIn(server, jun.email)).status).toBe(200)

  server.clock.advance(MINUTE)
  expect((await trySignIn(server, mina.email)).status).toBe(200)
  expect([(await guess()).status, (await guess()).status]).toEqual([401, 401])
})

test('of twelve guesses sent at once five are checked, with or without an account', async () => {
  const { guess } = await slowedDown()
  const answers = await Promise.all(Array.from({ length: 12 }, () => guess('nobody@example.com')))
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(5)
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(7)
})

test('wrong passwords are forgotten after a day', async () => {
  const { server, guess } = await slowedDown()
  server.clock.advance(DAY + MINUTE)
  await server.runJobs()
  expect([(await guess()).status, (await guess()).status]).toEqual([401, 401])
})

test('one machine cannot go on trying a password against address after address', async () => {
  const server = await startServer({ RATE_LIMITS: 'on' })
  const { platform } = server
  await platform.write(async (trx) => {
    for (let count = 1; count < RATE_LIMITS.passwordAttempts.max; count++) {
      await spendRateLimit(platform, trx, 'passwordAttempts', '127.0.0.1')
    }
  })

  expect((await trySignIn(server, 'mina@example.com')).status).toBe(401)
  expect((await trySignIn(server, 'jun@example.com')).status).toBe(429)
})
