import { expect, test } from 'vitest'
import { startWithTitles } from '#server/testing/search'
import { startServer } from '#server/testing/server'

test('Mina sees the three questions that share most words with her title, solved ones first', async () => {
  const { similar, posts, mina, member } = await startWithTitles([
    '간사이공항 막차 시간',
    '오사카 간사이공항에서 난바 막차',
    '난바 막차 놓치면',
    '오사카 맛집',
    '다낭 호텔 추천 부탁드려요',
  ])
  const answer = await (await member('Joon')).comment(posts[0])
  await mina.put(`/posts/${posts[0].id}/acceptedComment`, { commentId: answer.id })

  expect(await similar('간사이공항에서 난바까지 막차 있나요?')).toEqual([
    '간사이공항 막차 시간',
    '오사카 간사이공항에서 난바 막차',
    '난바 막차 놓치면',
  ])
})

test('one shared word is enough, in either language, unless any question could hold it', async () => {
  const { similar } = await startWithTitles([
    '오사카 맛집 추천 부탁드려요',
    'What is the best SIM?',
  ])

  expect(await similar('Where to stay in Osaka')).toEqual(['오사카 맛집 추천 부탁드려요'])
  expect(await similar('호텔 추천 부탁드려요')).toEqual([])
  expect(await similar('What is the best hotel?')).toEqual([])
})

test('a question on the same subject comes before newer ones on the same city', async () => {
  const { similar } = await startWithTitles([
    '환전 수수료',
    '오사카 맛집',
    '오사카 날씨',
    '오사카 숙소',
  ])

  expect(await similar('오사카 환전')).toEqual(['환전 수수료', '오사카 숙소', '오사카 날씨'])
})

test('once she has chosen a country or named a place, questions about others are left out', async () => {
  const { similar } = await startWithTitles([
    { title: '동 환전', countryCode: 'VN' },
    { title: '엔 환전', countryCode: 'JP' },
  ])

  expect(await similar('환전 수수료', { country: 'VN' })).toEqual(['동 환전'])
  expect(await similar('다낭에서 환전')).toEqual(['동 환전'])
  expect(await similar('환전 수수료')).toEqual(['엔 환전', '동 환전'])
})

test('an article is not a question', async () => {
  const { guest } = await startServer()

  expect(await guest.all('/search?q=지진')).not.toEqual([])
  expect(await guest.all('/search/similar?title=지진')).toEqual([])
})
