import fc from 'fast-check'
import { expect, test } from 'vitest'
import cities from '#content/places/cities.json' with { type: 'json' }
import countries from '#content/places/countries.json' with { type: 'json' }
import { placeFinder } from './placeSearch'

const places = [...countries, ...cities]
const find = placeFinder(places)

test.each([
  ['ㅇㅂ', '일본'],
  ['일보', '일본'],
  ['터키', '튀르키예'],
  ['japan', '일본'],
  [' ＪＡＰＡＮ ', '일본'],
  ['turkiye', '튀르키예'],
  ['세부', '세부'],
  ['냐짱', '나트랑'],
  ['Đà Nẵng', '다낭'],
  ['다낭'.normalize('NFD'), '다낭'],
  ['newzealand', '뉴질랜드'],
])('typing %s finds %s first', (typed, name) => {
  expect(find(typed)[0]?.nameKo).toContain(name)
})

test('two consonants that the keyboard joins into one still count as two initials', () => {
  expect(find('ㅄ').map(({ nameKo }) => nameKo)).toContain('부산')
})

test('spaces and punctuation alone find nothing', () => {
  expect(find(' %_. ')).toEqual([])
})

test('any start of a name or alias finds its place', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...places),
      fc.nat(),
      fc.integer({ min: 2, max: 12 }),
      (place, pick, length) => {
        const names = [place.nameKo, place.nameEn, ...place.aliases]
        expect(find(names[pick % names.length].slice(0, length))).toContain(place)
      },
    ),
  )
})
