import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ids } from '#server/testing/client'
import { allReport, decide, FIVE_REPORTERS } from '#server/testing/moderation'
import { startServer } from '#server/testing/server'

const alertsOf = (member) => member.all('/notifications')
const kindsOf = async (member) => (await alertsOf(member)).map(({ kind }) => kind)
const unreadOf = async (member) => (await member.get('/notifications/unreadCount')).count

test('Joon’s comment alerts Mina, and her own comment alerts no one', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const post = await mina.ask()
  const comment = await joon.comment(post, '난바가 편해요.\n\n역도 가깝고요.')
  await mina.comment(post)

  expect(await alertsOf(mina)).toMatchObject([
    {
      kind: 'comment',
      postId: post.id,
      commentId: comment.id,
      actor: { id: joon.id, nickname: 'Joon' },
      postTitle: post.title,
      excerpt: '난바가 편해요. 역도 가깝고요.',
      read: false,
    },
  ])
  expect(await alertsOf(joon)).toEqual([])
})

test('a reply alerts the asker and the one who is answered, once each', async () => {
  const { members } = await startServer()
  const [mina, joon, sora] = await members('Mina', 'Joon', 'Sora')
  const post = await mina.ask()
  const [minas, joons] = [await mina.comment(post), await joon.comment(post)]
  await sora.comment(post, '저도요', { replyToId: joons.id })
  await sora.comment(post, '맞아요', { replyToId: minas.id })

  expect(await kindsOf(mina)).toEqual(['reply', 'comment', 'comment'])
  expect(await kindsOf(joon)).toEqual(['reply'])
})

test('a comment that is sent twice alerts once', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const comment = { postId: (await mina.ask()).id, body: '난바요' }
  await joon.post('/comments', comment, { 'idempotency-key': 'once' })
  await joon.post('/comments', comment, { 'idempotency-key': 'once' })

  expect(await unreadOf(mina)).toBe(1)
})

test('an operator’s answer to an inquiry reaches Mina although she has blocked them', async () => {
  const { member, operator } = await startServer()
  const [mina, olive] = [await member('Mina'), await operator()]
  await mina.post('/blocks', { userId: olive.id })
  await olive.comment(await mina.ask({ boardType: 'inquiry' }), '확인했어요')

  expect(await alertsOf(mina)).toMatchObject([{ kind: 'inquiry_answer', excerpt: '확인했어요' }])
})

test('Mina’s follow-up on an inquiry reaches the operator who answered last', async () => {
  const { member, operator } = await startServer()
  const [mina, olive, oscar] = [await member('Mina'), await operator(), await operator('Oscar')]
  const inquiry = await mina.ask({ boardType: 'inquiry' })
  await mina.comment(inquiry, '덧붙여요')
  await olive.comment(inquiry, '확인할게요')
  await oscar.comment(inquiry, '고쳤어요')

  await mina.comment(inquiry, '아직 안 돼요')

  expect(await alertsOf(oscar)).toMatchObject([{ kind: 'reply', excerpt: '아직 안 돼요' }])
  expect(await alertsOf(olive)).toEqual([])
})

test('what is written while alerts are off leaves no entry when they are on again', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  await mina.patch('/me', { notifyComments: false })
  await joon.comment(await mina.ask())
  await mina.patch('/me', { notifyComments: true })

  expect(await alertsOf(mina)).toEqual([])
})

test('a block hides Joon’s earlier alerts until it is lifted, and stops new ones', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const post = await mina.ask()
  const earlier = await joon.comment(post)
  await mina.post('/blocks', { userId: joon.id })
  await joon.comment(post)
  expect([await alertsOf(mina), await unreadOf(mina)]).toEqual([[], 0])

  await mina.delete(`/blocks/${joon.id}`)
  expect(await alertsOf(mina)).toMatchObject([{ commentId: earlier.id }])
})

test('an alert goes with its deleted comment or post', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const [kept, deleted] = [await mina.ask(), await mina.ask()]
  await joon.delete(`/comments/${(await joon.comment(kept, '보라펭귄')).id}`)
  await joon.comment(deleted, '보라펭귄')
  await mina.delete(`/posts/${deleted.id}`)

  expect([await alertsOf(mina), await unreadOf(mina)]).toEqual([[], 0])
})

test('authors learn of a hide, a restore and a removal, even with comment alerts off', async () => {
  const { members, operator } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const olive = await operator()
  await joon.patch('/me', { notifyComments: false })
  const post = await mina.ask()
  const comment = await joon.comment(post, '보라펭귄')

  await allReport(await members(...FIVE_REPORTERS), comment)
  expect(await alertsOf(mina)).toEqual([])
  expect(await alertsOf(joon)).toMatchObject([
    { kind: 'hidden', commentId: comment.id, actor: null, excerpt: '보라펭귄' },
  ])

  await decide(olive, comment, 'visible')
  await decide(olive, post, 'deleted')
  expect(await kindsOf(joon)).toEqual(['restored', 'hidden'])
  expect(JSON.stringify(await alertsOf(joon))).not.toContain('보라펭귄')
  expect(await alertsOf(mina)).toMatchObject([
    { kind: 'removed', commentId: null, postTitle: null },
  ])
})

test('Mina reads one alert and then all, and nobody can read them for her', async () => {
  const { members, guest } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const post = await mina.ask()
  for (let count = 0; count < 3; count++) await joon.comment(post)
  await mina.comment(await joon.ask())
  const [newest] = await alertsOf(mina)

  expect((await joon.attempt('POST', `/notifications/${newest.id}/read`)).status).toBe(404)
  expect((await guest.attempt('GET', '/notifications')).status).toBe(401)
  expect(await mina.post(`/notifications/${newest.id}/read`)).toEqual({ count: 2 })
  expect((await alertsOf(mina)).map(({ read }) => read)).toEqual([true, false, false])
  expect(await mina.post('/notifications/read')).toEqual({ count: 0 })
  expect(await unreadOf(joon)).toBe(1)
})

test('any page size gives every alert once, newest first, and the count stops at 100', async () => {
  const { members } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const post = await mina.ask()
  const comments = []
  for (let count = 0; count < 105; count++) comments.unshift(await joon.comment(post))

  expect(await unreadOf(mina)).toBe(100)
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 5, max: 100 }), async (limit) => {
      const alerts = await mina.all(`/notifications?limit=${limit}`)
      expect(alerts.map(({ commentId }) => commentId)).toEqual(ids(comments))
    }),
    { numRuns: 8 },
  )
})
