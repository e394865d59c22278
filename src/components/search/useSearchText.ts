import { useTimeoutFn } from '@vueuse/core'
import { readonly, ref, watch } from 'vue'
import { onBeforeRouteLeave, useRouter } from 'vue-router'
import { cleanLine } from '#contract/text'
import { routeTo } from '@/utils/routes'

const PAUSE_MS = 200

/**
 * `text` is what the field holds, and `query` follows it at each pause in typing. The address
 * holds the query too, so that Back and a reload return to it.
 */
export function useSearchText() {
  const router = useRouter()

  function queryInAddress() {
    const { name, query } = router.currentRoute.value
    return name === 'search' ? cleanLine([query.q].flat()[0] ?? '') : undefined
  }

  const query = ref(queryInAddress() ?? '')
  const text = ref(query.value)
  const pause = useTimeoutFn(searchNow, PAUSE_MS, { immediate: false })

  function searchNow() {
    pause.stop()
    query.value = cleanLine(text.value)
    const shown = queryInAddress()
    if (shown === undefined || shown === query.value) return
    void router.replace(routeTo('search', {}, { q: query.value || undefined }))
  }

  watch(text, () => pause.start())
  // Changing the address would cancel the move to the row that was tapped.
  onBeforeRouteLeave(() => pause.stop())
  // Ionic reuses this screen when a hashtag is tapped in a post that was opened from it.
  watch(queryInAddress, (asked) => {
    if (asked !== undefined && asked !== query.value) text.value = query.value = asked
  })

  return { text, query: readonly(query), searchNow }
}
