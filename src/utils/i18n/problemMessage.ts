import { ERRORS, type ErrorCode } from '#contract/errors'
import type { Problem } from '#contract/text'
import { language } from '.'

type KoreanErrors = Partial<Record<ErrorCode, string>>

const areas = import.meta.glob<KoreanErrors>('./errors/*.ts', { eager: true, import: 'default' })
const korean = Object.values(areas).reduce((all, area) => ({ ...all, ...area }))

/** The English text is the contract's own; `errors/` holds the Korean for each of its areas. */
export function problemMessage(problem: Problem): string
export function problemMessage(problem: Problem | undefined): string | undefined
export function problemMessage(problem: Problem | undefined) {
  if (!problem) return undefined
  const { code, details = {} } = problem
  const template = (language.value === 'ko' && korean[code]) || ERRORS[code][1]
  return template.replace(/\{(\w+)\}/g, (_, name: string) => details[name]?.toLocaleString() ?? '')
}
