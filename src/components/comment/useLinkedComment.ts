import { onIonViewDidEnter, onIonViewWillLeave } from '@ionic/vue'
import { computed, ref, watch } from 'vue'
import { useRoute } from 'vue-router'

/**
 * Calls `open` once for each `?comment=` that leads to a post's screen, as soon as that is in view
 * and ready. Ionic reuses an open screen for a link to the same post. Call it from the view.
 */
export function useLinkedComment(
  postId: string,
  isReady: () => boolean,
  open: (commentId: string) => unknown,
) {
  const route = useRoute()
  const isInView = ref(false)
  onIonViewDidEnter(() => (isInView.value = true))
  onIonViewWillLeave(() => (isInView.value = false))

  const linkedId = computed(
    () => isInView.value && isReady() && route.params.id === postId && route.query.comment,
  )

  let openedId: string | undefined
  watch(linkedId, (id) => {
    if (typeof id !== 'string' || id === openedId) return
    openedId = id
    open(id)
  })
}
