import { computed, reactive, ref, shallowRef, watch } from 'vue'
import type { Problem } from '#contract/text'
import { ApiError, errorMessage } from '@/api/errors'
import { problemMessage } from '@/utils/i18n/problemMessage'

export type Rules<Values> = {
  [Field in keyof Values]?: (value: Values[Field]) => Problem | undefined
}

export interface Submission {
  isBusy: boolean
  /** A failure that belongs to no field. */
  failure: string | undefined
  submit: () => Promise<void>
}

/** Shows each problem at its field, from the first attempt on. Fields carry the API's names. */
export function useForm<Values extends object>(
  initial: Values,
  rules: Rules<Values>,
  send: (values: Values) => Promise<void>,
) {
  const values = reactive(initial) as Values
  const fields = Object.keys(initial) as (keyof Values & string)[]
  const wasTried = ref(false)
  const isBusy = ref(false)
  const thrown = shallowRef<unknown>()

  const refusedField = computed(() =>
    fields.find((field) => thrown.value instanceof ApiError && thrown.value.field === field),
  )
  const failure = computed(() =>
    thrown.value && !refusedField.value ? errorMessage(thrown.value) : undefined,
  )

  for (const field of fields) {
    watch(
      () => values[field],
      () => {
        if (refusedField.value === field) thrown.value = undefined
      },
    )
  }

  const problemAt = (field: keyof Values) => rules[field]?.(values[field])

  function errorAt(field: keyof Values): string | undefined {
    if (refusedField.value === field) return errorMessage(thrown.value)
    return wasTried.value ? problemMessage(problemAt(field)) : undefined
  }

  async function submit() {
    if (isBusy.value) return
    wasTried.value = true
    thrown.value = undefined
    if (fields.some(problemAt)) return
    isBusy.value = true
    try {
      await send(values)
    } catch (error) {
      thrown.value = error
    } finally {
      isBusy.value = false
    }
  }

  return reactive({ isBusy, failure, submit, errorAt, values: computed(() => values) })
}
