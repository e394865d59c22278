import { expect, onTestFinished, test } from 'vitest'
import { createClient } from '#server/testing/client'
import { startCommunity } from '#server/testing/community'
import { createPostgresDatabase } from '#server/testing/databases'
import { attemptReport, report } from '#server/testing/moderation'
import { spawnServer } from '#server/testing/process'
import { temporaryFolder, usesPostgres } from '#server/testing/server'
import { RATE_LIMITS } from '#server/platform/rateLimits'

const times = (count: number, act) => Promise.all(Array.from({ length: count }, (_, n) => act(n)))

const DRAFT = { boardType: 'free', title: '안녕하세요', body: '반가워요' }

const ATTEMPTS = {
  posts: (member) => member.attempt('POST', '/posts', DRAFT),
  comments: (member, { postId }) => member.attempt('POST', '/comments', { postId, body: '네' }),
  reports: (member, comment) => attemptReport(member, comment),
}

async function startTwoProcesses() {
  const postgres = usesPostgres ? await createPostgresDatabase() : undefined
  const settings = { DATA_DIR: temporaryFolder(), DATABASE_URL: postgres?.url, RATE_LIMITS: 'on' }
  const servers = []
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop()))
    await postgres?.drop()
  })
  for (let count = 0; count < 2; count++) servers.push(await spawnServer(settings))
  return servers
}

test('a burst spread over two processes gets no more posts, comments or reports through', async () => {
  const servers = await startTwoProcesses()
  const [mina, joon] = await servers[0].members('Mina', 'Joon')
  const post = await mina.ask()
  const comments = await times(RATE_LIMITS.reports.max + 4, () => mina.comment(post))
  const doors = servers.map(({ url }) => createClient(url, joon.token))

  for (const [action, attempt] of Object.entries(ATTEMPTS)) {
    const { max, windowMs } = RATE_LIMITS[action]
    const answers = await times(max + 4, (n) => attempt(doors[n % 2], comments[n] ?? comments[0]))

    const refusals = answers.filter(({ error }) => error)
    expect(
      refusals.map(({ status }) => status),
      action,
    ).toEqual([429, 429, 429, 429])
    for (const { headers } of refusals) {
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(0)
      expect(Number(headers.get('retry-after'))).toBeLessThanOrEqual(windowMs / 1000 + 60)
    }
  }
})

test.each(Object.keys(ATTEMPTS))(
  'the limit on %s is one account’s, and lifts when Retry-After says',
  async (action) => {
    const { clock, mina, joon, five, post } = await startCommunity({ RATE_LIMITS: 'on' })
    const { max } = RATE_LIMITS[action]
    const [last, ...comments] = await times(RATE_LIMITS.reports.max + 1, () => mina.comment(post))
    const attempt = ATTEMPTS[action]
    await times(max, (n) => attempt(joon, comments[n] ?? comments[0]))

    const { status, headers, error } = await attempt(joon, last)
    expect([status, error.code]).toEqual([429, 'rate_limited'])
    expect((await attempt(five[0], last)).error).toBeUndefined()

    clock.advance(Number(headers.get('retry-after')) * 1000 - 1)
    expect((await attempt(joon, last)).status).toBe(429)
    clock.advance(1)
    expect((await attempt(joon, last)).error).toBeUndefined()
  },
)

test('a repeated report does not use up the day’s reports', async () => {
  const { mina, joon, post } = await startCommunity({ RATE_LIMITS: 'on' })
  await times(RATE_LIMITS.reports.max + 1, () => report(joon, post))

  expect((await attemptReport(joon, await mina.ask())).status).toBe(204)
})
