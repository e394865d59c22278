import { computed, ref, shallowRef, watch, type Ref } from 'vue'
import type { Problem } from '#contract/text'
import { ApiError, errorMessage } from '@/api/errors'
import { problemMessage } from '@/utils/i18n/problemMessage'
import { checkDraft, fieldOf, toNewPost, type DraftField, type PostDraft } from './postDraft'

/** These only mean "not yet" until the writer tries to post. */
const UNFINISHED: Problem['code'][] = ['required', 'too_short', 'unknown_place']

/** The message at each field of the composer, from its own checks or from the server's refusal. */
export function useDraftErrors(draft: Ref<PostDraft>) {
  const hasTried = ref(false)
  const refusal = shallowRef<ApiError>()
  const problems = computed(() => checkDraft(draft.value))

  watch(
    () => JSON.stringify(toNewPost(draft.value)),
    () => (refusal.value = undefined),
  )

  function errorAt(field: DraftField): string | undefined {
    const problem = problems.value[field]
    if (problem && (hasTried.value || !UNFINISHED.includes(problem.code))) {
      return problemMessage(problem)
    }
    return fieldOf(refusal.value?.field) === field ? errorMessage(refusal.value) : undefined
  }

  function validate(): boolean {
    hasTried.value = true
    refusal.value = undefined
    return !Object.values(problems.value).some(Boolean)
  }

  /** False for a failure that belongs to no field. */
  function showAtField(error: unknown): boolean {
    refusal.value = error instanceof ApiError && fieldOf(error.field) ? error : undefined
    return refusal.value !== undefined
  }

  return { errorAt, validate, showAtField, reset: () => (hasTried.value = false) }
}
