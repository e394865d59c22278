import { keepPreviousData, useQuery } from '@tanstack/vue-query'
import { computed } from 'vue'
import { TEXT_LIMITS } from '#contract/limits'
import type { Page } from '#contract/schemas/common'
import type { Post } from '#contract/schemas/posts'
import type { SimilarQuery } from '#contract/schemas/search'
import { checkText } from '#contract/text'
import { api } from '../client'
import { postListKey } from '../postCache'

/** Only a hint, so a failure gives none. */
export function useSimilarQuestions(query: () => SimilarQuery) {
  const enabled = () => !checkText(query().title, TEXT_LIMITS.title)
  const { data } = useQuery({
    queryKey: postListKey('similar', query),
    queryFn: ({ signal }) => api.get<Page<Post>>('/search/similar', query(), { signal }),
    enabled,
    placeholderData: keepPreviousData,
  })
  return computed(() => (enabled() ? (data.value?.items ?? []) : []))
}
