import { useQuery } from '@tanstack/vue-query'
import type { BannedWord } from '#contract/schemas/bannedWords'
import type { Page } from '#contract/schemas/common'
import type {
  ActiveAccount,
  InboxInquiry,
  NewSuspensions,
  QueueItem,
  SuspensionOutcome,
  Workload,
} from '#contract/schemas/moderation'
import type { LogEntry } from '#contract/schemas/operatorLog'
import type { CityNames, NewCity } from '#contract/schemas/places'
import { api } from './client'
import { reloadOperatorLists } from './moderation'
import { invalidateCities } from './places'
import { invalidatePostLists } from './postCache'
import { invalidate, viewerKey } from './queryClient'
import { usePagedQuery } from './usePagedQuery'

// None of this is kept on the device: it is other people's reported and private text.
function useOperatorList<Item extends { id: string }>(name: string, query = () => ({})) {
  return usePagedQuery({
    key: () => viewerKey('operator', name, query()),
    fetchPage: (cursor) => api.get<Page<Item>>(`/operator/${name}`, { ...query(), cursor }),
  })
}

export const useQueue = () => useOperatorList<QueueItem>('queue')
export const useInquiries = () => useOperatorList<InboxInquiry>('inquiries')
export const useBannedWords = () => useOperatorList<BannedWord>('bannedWords')
export const useOperatorLog = () => useOperatorList<LogEntry>('log')

export function useMembers(search: () => { q: string; suspended: boolean }) {
  return useOperatorList<ActiveAccount>('members', search)
}

export function useWorkload() {
  return useQuery({
    queryKey: viewerKey('operator', 'workload'),
    queryFn: () => api.get<Workload>('/operator/workload'),
  })
}

export async function suspendAccounts(suspensions: NewSuspensions): Promise<SuspensionOutcome> {
  const outcome = await api.post<SuspensionOutcome>('/operator/suspensions', suspensions)
  // Posts and comments anywhere may have gone or come back.
  await invalidate()
  return outcome
}

export async function reinstateAccount(userId: string): Promise<void> {
  await api.delete(`/operator/suspensions/${userId}`)
  await reloadOperatorLists()
}

export async function banWord(word: string): Promise<void> {
  await api.post('/operator/bannedWords', { word })
  await reloadOperatorLists()
}

export async function unbanWord(id: string): Promise<void> {
  await api.delete(`/operator/bannedWords/${id}`).finally(reloadOperatorLists)
}

export async function addCity(city: NewCity): Promise<void> {
  await api.post('/cities', city)
  await invalidateCities()
}

export async function renameCity(id: string, names: CityNames): Promise<void> {
  await api.patch(`/cities/${id}`, names)
  void invalidatePostLists()
  await invalidateCities()
}
