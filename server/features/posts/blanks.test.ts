import { expect, test } from 'vitest'
import { PAGE_SIZE } from '#contract/limits'
import { PageQuery } from '#contract/schemas/common'
import { startCommunity } from '#server/testing/community'

test('an optional query value that is empty counts as left out, on every list', async () => {
  const { olive, post } = await startCommunity()
  const { paths } = await olive.get('/openapi.json')
  const lists = Object.entries(paths).filter(([, { get }]) =>
    get?.parameters?.some(({ name }) => name === 'cursor' || name === 'title'),
  )

  for (const [template, { get }] of lists) {
    const path = template.replace('/api', '').replace('{id}', post.id)
    // No ids is a question of its own, whose answer is no posts.
    const values = get.parameters.filter((value) => value.in === 'query' && value.name !== 'ids')
    const blanks = values.map(({ name }) => `${name}=`).join('&')
    expect(values.filter(({ required }) => required)).toEqual([])
    expect(await olive.get(`${path}?${blanks}`)).toEqual(await olive.get(path))
  }
  expect(lists.length).toBeGreaterThan(10)
})

test.each([null, ''])('an optional field that is %j counts as left out', async (blank) => {
  const { joon } = await startCommunity()
  const blanks = { countryCode: blank, cityId: blank, hashtags: blank, mediaIds: blank }
  const post = await joon.ask({ boardType: 'free', ...blanks })

  expect(post).toMatchObject({ countryCode: null, hashtags: [], media: [] })
  expect(await joon.comment(post, '네', { replyToId: blank })).toMatchObject({ replyToId: null })
  expect(await joon.post(`/posts/${post.id}/like`, { on: blank })).toMatchObject({ liked: true })
})

test('asking for too long a page gives the longest', () => {
  expect(PageQuery.parse({ limit: '1000' }).limit).toBe(PAGE_SIZE.max)
})
