import { describe, expect, it } from 'vitest'
import { benefitState, checkDealLink, checkValidity } from './benefits'

const january = { validFrom: '2027-01-01', validTo: '2027-01-31', active: true }

describe('a deal’s dates', () => {
  it.each([
    ['2026-12-31T14:59:59Z', 'upcoming'],
    ['2026-12-31T15:00:00Z', 'running'],
    ['2027-01-31T14:59:59Z', 'running'],
    ['2027-01-31T15:00:00Z', 'ended'],
  ])('are whole days in Seoul: at %s it is %s', (instant, state) => {
    expect(benefitState(january, new Date(instant))).toBe(state)
  })

  it('do not matter once the operator switches it off', () => {
    expect(benefitState({ ...january, active: false }, new Date('2027-01-15'))).toBe('ended')
  })

  it('may be one day, but not reversed', () => {
    expect(checkValidity({ validFrom: '2027-01-31', validTo: '2027-01-31' })).toBeUndefined()
    expect(checkValidity({ validFrom: '2027-02-01', validTo: '2027-01-31' })).toEqual({
      code: 'dates_reversed',
    })
  })
})

describe('a deal’s link', () => {
  it.each(['https://hotel.example', 'HTTPS://hotel.example/세부?a=1#b'])('may be %s', (link) => {
    expect(checkDealLink(link)).toBeUndefined()
  })

  it.each([
    'http://hotel.example',
    'hotel.example',
    'javascript:alert(1)',
    'https://',
    'https://[',
    'https://hotel.example and more',
    'https://hotel.example@other.example',
  ])('may not be %s', (link) => {
    expect(checkDealLink(link)).toEqual({ code: 'not_https' })
  })
})
