import fc from 'fast-check'
import { expect, test } from 'vitest'
import { splitAtLinks } from './links'

const linksIn = (text: string) =>
  splitAtLinks(text).flatMap((part) => (part.isLink ? part.text : []))

test.each([
  ['See https://example.com/a?b=1&c=2#d.', ['https://example.com/a?b=1&c=2#d']],
  ['https://example.com/jr에서 예약했어요', ['https://example.com/jr']],
  ['여기(https://example.com)에서요', ['https://example.com']],
  ['https://example.com/w/오사카 참고하세요', ['https://example.com/w/오사카']],
  ['(https://example.com/Cebu_(city))', ['https://example.com/Cebu_(city)']],
  ['HTTP://EXAMPLE.COM~~^^\nhttps://example.org😀', ['HTTP://EXAMPLE.COM', 'https://example.org']],
  ['<a href="https://example.com">', ['https://example.com']],
  ['https://example.com/\u202Egpj.exe', ['https://example.com/']],
  ['javascript:alert(1) ftp://example.com https:// https://.', []],
])('the links in %j are %j', (text, links) => {
  expect(linksIn(text)).toEqual(links)
})

test('no text is lost, and only web addresses become links', () => {
  const piece = fc.oneof(fc.constantFrom('https://', 'http://a', ')', '(', '.', '가'), fc.string())
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('')
      const parts = splitAtLinks(text)
      expect(parts.map((part) => part.text).join('')).toBe(text)
      for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\/\S+$/i)
    }),
  )
})
