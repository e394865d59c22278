import { expect, test } from 'vitest'
import { startServer } from '#server/testing/server'
import { loadShippedCities, renameCity } from './service'

test('featured countries come first, and each country has its cities', async () => {
  const { guest } = await startServer()
  const { items } = await guest.get('/countries')

  expect(items.length).toBeGreaterThan(200)
  expect(items[0]).toMatchObject({ code: 'JP', nameKo: '일본', nameEn: 'Japan' })
  expect(items.find(({ code }) => code === 'NA').nameEn).toBe('Namibia')
  expect(await guest.city('PH', 'Cebu')).toMatchObject({ nameKo: '세부' })
})

test('a city that an operator renamed stays renamed, and single, after a restart', async () => {
  const { guest, platform } = await startServer()
  const before = await guest.get('/countries/JP/cities')
  const { id } = await guest.city('JP', 'Osaka')
  await platform.write((trx) => renameCity(trx, id, { nameKo: '오사카시', nameEn: 'Osaka City' }))
  await loadShippedCities(platform)

  expect((await guest.get('/countries/JP/cities')).items).toHaveLength(before.items.length)
  expect(await guest.city('JP', 'Osaka')).toBeUndefined()
})
