import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, test } from 'vitest'
import { startCommunity } from '#server/testing/community'
import { suspend } from '#server/testing/moderation'

/** A request that the server has let in, on a connection so slow that its body is still to come. */
async function begin({ app, url }, member, method: string, path: string, body: object) {
  const arrival = once(app.server, 'request')
  const headers = { ...member.authorization, 'content-type': 'application/json' }
  const sent = request(`${url}/api${path}`, { method, headers })
  sent.flushHeaders()
  const [incoming] = await arrival
  await once(incoming, 'resume')
  return async () => {
    const [response] = await once(sent.end(JSON.stringify(body)), 'response')
    return response.statusCode === 204 ? undefined : (await json(response)).error?.code
  }
}

const writesOn = (post) => [
  ['POST', '/posts', { boardType: 'free', title: '최저가 환전', body: '연락 주세요' }],
  ['POST', '/comments', { postId: post.id, body: '최저가 환전' }],
  ['POST', `/posts/${post.id}/like`, { on: true }],
  ['POST', `/posts/${post.id}/report`, { reason: 'spam' }],
  ['POST', '/media', { kind: 'image', contentType: 'image/jpeg', size: 1000 }],
]

async function outcomesAround(server, writes, interruption: () => Promise<unknown>) {
  const underWay = []
  for (const write of writes) underWay.push(await begin(server, server.joon, ...write))
  await interruption()
  return Promise.all(underWay.map((finish) => finish()))
}

test('what Joon was still sending when he was suspended is refused', async () => {
  const server = await startCommunity()
  const { joon, olive, post } = server
  const writes = [...writesOn(post), ['PATCH', '/me', { nickname: '최저가 환전' }]]

  const outcomes = await outcomesAround(server, writes, () => suspend(olive, [joon], true))

  expect(outcomes).toEqual(writes.map(() => 'suspended'))
})

test('what Joon was still sending when he deleted his account is refused', async () => {
  const server = await startCommunity()
  const { mina, joon, post } = server
  const writes = [
    ...writesOn(post),
    ['POST', `/posts/${post.id}/bookmark`, { on: true }],
    ['POST', '/blocks', { userId: mina.id }],
    ['PUT', '/me/pushToken', { token: 'phone', platform: 'ios' }],
  ]

  const outcomes = await outcomesAround(server, writes, () => joon.delete('/me'))

  expect(outcomes).toEqual(writes.map(() => 'sign_in_required'))
})

test.each([
  ['suspended', ({ olive }, spammer) => suspend(olive, [spammer], true)],
  ['deleted', (_, spammer) => spammer.delete('/me?deleteContent=true')],
])('nothing escapes when a spammer is %s in the middle of a flood', async (_, remove) => {
  const server = await startCommunity()
  const { guest, five, post } = server

  for (const spammer of five) {
    const flood = () =>
      writesOn(post)
        .slice(0, 2)
        .map((write) => spammer.attempt(...write))
    await Promise.all([...flood(), remove(server, spammer), ...flood(), ...flood(), ...flood()])
  }

  expect(await guest.all('/posts?scope=free')).toEqual([])
  expect(await guest.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 0 })
})
