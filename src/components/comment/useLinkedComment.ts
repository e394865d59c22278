import { onIonViewDidEnter, onIonViewWillLeave } from '@ionic/vue'
import { until } from '@vueuse/core'
import { ref, watch } from 'vue'
import { useRoute } from 'vue-router'

interface Thread {
  /** A stored copy may lack the linked comment, or still have one that has been deleted. */
  reload: () => Promise<unknown>
  isDrawn: () => boolean
  show: (commentId: string) => unknown
}

/**
 * Follows each `?comment=` that leads to a post's screen, also while that screen is open: Ionic
 * reuses it for another link to the same post. Call it from the view.
 */
export function useLinkedComment(postId: string, thread: Thread) {
  const route = useRoute()
  const isInView = ref(false)
  onIonViewDidEnter(() => (isInView.value = true))
  onIonViewWillLeave(() => (isInView.value = false))

  let followedId: string | undefined
  watch(
    () => route.params.id === postId && route.query.comment,
    async (id) => {
      // Coming back from a later screen brings the same address, but is no new link.
      if (typeof id !== 'string' || id === followedId) return
      followedId = id
      await thread.reload()
      await until(() => isInView.value && thread.isDrawn()).toBe(true)
      thread.show(id)
    },
    { immediate: true },
  )
}
