import { onIonViewDidEnter, onIonViewWillLeave } from '@ionic/vue'
import { readonly, ref } from 'vue'

/** Whether this screen is the one on top; Ionic keeps covered ones mounted. Call it from a view. */
export function useIsInView() {
  const isInView = ref(false)
  onIonViewDidEnter(() => (isInView.value = true))
  onIonViewWillLeave(() => (isInView.value = false))
  return readonly(isInView)
}
