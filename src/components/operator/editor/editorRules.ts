import type { LengthRange } from '#contract/limits'
import { checkText, cleanText, type Problem } from '#contract/text'

/** The id in an editor's address when it makes a new item. */
export const NEW_ITEM = 'new'

export const textRule =
  (range: LengthRange, check = checkText) =>
  (typed: string) =>
    check(cleanText(typed), range)

export const countryRule = (code: string): Problem | undefined =>
  code ? undefined : { code: 'unknown_place' }
