import { expect, test } from 'vitest'
import { HOUR } from '#server/platform/clock'
import { dumpDatabase } from '#server/testing/accounts'
import { suspend } from '#server/testing/moderation'
import { join, KAKAO_ID, startWithApple, startWithProvider } from '#server/testing/socialSignIn'

async function leaveKakao(...unlinkErrors: number[]) {
  const kakao = await startWithProvider('kakao')
  const { server, provider, arrive } = kakao
  const mina = await join(server, await arrive(), 'Mina')
  provider.failUnlink(...unlinkErrors)
  await mina.delete('/me')
  await server.runJobs()
  return kakao
}

test('deleting her account unlinks Mina from Kakao, also after a passing fault there', async () => {
  const { server, provider } = await leaveKakao(-1)
  expect(provider.unlinked).toEqual([])

  server.clock.advance(HOUR)
  await server.runJobs()

  expect(provider.unlinked).toEqual([KAKAO_ID])
  expect(await dumpDatabase(server)).not.toContain(KAKAO_ID)
})

test('nothing is retried for someone whom Kakao had already unlinked', async () => {
  const { server } = await leaveKakao(-101)
  expect(await dumpDatabase(server)).not.toContain(KAKAO_ID)
})

test('a late retry spares Mina, who has signed up again', async () => {
  const { server, provider, arrive } = await leaveKakao(-1)
  await join(server, await arrive(), 'Mina')

  server.clock.advance(HOUR)
  await server.runJobs()

  expect(provider.unlinked).toEqual([])
})

test.for(['app', 'web'])(
  'deletion revokes the access that Apple gave to the %s',
  async (client) => {
    const { server, apple, arrive } = await startWithApple()
    const mina = await join(server, await arrive('mina', client), 'Mina')
    expect(apple.connected()).toEqual(['mina'])

    await mina.delete('/me')
    await server.runJobs()

    expect(apple.connected()).toEqual([])
  },
)

test('Sam, who left while suspended, cannot come back through Google', async () => {
  const { server, arrive } = await startWithProvider('google')
  const sam = await join(server, await arrive(), 'Sam')
  await suspend(await server.operator(), [sam])

  await sam.delete('/me')

  expect((await arrive()).error.code).toBe('sign_up_barred')
})
