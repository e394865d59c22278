import fc from 'fast-check'
import { expect, test } from 'vitest'
import { filesToEvict, WORTH } from './eviction'

const someFiles = fc.array(
  fc.record({
    path: fc.uuid(),
    bytes: fc.integer({ min: 1, max: 100 }),
    modifiedAt: fc.nat(),
    worth: fc.constantFrom(...Object.values(WORTH)),
  }),
)
const someBudget = fc.record({ bytes: fc.nat(600), browsedFiles: fc.nat(5) })

const fits = (files, budget) =>
  files.reduce((total, { bytes }) => total + bytes, 0) <= budget.bytes &&
  files.filter(({ worth }) => worth === WORTH.browsed).length <= budget.browsedFiles

test('what stays fits the budget, and nothing goes needlessly', () => {
  fc.assert(
    fc.property(someFiles, someBudget, (files, budget) => {
      const evicted = filesToEvict(files, budget)
      const kept = files.filter((file) => !evicted.includes(file))
      expect(fits(kept, budget)).toBe(true)
      if (evicted.length) expect(fits([...kept, evicted.at(-1)], budget)).toBe(false)
    }),
  )
})

test('a bookmark goes only after everything else, and its text after its photos', () => {
  fc.assert(
    fc.property(someFiles, someBudget, (files, budget) => {
      const evicted = filesToEvict(files, budget)
      const dearestEvicted = Math.max(...evicted.map(({ worth }) => worth))
      for (const file of files) if (file.worth < dearestEvicted) expect(evicted).toContain(file)
    }),
  )
})
