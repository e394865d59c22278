import fc from 'fast-check'
import { expect, test } from 'vitest'
import { checkHashtags, cleanHashtags, parseHashtags } from './hashtags'
import { TEXT_LIMITS } from './limits'
import { checkText, cleanLine, cleanText, comparisonKey, countChars, truncateChars } from './text'

const FAMILY = '👨‍👩‍👧'
const anyText = fc.string({ unit: 'binary' })
const character = fc.constantFrom('가', 'a', 'é', 'ㅋ', FAMILY, '👍🏽', '字', '다'.normalize('NFD'))

test('79 syllables and a family emoji make a title, and one more does not', () => {
  const title = '가'.repeat(79) + FAMILY
  expect(checkText(title, TEXT_LIMITS.title)).toBeUndefined()
  expect(checkText(`${title}가`, TEXT_LIMITS.title)).toEqual({
    code: 'too_long',
    details: { max: 80 },
  })
})

test('decomposed Korean is stored composed, and ㅋㅋ is left alone', () => {
  expect(cleanText(' \u1103\u1161\u1102\u1161\u11BC ㅋㅋ\r\n')).toBe('다낭 ㅋㅋ')
})

test.each([
  ['', 'required'],
  ['\u200B\u3164', 'required'],
  [FAMILY, 'too_short'],
  ['가\0나', 'invalid_characters'],
  ['가\uD800나', 'invalid_characters'],
  [`ab${'\u0301'.repeat(1000)}`, 'too_long'],
])('the title %j is refused as %s', (title, code) => {
  expect(checkText(title, TEXT_LIMITS.title)?.code).toBe(code)
})

test('names that only look different compare as the same', () => {
  expect(new Set(['Mina', 'ＭＩＮＡ', 'mi\u200Bna', ' mina '].map(comparisonKey)).size).toBe(1)
})

test('tags merge whatever their hash sign and case, before they are counted', () => {
  expect(parseHashtags('#세부 ＃세부 #Cebu #cebu #3박4일')).toEqual(['세부', 'cebu', '3박4일'])
  expect(checkHashtags(cleanHashtags(['a', 'A', 'b', 'c', 'd', '#e']))).toBeUndefined()
  expect(checkHashtags(cleanHashtags([...'abcdef']))?.code).toBe('too_many_hashtags')
})

test('cleaning twice changes nothing, and the normal form typed makes no difference', () => {
  for (const clean of [cleanText, cleanLine, (raw) => cleanHashtags([raw]).join()]) {
    fc.assert(
      fc.property(anyText, (raw) => {
        expect(clean(clean(raw))).toBe(clean(raw))
        expect(clean(raw.normalize('NFD'))).toBe(clean(raw))
      }),
    )
  }
})

test('text is counted, limited and cut by the characters that people see', () => {
  fc.assert(
    fc.property(
      fc.array(character, { minLength: 1, maxLength: 40 }),
      fc.integer({ min: 1, max: 40 }),
      (chars, max) => {
        const text = chars.join('')
        expect(countChars(text)).toBe(chars.length)
        expect(checkText(text, { min: 1, max })?.code).toBe(
          chars.length > max ? 'too_long' : undefined,
        )
        expect(truncateChars(text, max)).toBe(chars.slice(0, max).join(''))
      },
    ),
  )
})
