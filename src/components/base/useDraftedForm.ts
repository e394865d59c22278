import { watch } from 'vue'
import { useDraft } from '@/api/drafts'
import { newIdempotencyKey } from '@/api/idempotency'
import { useForm, type Rules } from './useForm'

/** A form whose changes stay on the device, however its screen is left, until `finish`. */
export function useDraftedForm<Values extends object>(
  name: string,
  original: Values,
  rules: Rules<Values>,
  send: (values: Values, idempotencyKey: string) => Promise<void>,
) {
  const { draft, isResumed, startOver, finish } = useDraft(name, {
    start: () => ({ values: { ...original }, key: newIdempotencyKey() }),
    isUntouched: ({ values }) => JSON.stringify(values) === JSON.stringify(original),
  })
  const form = useForm({ ...original }, rules, (values) => send(values, draft.value.key))

  // A resumed or discarded draft fills the form, and from then on follows it.
  watch(draft, (next) => (next.values = Object.assign(form.values, next.values)), {
    immediate: true,
  })

  return { form, isResumed, startOver, finish }
}
