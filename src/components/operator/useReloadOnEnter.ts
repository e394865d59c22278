import { onIonViewWillEnter } from '@ionic/vue'
import { reloadOperatorLists } from '@/api/moderation'

/** An operator comes back from answering or editing, and must not act on an old list. */
export function useReloadOnEnter() {
  onIonViewWillEnter(() => void reloadOperatorLists())
}
