import { expect, test } from 'vitest'
import { pageOf } from '#contract/schemas/common'
import { Post } from '#contract/schemas/posts'
import { startCommunity } from '#server/testing/community'
import { uploadPhoto } from '#server/testing/media/uploads'
import { allReport, decide, report } from '#server/testing/moderation'

test('after every kind of change, boards and search show each reader what the database holds', async () => {
  const server = await startCommunity()
  const { mina, joon, olive, five, guest, post } = server
  const path = `/posts/${post.id}`
  const osaka = await guest.city('JP', 'Osaka')
  const photo = async () => (await uploadPhoto(server, mina)).id
  let answer
  const changes = {
    nothing: () => null,
    title: () => mina.patch(path, { title: '오사카 숙소 질문' }),
    'body, in the same instant': () => mina.patch(path, { body: '고친 내용' }),
    board: () => mina.patch(path, { boardType: 'city', cityId: osaka.id }),
    cover: async () => mina.patch(path, { mediaIds: [await photo()] }),
    like: () => joon.post(`${path}/like`),
    bookmark: () => joon.post(`${path}/bookmark`),
    comment: async () => (answer = await joon.comment(post)),
    accepting: () => mina.put(`${path}/acceptedComment`, { commentId: answer.id }),
    nickname: () => mina.patch('/me', { nickname: '미나' }),
    avatar: async () => mina.patch('/me', { avatarMediaId: await photo() }),
    'city name': () => olive.patch(`/cities/${osaka.id}`, { nameKo: '오사카시', nameEn: 'Osaka' }),
    report: () => report(five[0], post),
    hiding: () => allReport(five, post),
    restoring: () => decide(olive, post, 'visible'),
    block: () => joon.post('/blocks', { userId: mina.id }),
    'account deletion': () => mina.delete('/me'),
    removal: () => decide(olive, post, 'deleted'),
  }

  for (const [name, change] of Object.entries(changes)) {
    await change()
    for (const reader of [guest, joon, mina, guest]) {
      const uncached = await reader.get(`/posts?ids=${post.id}`)
      for (const list of ['/posts', '/search?q=오사카']) {
        const { items } = pageOf(Post).parse(await reader.get(list))
        expect(
          items.filter(({ isArticle }) => !isArticle),
          `${list} after ${name}`,
        ).toEqual(uncached.items.filter(({ status }) => status === 'visible' || list === '/posts'))
      }
    }
  }
})
