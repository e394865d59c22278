import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { HOUR } from '#server/platform/clock'
import { insertTitles, startWithTitles } from '#server/testing/search'
import { usesPostgres } from '#server/testing/server'
import { compactSearchIndex, rebuildSearchIndex } from './indexing'

test('a rebuild adds posts that were loaded in bulk, and corrects stale entries', async () => {
  const server = await startWithTitles([
    '옛날 제목',
    '몰래 숨긴 글',
    { title: '제목 문의', boardType: 'inquiry' },
  ])
  const { db, posts, platform, search } = server
  await db.updateTable('posts').set({ title: '새 제목' }).where('id', '=', posts[0].id).execute()
  await db.updateTable('posts').set({ status: 'hidden' }).where('id', '=', posts[1].id).execute()
  await insertTitles(server, ['불러온 제목'])

  expect(await rebuildSearchIndex(platform)).toBe(2)

  expect(await search('제목')).toEqual(['불러온 제목', '새 제목'])
  expect(await search('옛날')).toEqual([])
  expect(await search('몰래', {}, server.mina)).toEqual([])
})

test('posts written and edited during a rebuild end up indexed as they are', async () => {
  const server = await startWithTitles(['처음 제목'])
  const { mina, posts, platform, search } = server
  await insertTitles(server, Array(2500).fill('채우는 글'))

  await Promise.all([
    rebuildSearchIndex(platform),
    mina.patch(`/posts/${posts[0].id}`, { title: '고친 제목' }),
    mina.ask({ title: '새로운 제목' }),
  ])

  expect(await search('제목')).toEqual(['새로운 제목', '고친 제목'])
  expect(await search('처음')).toEqual([])
})

test.skipIf(usesPostgres)(
  'the index is compacted every hour, and drops what was deleted',
  async () => {
    const { db, mina, posts, clock, runJobs, search } = await startWithTitles([
      '남는 글',
      '비밀 글',
    ])
    await runJobs()
    await mina.ask({ title: '새 글' })
    await mina.delete(`/posts/${posts[1].id}`)
    const inspect = async () => {
      const pieces = await db.selectFrom('searchIndex_idx').select('segid').distinct().execute()
      const pages = await db.selectFrom('searchIndex_data').select('block').execute()
      return { pieces: pieces.length, holdsSecret: pages.some(({ block }) => block.includes('밀')) }
    }
    expect(await inspect()).toEqual({ pieces: 2, holdsSecret: true })

    clock.advance(HOUR)
    await runJobs()

    expect(await inspect()).toEqual({ pieces: 1, holdsSecret: false })
    expect(await search('글')).toEqual(['새 글', '남는 글'])
  },
)

test('posts written, edited and deleted during compaction are found as they are', async () => {
  const server = await startWithTitles(['처음 제목', '지울 제목'])
  const { mina, posts, platform, search } = server
  await insertTitles(
    server,
    Array.from({ length: 4000 }, () => randomUUID()),
  )
  await rebuildSearchIndex(platform)
  await mina.ask({ title: '앞선 제목' })
  const changes = [
    () => mina.patch(`/posts/${posts[0].id}`, { title: '고친 제목' }),
    () => mina.delete(`/posts/${posts[1].id}`),
    () => mina.ask({ title: '새로운 제목' }),
  ]

  await compactSearchIndex((step) => platform.write(step).finally(() => changes.shift()?.()))
  for (const change of changes) await change()

  expect(await search('제목')).toEqual(['새로운 제목', '앞선 제목', '고친 제목'])
  expect(await search('처음')).toEqual([])
})

test('a purged post takes its entry with it', async () => {
  const { db, posts } = await startWithTitles(['남는 글', '사라질 글'])

  await db.deleteFrom('posts').where('id', '=', posts[1].id).execute()

  expect(await db.selectFrom('searchIndex').select('tokens').execute()).toHaveLength(1)
})
