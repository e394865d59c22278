import { expect, test } from 'vitest'
import { CATALOG } from '#content/articles/catalog'
import { openPage, wireBytes } from '#server/testing/pages'
import { startServer } from '#server/testing/server'

const PATHS = [
  'emergency',
  'terms',
  'privacy',
  'contact',
  'credits',
  'child-safety',
  'delete-account',
]

test('every standing page is there in both languages, within 20 KB', async () => {
  const server = await startServer()
  for (const path of PATHS) {
    for (const language of ['ko', 'en']) {
      const { status, text } = await openPage(server, `/${path}?lang=${language}`)
      expect(status, path).toBe(200)
      expect(text, path).toContain(`<html lang="${language}">`)
      expect(text, path).not.toMatch(/<script|\*\*/)
    }
    expect(await wireBytes(server, `/${path}`, 'gzip')).toBeLessThanOrEqual(20_000)
  }
})

test('the emergency page dials the configured centre and each country’s numbers', async () => {
  const server = await startServer({ CONSULAR_NUMBER: '+82-2-555-0100' })
  const { text } = await openPage(server, '/emergency')
  const vietnam = /id="VN">.*?<\/section>/s.exec(text)?.[0]

  expect(text).toContain('href="tel:+8225550100"')
  expect(text).toContain('Apply for an emergency passport')
  expect(vietnam?.match(/(?<=tel:)\d+/g)).toEqual(['113', '115', '114', '112'])
  expect(vietnam).toContain(`/p/${CATALOG.vietnamHospitals.id}`)
})

test('the emergency numbers are still served when the articles cannot be read', async () => {
  const server = await startServer()
  await server.db.schema.dropTable('articles').execute()

  expect(await openPage(server, '/emergency')).toMatchObject({
    status: 200,
    text: expect.stringContaining('href="tel:110"'),
  })
})

test('the contact and deletion pages lead to the operators and into the web app', async () => {
  const server = await startServer({ CONTACT_EMAIL: 'help@travel.example' })

  expect((await openPage(server, '/contact')).text).toContain('href="mailto:help@travel.example"')
  expect((await openPage(server, '/delete-account')).text).toContain('href="/my/delete"')
})
