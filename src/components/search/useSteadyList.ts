import { computed, reactive, toRefs } from 'vue'
import type { PagedItems } from '@/api/usePagedQuery'

/** Keeps the last rows on screen while those for the next keystroke load, instead of a skeleton. */
export function useSteadyList<Item>(list: PagedItems<Item>): PagedItems<Item> {
  const items = computed<Item[]>((previous = []) => (list.isLoading ? previous : list.items))
  return reactive({ ...toRefs(list), items })
}
