import { readdirSync } from 'node:fs'
import { expect, test } from 'vitest'
import { DAY, HOUR } from '#server/platform/clock'
import { startCommunity } from '#server/testing/community'
import { uploadPhoto, uploadVideo } from '#server/testing/media/uploads'
import { decide, report } from '#server/testing/moderation'

const SECRET = '보라펭귄'

async function tablesHolding({ db }, text: string) {
  const holding = []
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute()
    if (JSON.stringify(rows).includes(text)) holding.push(name)
  }
  return holding.sort()
}

const storedFiles = ({ platform }) =>
  readdirSync(platform.config.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  )

async function wait(server, ms: number) {
  server.clock.advance(ms)
  await server.runJobs()
}

test('30 days after its deletion nothing is left of a post, its files or any copy', async () => {
  const server = await startCommunity()
  const { mina, joon, olive, post: other } = server
  const media = [await uploadPhoto(server, mina), await uploadVideo(server, mina)]
  const mediaIds = media.map(({ id }) => id)
  const post = await mina.ask({ title: SECRET, body: SECRET, hashtags: [SECRET], mediaIds })
  await report(mina, await joon.comment(post, SECRET))
  await joon.post(`/posts/${post.id}/like`)
  await joon.post(`/posts/${post.id}/bookmark`)
  await report(joon, post)
  await decide(olive, post, 'deleted')

  await wait(server, 30 * DAY - HOUR)
  expect(await tablesHolding(server, SECRET)).toEqual(['comments', 'posts', 'reports'])
  expect(storedFiles(server)).not.toEqual([])

  await wait(server, HOUR)
  expect(await tablesHolding(server, SECRET)).toEqual([])
  expect(storedFiles(server)).toEqual([])
  expect(await mina.all('/notifications')).toEqual([])
  expect(await olive.all('/operator/queue')).toEqual([])
  expect(await olive.all('/operator/log')).toMatchObject([
    { action: 'post_deleted', subject: null },
  ])
  expect(await mina.all('/posts')).toMatchObject([{ id: other.id }])
})

test('a deleted comment is purged too, and the replies to it stay', async () => {
  const server = await startCommunity()
  const { mina, joon, post } = server
  const comment = await joon.comment(post, SECRET)
  const reply = await mina.comment(post, '고마워요', { replyToId: comment.id })
  await report(mina, comment)
  await joon.delete(`/comments/${comment.id}`)

  await wait(server, 30 * DAY)

  expect(await tablesHolding(server, SECRET)).toEqual([])
  expect(await mina.get(`/posts/${post.id}`)).toMatchObject({
    commentCount: 1,
    comments: { items: [{ id: reply.id, replyTo: null }] },
  })
})

test('one run purges more than a batch', async () => {
  const server = await startCommunity()
  const { joon, post } = server
  await Promise.all(Array.from({ length: 130 }, () => joon.comment(post, SECRET)))
  await joon.delete('/me?deleteContent=true')

  await wait(server, 30 * DAY)

  expect(await tablesHolding(server, SECRET)).toEqual([])
})
