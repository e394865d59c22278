import { beforeAll, describe, expect, test, vi } from 'vitest'
import { ERRORS } from '#contract/errors'
import { LANGUAGES } from '#contract/languages'

const bundles = vi.hoisted(() => {
  vi.stubGlobal('navigator', { language: 'ko-KR' })
  return []
})

vi.mock('./index', async (importOriginal) => {
  const original = await importOriginal()
  return {
    ...original,
    defineMessages(messages) {
      const t = original.defineMessages(messages)
      bundles.push({ ko: flatten(messages.ko), en: flatten(messages.en), t })
      return t
    },
  }
})

const { language } = await import('./index')
const { problemMessage } = await import('./problemMessage')

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
}

const blanks = (text: string) => [...new Set(text.match(/\{\w+\}/g))].sort()

describe('screen messages', () => {
  beforeAll(() =>
    Promise.all(Object.values(import.meta.glob('./messages/*.ts')).map((load) => load())),
  )

  test('Korean and English have the same keys and fill in the same values', () => {
    expect(bundles.length).toBeGreaterThan(0)
    const outline = (messages) =>
      Object.fromEntries(messages.map(([key, text]) => [key, blanks(text)]))
    for (const { ko, en } of bundles) expect(outline(en)).toEqual(outline(ko))
  })

  test.each(LANGUAGES)('every %s message compiles', (chosen) => {
    language.value = chosen
    for (const { t, [chosen]: messages } of bundles) {
      for (const [key] of messages) expect(t(key, { count: 2 }), key).not.toMatch(/^bundle\d/)
    }
  })
})

test.each(Object.entries(ERRORS))('%s is explained in both languages', (code, [, english]) => {
  const details = Object.fromEntries(blanks(english).map((blank) => [blank.slice(1, -1), blank]))

  language.value = 'en'
  expect(problemMessage({ code, details })).toBe(english)

  language.value = 'ko'
  const korean = problemMessage({ code, details })
  expect(korean).toMatch(/[가-힣]/)
  expect(blanks(korean)).toEqual(blanks(english))
})
