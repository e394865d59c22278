import { onMounted, shallowReadonly, shallowRef } from 'vue'
import { comparisonKey } from '#contract/text'
import { personalStorage } from '../personalStorage'

const KEY = 'recentSearches'
const MAX_KEPT = 10

async function load(): Promise<string[]> {
  const saved = await personalStorage.get<unknown>(KEY)
  return Array.isArray(saved) ? saved.filter((query) => typeof query === 'string') : []
}

const without = (query: string, all: string[]) =>
  all.filter((other) => comparisonKey(other) !== comparisonKey(query))

/** The latest first. They stay on the device, and leave it with the account. */
export function useRecentSearches() {
  const queries = shallowRef<string[]>()

  async function change(edit: (all: string[]) => string[]) {
    queries.value = edit(queries.value ?? (await load()))
    await personalStorage.set(KEY, queries.value)
  }

  onMounted(async () => {
    const saved = await load()
    queries.value ??= saved
  })

  return {
    queries: shallowReadonly(queries),
    remember: (query: string) =>
      change((all) => [query, ...without(query, all)].slice(0, MAX_KEPT)),
    forget: (query: string) => change((all) => without(query, all)),
    forgetAll: () => change(() => []),
  }
}
