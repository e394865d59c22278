import { ERRORS, type ErrorCode } from '#contract/errors'
import type { ErrorBody } from '#contract/schemas/common'
import type { Problem } from '#contract/text'

interface RefusalOptions {
  field?: string
  details?: Problem['details']
  retryAfterSeconds?: number
}

/** An answer that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
  readonly status: number

  constructor(
    readonly code: ErrorCode,
    readonly options: RefusalOptions = {},
  ) {
    const [status, template] = ERRORS[code]
    super(template.replace(/\{(\w+)\}/g, (_, name: string) => String(options.details?.[name])))
    this.status = status
  }

  get body(): ErrorBody {
    const { field, details } = this.options
    return { error: { code: this.code, message: this.message, field, details } }
  }
}

/** Refuses with what one of the contract's rules found, if anything. */
export function refuse(problem: Problem | undefined, field?: string): void {
  if (problem) throw new Refusal(problem.code, { field, details: problem.details })
}

export function found<Value>(value: Value | undefined | null): Value {
  if (value === undefined || value === null) throw new Refusal('not_found')
  return value
}

/** Stops a command with a message for the operator and no stack trace. */
export class CommandError extends Error {}
