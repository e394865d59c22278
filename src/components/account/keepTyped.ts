import { watch } from 'vue'
import { onWipe } from '@/api/session'

/** Never a password or a consent. */
const KEPT_FIELDS = ['email', 'nickname', 'birthYear'] as const

type Typed = Partial<Record<(typeof KEPT_FIELDS)[number], string>>

let typed: Typed = {}

/** What was typed on one of the sign-in screens is still there on the next, and on coming back. */
export function keepTyped(values: Typed): void {
  for (const field of KEPT_FIELDS.filter((each) => each in values)) {
    values[field] = typed[field] ?? ''
    watch(
      () => values[field],
      (text) => (typed[field] = text),
    )
  }
}

export function forgetTyped(): void {
  typed = {}
}

onWipe(forgetTyped)
