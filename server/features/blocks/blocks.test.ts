import { expect, test } from 'vitest'
import { ids } from '#server/testing/client'
import { startCommunity } from '#server/testing/community'
import { report } from '#server/testing/moderation'

test('blocking hides posts and comments one way, and unblocking brings them back', async () => {
  const { mina, joon, post } = await startCommunity()
  const [joons, comment] = [await joon.ask(), await joon.comment(post)]
  await mina.post(`/posts/${joons.id}/bookmark`)

  await mina.post('/blocks', { userId: joon.id })
  expect(ids(await mina.all('/posts'))).toEqual([post.id])
  expect(await mina.all(`/posts/${post.id}/comments`)).toEqual([])
  expect(await mina.all('/me/bookmarks')).toEqual([])
  expect(ids(await joon.all('/posts'))).toEqual([joons.id, post.id])
  expect(await joon.all('/blocks')).toEqual([])

  await mina.delete(`/blocks/${joon.id}`)
  expect(ids(await mina.all(`/posts/${post.id}/comments`))).toEqual([comment.id])
  expect(ids(await mina.all('/me/bookmarks'))).toEqual([joons.id])
})

test('someone who is blocked can comment as before, and raises no alert', async () => {
  const { mina, joon, post } = await startCommunity()
  await mina.post('/blocks', { userId: joon.id })
  await joon.comment(post)

  expect(await mina.all('/notifications')).toEqual([])
})

test('blocking an operator does not hide her answer to an inquiry', async () => {
  const { mina, olive } = await startCommunity()
  const inquiry = await mina.ask({ boardType: 'inquiry' })
  await mina.post('/blocks', { userId: olive.id })
  const answer = await olive.comment(inquiry)

  expect(ids(await mina.all(`/posts/${inquiry.id}/comments`))).toEqual([answer.id])
})

test('Olive can review what is reported of a member whom she has blocked', async () => {
  const { mina, joon, olive, post } = await startCommunity()
  const hers = await olive.ask()
  const [reported] = [await mina.comment(hers), await mina.comment(hers)]
  const onBlockedPost = await joon.comment(post)
  await olive.post('/blocks', { userId: mina.id })
  await report(joon, post)
  await report(joon, reported)
  await report(mina, onBlockedPost)

  expect((await olive.get(`/posts/${post.id}`)).title).toBe(post.title)
  for (const { id, postId } of [reported, onBlockedPost]) {
    expect(ids(await olive.all(`/posts/${postId}/comments?around=${id}`))).toEqual([id])
  }
  expect(ids(await olive.all('/posts'))).toEqual([hers.id])
  expect(await olive.all('/notifications')).toEqual([])
})

test('the list has each blocked member once, latest first, however often the call was sent', async () => {
  const { clock, mina, joon, five } = await startCommunity()
  await Promise.all([...five, ...five].map(({ id }) => mina.post('/blocks', { userId: id })))
  clock.advance(1)
  await mina.post('/blocks', { userId: joon.id })

  const blocked = await mina.all('/blocks?limit=2')
  expect(blocked[0]).toMatchObject({ id: joon.id, nickname: 'Joon' })
  expect(ids(blocked.slice(1)).sort()).toEqual(ids(five).sort())
})

test('blocking oneself or nobody is refused', async () => {
  const { mina, post } = await startCommunity()

  for (const [userId, status, code] of [
    [mina.id, 400, 'cannot_block_self'],
    [mina.id.toUpperCase(), 400, 'cannot_block_self'],
    [post.id, 404, 'not_found'],
    [undefined, 400, 'required'],
  ]) {
    const refusal = await mina.attempt('POST', '/blocks', { userId })
    expect([refusal.status, refusal.error.code]).toEqual([status, code])
  }
  expect(await mina.all('/blocks')).toEqual([])
})
