import { watch, type Ref } from 'vue'
import { useRouter } from 'vue-router'

/** Gives something that covers the screen an entry in the history, for Back to take away. */
export function useCloseOnBack(isOpen: Ref<boolean>, hash: string): void {
  const router = useRouter()
  let hasEntry = false

  watch(isOpen, async (open) => {
    if (open) {
      const { path, query } = router.currentRoute.value
      // After a reload the address has the hash already.
      await router.push({ path, query, hash, force: true })
      hasEntry = true
    } else if (hasEntry) {
      hasEntry = false
      router.back()
    }
  })

  watch(
    router.currentRoute,
    () => {
      if (!hasEntry) return
      hasEntry = false
      isOpen.value = false
    },
    { flush: 'sync' },
  )
}
