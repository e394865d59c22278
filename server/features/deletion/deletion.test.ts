import { readdirSync } from 'node:fs'
import { expect, test } from 'vitest'
import { dumpDatabase, signUp, signUpForm, trySignIn } from '#server/testing/accounts'
import { ids } from '#server/testing/client'
import { download, uploadPhoto } from '#server/testing/media/uploads'
import { suspend } from '#server/testing/moderation'
import { startServer } from '#server/testing/server'

async function activeMember() {
  const server = await startServer({ RATE_LIMITS: 'on' })
  const mina = await signUp(server, 'Mina')
  const [jun, sam] = await server.members('Jun', 'Sam')
  const question = await mina.ask()
  const junsPost = await jun.ask()
  const answer = await mina.comment(junsPost)
  await jun.put(`/posts/${junsPost.id}/acceptedComment`, { commentId: answer.id })
  await jun.comment(question)
  await mina.post(`/posts/${junsPost.id}/like`, { on: true })
  await mina.post(`/posts/${junsPost.id}/bookmark`, { on: true })
  await mina.post('/blocks', { userId: sam.id })
  await sam.post('/blocks', { userId: mina.id })
  await mina.put('/me/pushToken', { token: 'minas-phone', platform: 'ios' })
  return { server, mina, jun, sam, question, junsPost }
}

const storedFiles = ({ platform }) =>
  readdirSync(platform.config.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  )

test('Mina leaves: what she posted stays as “Deleted user”, and the rest goes', async () => {
  const { server, mina, jun, sam, question, junsPost } = await activeMember()

  expect((await mina.attempt('DELETE', '/me')).status).toBe(204)

  const nobody = { nickname: 'Deleted user', avatarUrl: null, isDeleted: true }
  expect((await jun.get(`/posts/${question.id}`)).author).toMatchObject(nobody)
  expect(await jun.get(`/posts/${junsPost.id}`)).toMatchObject({
    likeCount: 0,
    comments: { items: [{ author: nobody }] },
  })
  expect((await sam.get('/blocks')).items).toEqual([])
  expect((await mina.attempt('GET', '/me')).status).toBe(401)
  expect((await trySignIn(server, mina.email)).status).toBe(401)
  for (const table of ['likes', 'bookmarks', 'blocks', 'notifications', 'sessions']) {
    const rows = await server.db.selectFrom(table).selectAll().execute()
    expect(JSON.stringify(rows), table).not.toContain(mina.id)
  }
})

test('no table or file keeps her address, name, avatar, push token, inquiry or uploads', async () => {
  const { server, mina } = await activeMember()
  const upload = () => uploadPhoto(server, mina)
  const [avatar, attached, unused] = [await upload(), await upload(), await upload()]
  const { avatarUrl } = await mina.patch('/me', { avatarMediaId: avatar.id })
  const inquiry = await mina.ask({
    boardType: 'inquiry',
    body: '보라펭귄',
    mediaIds: [attached.id],
  })
  await (await server.operator()).comment(inquiry, '초록고래')
  await trySignIn(server, mina.email, 'a wrong guess')
  const traces = [mina.email, '"Mina"', '"mina"', 'minas-phone', '보라펭귄', '초록고래', '$argon2']
  traces.push(...ids([avatar, attached, unused]))
  const tracesLeft = async () => {
    const stored = await dumpDatabase(server)
    return traces.filter((trace) => stored.includes(trace))
  }
  expect(await tracesLeft()).toEqual(traces)
  expect(storedFiles(server)).not.toEqual([])

  await mina.delete('/me')
  expect((await download(server, avatarUrl)).status).toBe(404)
  await server.runJobs()

  expect(await tracesLeft()).toEqual([])
  expect(storedFiles(server)).toEqual([])
})

test('with “delete everything” her post is gone and Jun’s question is unanswered again', async () => {
  const { mina, jun, question, junsPost } = await activeMember()

  await mina.delete('/me?deleteContent=true')

  expect((await jun.attempt('GET', `/posts/${question.id}`)).status).toBe(404)
  expect(await jun.get(`/posts/${junsPost.id}`)).toMatchObject({
    commentCount: 0,
    acceptedCommentId: null,
  })
  expect(ids(await jun.all('/posts?unanswered=true'))).toEqual([junsPost.id])
})

test('a garbled deleteContent is refused rather than guessed', async () => {
  const { mina } = await activeMember()
  expect((await mina.attempt('DELETE', '/me?deleteContent=maybe')).status).toBe(400)
  expect((await mina.get('/me')).id).toBe(mina.id)
})

test('she can sign up again under the same address and name, as a new member', async () => {
  const { server, mina } = await activeMember()
  await mina.delete('/me')

  const again = await signUp(server, 'Mina')

  expect(again.id).not.toBe(mina.id)
  expect(await again.all('/me/posts')).toEqual([])
})

test('Sam, suspended, can leave but not return, and his address is not kept', async () => {
  const server = await startServer()
  const sam = await signUp(server, 'Sam')
  await suspend(await server.operator(), [sam])

  await sam.delete('/me')

  const form = signUpForm('Samuel', { email: 'SAM@example.com' })
  const { status, error } = await server.guest.attempt('POST', '/auth/signup', form)
  expect([status, error.code]).toEqual([403, 'sign_up_barred'])
  expect(await dumpDatabase(server)).not.toContain(sam.email)
})

test('when both operators leave at once, one has to stay', async () => {
  const server = await startServer()
  const operators = [await server.operator('Olive'), await server.operator('Omar')]

  const answers = await Promise.all(operators.map((each) => each.attempt('DELETE', '/me')))

  expect(answers.map(({ error }) => error?.code).sort()).toEqual(['last_operator', undefined])
})
