import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ids } from '#server/testing/client'
import { startServer } from '#server/testing/server'

test('a city post shows under its city, its country and All, and nowhere else', async () => {
  const { member, guest } = await startServer()
  const mina = await member('Mina')
  const [osaka, tokyo] = [await guest.city('JP', 'Osaka'), await guest.city('JP', 'Tokyo')]
  const post = await mina.ask({ boardType: 'city', cityId: osaka.id, countryCode: 'VN' })

  expect(post).toMatchObject({ countryCode: 'JP', city: { nameKo: '오사카' } })
  for (const query of [`cityId=${osaka.id}`, 'scope=JP', 'scope=jp', 'scope=&cityId=&sort=']) {
    expect(ids(await guest.all(`/posts?${query}`)), query).toEqual([post.id])
  }
  for (const query of [`cityId=${tokyo.id}`, 'scope=VN', 'scope=free']) {
    expect(await guest.all(`/posts?${query}`), query).toEqual([])
  }
})

test('All leaves out the free board, and an inquiry is its author’s and the operators’', async () => {
  const { members, operator, guest } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const olive = await operator()
  const chat = await mina.ask({ boardType: 'free' })
  const inquiry = await mina.ask({ boardType: 'inquiry' })

  expect(await mina.all('/posts')).toEqual([])
  expect(ids(await guest.all('/posts?scope=free'))).toEqual([chat.id])
  expect(ids(await mina.all('/posts?scope=inquiry'))).toEqual([inquiry.id])
  expect(ids(await olive.all('/posts?scope=inquiry'))).toEqual([inquiry.id])
  expect(await joon.all('/posts?scope=inquiry')).toEqual([])
  expect((await joon.attempt('GET', `/posts/${inquiry.id}`)).status).toBe(404)
})

test('the unanswered filter keeps a question that only its asker has commented on', async () => {
  const { members, guest } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const [bumped, answered] = [await mina.ask(), await mina.ask()]
  await mina.comment(bumped)
  const answer = await joon.comment(answered)
  expect(ids(await guest.all('/posts?unanswered=true'))).toEqual([bumped.id])

  await joon.delete(`/comments/${answer.id}`)
  expect(ids(await guest.all('/posts?unanswered=true'))).toEqual([answered.id, bumped.id])
})

test('45 posts of one instant all show once, though more arrive between pages', async () => {
  const mina = await (await startServer()).member('Mina')
  const posts = []
  for (let n = 0; n < 45; n++) posts.unshift(await mina.ask())

  const first = await mina.get('/posts')
  for (let n = 0; n < 3; n++) await mina.ask()
  await mina.patch(`/posts/${posts[30].id}`, { title: '고친 제목' })
  const second = await mina.get(`/posts?cursor=${first.nextCursor}`)
  const third = await mina.get(`/posts?cursor=${second.nextCursor}`)

  expect(ids([first, second, third].flatMap((page) => page.items))).toEqual(ids(posts))
  expect(third.nextCursor).toBeNull()
})

test('sorted by likes, no post shows twice however the likes change between pages', async () => {
  const { members, guest, clock } = await startServer()
  const fans = await members('Mina', 'Joon', 'Sora')
  const posts = []
  for (let n = 0; n < 9; n++) posts.push(await fans[0].ask())
  const change = fc.record({ fan: fc.nat(2), post: fc.nat(8), on: fc.boolean() })
  const changesPerPage = fc.array(fc.array(change, { maxLength: 6 }), {
    minLength: 9,
    maxLength: 9,
  })

  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 4 }),
    changesPerPage,
    async (limit, changes) => {
      const seen = []
      const touched = new Set()
      clock.advance(1000)
      for (let cursor = '', page = 0; cursor !== null; page++) {
        const { items, nextCursor } = await guest.get(
          `/posts?sort=likes&limit=${limit}&cursor=${cursor}`,
        )
        seen.push(...ids(items))
        cursor = nextCursor
        for (const { fan, post, on } of changes[page]) {
          await fans[fan].post(`/posts/${posts[post].id}/like`, { on })
          touched.add(posts[post].id)
        }
      }
      expect(new Set(seen).size).toBe(seen.length)
      expect(seen).toEqual(expect.arrayContaining(ids(posts).filter((id) => !touched.has(id))))
    },
  )
  await fc.assert(property, { numRuns: 15 })

  const counts = (await guest.all('/posts?sort=likes')).map((post) => post.likeCount)
  expect(counts).toEqual(counts.toSorted((a, b) => b - a))
})

test('posts asked for by id come in that order, less those that the reader may not see', async () => {
  const { member, guest } = await startServer()
  const mina = await member('Mina')
  const posts = [await mina.ask(), await mina.ask({ boardType: 'inquiry' }), await mina.ask()]
  const wanted = ids(posts).reverse()

  const { items } = await guest.get(`/posts?ids=${wanted.join(',')}`)
  expect(ids(items)).toEqual([wanted[0], wanted[2]])
})

test.each([
  ['scope=ZZ', 'unknown_place'],
  ['scope=everything', 'invalid_input'],
  ['cursor=nonsense', 'invalid_cursor'],
  ['limit=0', 'invalid_input'],
  ['limit=2.5', 'invalid_input'],
  ['cityId=%00', 'invalid_input'],
  ['ids=1,2', 'invalid_input'],
])('the query %s is refused with its cause', async (query, code) => {
  const { guest } = await startServer()
  const { status, error } = await guest.attempt('GET', `/posts?${query}`)
  expect({ status, ...error }).toMatchObject({ status: 400, code, field: query.split('=')[0] })
})
