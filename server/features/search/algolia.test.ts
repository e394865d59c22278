import { expect, onTestFinished, test } from 'vitest'
import { createJobRunner, prepareFeatures } from '#server/features'
import { HOUR } from '#server/platform/clock'
import { loadConfig } from '#server/platform/config/config'
import { allReport, decide, FIVE_REPORTERS } from '#server/testing/moderation'
import { startWithTitles } from '#server/testing/search'
import { startServer } from '#server/testing/server'
import { startAlgoliaStandIn } from '#server/testing/standIns/algolia'
import { algoliaJobs, rebuildAlgoliaIndex } from './algoliaSync'

async function startWithAlgolia(titles = []) {
  const algolia = await startAlgoliaStandIn()
  onTestFinished(algolia.close)
  const server = await startWithTitles(titles, algolia.env)
  async function indexedTitles() {
    await server.runJobs()
    return (await algolia.published()).map(({ title }) => title).sort()
  }
  return { ...server, algolia, indexedTitles }
}

test('the server sets the index up, and sends a new post as the specified record', async () => {
  const { algolia, mina, runJobs, clock } = await startWithAlgolia()
  clock.set('2025-01-01T00:00:00Z')
  const title = 'Mactan airport to Cebu City at night?'
  const { id } = await mina.ask({ title, countryCode: 'PH', hashtags: ['#Cebu', 'airport'] })
  await runJobs()

  expect(await algolia.published()).toEqual([
    {
      objectID: id,
      title,
      hashtags: ['cebu', 'airport'],
      countryCode: 'PH',
      status: 'visible',
      createdAt: 1735689600,
    },
  ])
  expect(algolia.settings).toMatchObject({
    searchableAttributes: ['title', 'hashtags'],
    attributesForFaceting: [
      'filterOnly(status)',
      'filterOnly(hashtags)',
      'filterOnly(countryCode)',
    ],
    indexLanguages: ['ko'],
    queryLanguages: ['ko', 'en'],
  })
})

test('the first start with Algolia sends it what was written before, articles in both languages', async () => {
  const algolia = await startAlgoliaStandIn()
  onTestFinished(algolia.close)
  const { platform, member, guest } = await startServer()
  const mina = await member('Mina')
  const question = await mina.ask()
  await mina.ask({ boardType: 'inquiry' })
  const articles = await guest.all('/articles')

  platform.config.algolia = loadConfig(algolia.env).algolia
  await prepareFeatures(platform)
  await (await createJobRunner(platform)).drain()

  expect(await algolia.published()).toHaveLength(articles.length + 1)
  expect(algolia.records.get(question.id).title).toBe(question.title)
  expect(algolia.records.get(articles[0].id).title).toContain(articles[0].article.titleEn)
})

test('the index follows an edit, a hide, a restore and a deletion', async () => {
  const { posts, mina, members, operator, indexedTitles } = await startWithAlgolia(['세부 호핑'])
  const [post] = posts
  expect(await indexedTitles()).toEqual(['세부 호핑'])

  await mina.patch(`/posts/${post.id}`, { title: '보홀 호핑' })
  expect(await indexedTitles()).toEqual(['보홀 호핑'])

  await allReport(await members(...FIVE_REPORTERS), post)
  expect(await indexedTitles()).toEqual([])

  await decide(await operator(), post, 'visible')
  expect(await indexedTitles()).toEqual(['보홀 호핑'])

  await mina.delete(`/posts/${post.id}`)
  expect(await indexedTitles()).toEqual([])
})

test('보라펭귄 in an inquiry, a hidden post and a deleted comment is not in the raw index', async () => {
  const { algolia, platform, posts, mina, members, indexedTitles } = await startWithAlgolia([
    '세부 호핑',
    { title: '보라펭귄 목격담', hashtags: ['보라펭귄'] },
    { title: '보라펭귄 문의', boardType: 'inquiry' },
  ])
  const comment = await mina.comment(posts[0], '보라펭귄')
  expect(await indexedTitles()).toEqual(['보라펭귄 목격담', '세부 호핑'])
  await mina.delete(`/comments/${comment.id}`)
  await allReport(await members(...FIVE_REPORTERS), posts[1])

  expect(await indexedTitles()).toEqual(['세부 호핑'])
  await rebuildAlgoliaIndex(platform)
  expect(JSON.stringify(await algolia.published())).not.toContain('보라펭귄')
})

test('Mina can post while Algolia is down, and the index catches up afterwards', async () => {
  const { algolia, mina, posts, clock, indexedTitles } = await startWithAlgolia(['지울 글'])
  expect(await indexedTitles()).toEqual(['지울 글'])

  algolia.health = 'down'
  await mina.ask({ title: '새 글' })
  await mina.delete(`/posts/${posts[0].id}`)
  expect(await indexedTitles()).toEqual(['지울 글'])

  algolia.health = 'up'
  clock.advance(HOUR)
  expect(await indexedTitles()).toEqual(['새 글'])
})

test('a slow write that lands after the post’s deletion does not bring it back', async () => {
  const { algolia, platform, mina, runJobs, indexedTitles } = await startWithAlgolia()
  await runJobs()
  const { id } = await mina.ask()
  const [sendPost] = algoliaJobs(platform)
  algolia.beforeNextBatch = async () => {
    await mina.delete(`/posts/${id}`)
    await runJobs()
  }

  await sendPost.run({ id })

  expect(await indexedTitles()).toEqual([])
})

test('a rebuild restores lost records and removes those of no public post', async () => {
  const { algolia, platform, posts, indexedTitles } = await startWithAlgolia([
    '하나',
    '둘째',
    '셋째',
  ])
  await indexedTitles()
  algolia.records.delete(posts[0].id)
  algolia.records.set(posts[1].id, { objectID: posts[1].id, title: '옛 제목' })
  for (const objectID of ['0', 'z']) algolia.records.set(objectID, { objectID, title: '남은 것' })

  await rebuildAlgoliaIndex(platform)

  expect(await indexedTitles()).toEqual(['둘째', '셋째', '하나'])
})

test('the app is given the search-only key, and never the admin key', async () => {
  const { algolia, guest } = await startWithAlgolia()
  const config = await guest.get('/config')

  expect(config.algolia).toMatchObject({
    searchKey: algolia.env.ALGOLIA_SEARCH_KEY,
    indexName: 'posts',
  })
  expect(JSON.stringify(config)).not.toContain(algolia.env.ALGOLIA_ADMIN_KEY)
})

test('half of the settings, or the admin key in both places, stops the start', () => {
  expect(() => loadConfig({ ALGOLIA_APP_ID: 'APP' })).toThrow(/ALGOLIA_ADMIN_KEY: is needed/)
  expect(() =>
    loadConfig({ ALGOLIA_APP_ID: 'APP', ALGOLIA_ADMIN_KEY: 'same', ALGOLIA_SEARCH_KEY: 'same' }),
  ).toThrow(/ALGOLIA_SEARCH_KEY: .*search-only key/)
})
