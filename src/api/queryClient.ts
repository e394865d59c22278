import { onlineManager, QueryClient, type QueryKey } from '@tanstack/vue-query'
import { watch } from 'vue'
import { isOnline } from '@/utils/device/network'
import { onWipe, viewerId } from './session'

const MINUTE_MS = 60_000

declare module '@tanstack/vue-query' {
  interface Register {
    /** `offline` keeps the answer on the device, and shows it until a fresh one arrives. */
    queryMeta: { offline?: boolean }
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: MINUTE_MS / 2,
      gcTime: 30 * MINUTE_MS,
    },
    // By default a write made offline is held and replayed later. Ours must fail at once.
    mutations: { networkMode: 'always', retry: false },
  },
})

onlineManager.setEventListener((setOnline) => watch(isOnline, setOnline, { immediate: true }))

/** A key for what depends on who is looking. It follows sign-in, and parts may be refs or getters. */
export function viewerKey(...parts: unknown[]): QueryKey {
  return [viewerId, ...parts]
}

export const SHARED = 'shared'

/** A key for what is the same for everyone. */
export function sharedKey(...parts: unknown[]): QueryKey {
  return [SHARED, ...parts]
}

/** Reloads the viewer's queries whose keys start with `parts`. */
export function invalidate(...parts: unknown[]): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: viewerKey(...parts) })
}

/** A local edit is no sign that the rest is fresh, so the entry keeps its age. */
export function editCached<Data>(key: QueryKey, change: (data: Data) => Data): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<Data>(key) ?? {}
  if (data) queryClient.setQueryData(key, change(data), { updatedAt: dataUpdatedAt })
}

onWipe((userId) => {
  queryClient.removeQueries({ queryKey: [userId] })
  queryClient.getMutationCache().clear()
})
