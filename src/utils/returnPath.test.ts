import fc from 'fast-check'
import { expect, test } from 'vitest'
import { returnPath } from './returnPath'

test('sign-in returns to a screen of the app, query included', () => {
  expect(returnPath('/compose?board=free&title=a%20b')).toBe('/compose?board=free&title=a%20b')
})

test.for([undefined, '', 'https://elsewhere.example', '//elsewhere.example', '/sign-in?next=/my'])(
  '%j leads to Home instead',
  (next) => expect(returnPath(next)).toBe('/home'),
)

test('no mix of slashes and white space leads off the site', () => {
  const origin = 'https://travel.example'
  const pieces = fc.constantFrom('/', '\\', '\t', '\n', ' ', '.', ':', '@', 'elsewhere.example')
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (rest) => {
      expect(new URL(returnPath(`/${rest}`), origin).origin).toBe(origin)
    }),
  )
})
