import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/vue-query'
import { computed, reactive, toValue, type MaybeRefOrGetter } from 'vue'
import type { Page } from '#contract/schemas/common'
import { isOnline } from '@/utils/device/network'
import { editCached } from './queryClient'

export interface PagedItems<Item> {
  readonly items: Item[]
  readonly error: unknown
  readonly isLoading: boolean
  readonly isFetching: boolean
  readonly hasMore: boolean
  readonly failedToLoadMore: boolean
  loadMore(): Promise<unknown>
  /** Starts again from the first page. */
  refresh(): Promise<unknown>
  refreshIfStale(): Promise<unknown>
}

interface PagedQuery<Item> {
  key: MaybeRefOrGetter<QueryKey>
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>
  enabled?: MaybeRefOrGetter<boolean>
  offline?: boolean
}

/** An item whose rank changed between two requests can come on two pages; it keeps its first place. */
export function uniqueItems<Item extends { id: string }>(pages: readonly Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()]
}

export function firstPages<Data>({ pages, pageParams }: InfiniteData<Data>, count: number) {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) }
}

/** Reloading moves rows, so it happens unasked only before the reader has paged on. */
const isOnFirstPage = (data?: InfiniteData<unknown>) => (data?.pages.length ?? 0) <= 1

export function usePagedQuery<Item extends { id: string }>(
  options: PagedQuery<Item>,
): PagedItems<Item> {
  const queryKey = computed(() => toValue(options.key))
  const isEnabled = computed(() => toValue(options.enabled) ?? true)
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => options.fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    meta: { offline: options.offline },
    refetchOnWindowFocus: ({ state }) => isOnFirstPage(state.data),
    shallow: true,
  })

  async function refresh() {
    if (!isEnabled.value) return
    // Reloading every page in turn would be slow, but offline they are all that there is.
    if (isOnline.value)
      editCached<InfiniteData<unknown>>(queryKey.value, (data) => firstPages(data, 1))
    await query.refetch()
  }

  async function refreshIfStale() {
    const isDue = isEnabled.value && query.isStale.value && isOnFirstPage(query.data.value)
    if (isDue) await query.refetch({ cancelRefetch: false })
  }

  return reactive({
    items: computed(() => uniqueItems(query.data.value?.pages ?? [])),
    error: query.error,
    isLoading: query.isPending,
    isFetching: query.isFetching,
    hasMore: query.hasNextPage,
    failedToLoadMore: query.isFetchNextPageError,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
    refresh,
    refreshIfStale,
  })
}
