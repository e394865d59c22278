import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { trySignIn } from '#server/testing/accounts'
import { createPostgresDatabase } from '#server/testing/databases'
import { loggedActions } from '#server/testing/moderation'
import { spawnServer } from '#server/testing/process'
import { temporaryFolder, usesPostgres } from '#server/testing/server'

/** Each call of the result starts one more process on the same install. */
async function createInstall(extra = {}) {
  const postgres = usesPostgres ? await createPostgresDatabase() : undefined
  if (postgres) onTestFinished(postgres.drop)
  const settings = { DATA_DIR: temporaryFolder(), DATABASE_URL: postgres?.url, ...extra }
  return async () => {
    const server = await spawnServer(settings)
    onTestFinished(async () => void (await server.stop()))
    return server
  }
}

test('the owner appoints and dismisses Olive while the server runs', async () => {
  const server = await (await createInstall())()
  const olive = await server.member('Olive')
  expect(server.output()).toContain('There is no operator yet')

  expect((await server.run('operator', 'grant', 'olive')).stdout).toBe(
    'Olive is now an operator.\n',
  )
  expect(await loggedActions(olive)).toEqual(['operator_granted'])

  await server.run('operator', 'revoke', 'Olive')
  expect((await olive.attempt('GET', '/operator/log')).status).toBe(403)

  const { code, stderr } = await server.run('operator', 'grant', 'Nobody')
  expect([code, stderr]).toEqual([1, 'No member has the nickname “Nobody”.\n'])
})

test('the owner of an install without mail hands Mina a reset link', async () => {
  const server = await (await createInstall())()
  const mina = await server.member('Mina')

  const link = new URL((await server.run('reset-link', mina.email.toUpperCase())).stdout)
  const reset = { token: link.searchParams.get('token'), password: 'aisle seat 22C' }

  expect(link.origin + link.pathname).toBe(`${server.url}/reset-password`)
  expect((await server.guest.post('/auth/resetPassword', reset)).user.id).toBe(mina.id)
  expect((await server.run('reset-link', 'nobody@example.com')).code).toBe(1)
})

test('two processes count wrong passwords and sign-ups together', async () => {
  const start = await createInstall({ RATE_LIMITS: 'on' })
  const servers = [await start(), await start()]
  const inTurn = (count, act) => Array.from({ length: count }, (_, n) => act(servers[n % 2], n))

  const guesses = await Promise.all(inTurn(6, (server) => trySignIn(server, 'mina@example.com')))
  expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429])

  const signUps = await Promise.allSettled(inTurn(31, (server, n) => server.member(`Room${n}`)))
  const refusals = signUps.flatMap(({ reason }) => reason?.message ?? [])
  expect(refusals).toEqual([expect.stringContaining('rate_limited')])
})

test('after a deletion no byte of SQLite’s files spells Mina’s address', async () => {
  const dataDir = temporaryFolder()
  const server = await spawnServer({ DATA_DIR: dataDir })
  onTestFinished(async () => void (await server.stop()))
  const mina = await server.member('Mina')
  const filesWithAddress = () =>
    readdirSync(dataDir).filter(
      (name) => name.includes('sqlite') && readFileSync(join(dataDir, name)).includes(mina.email),
    )
  expect(filesWithAddress()).not.toEqual([])

  await mina.delete('/me')

  await expect.poll(filesWithAddress, { timeout: 30_000 }).toEqual([])
})
