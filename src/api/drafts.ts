import { ref, watch, type Ref } from 'vue'
import { personalStorage } from './personalStorage'
import { wipeCount } from './session'

interface DraftOptions<Draft> {
  start: () => Draft
  /** A draft that holds nothing of the writer's is not kept. */
  isUntouched: (draft: Draft) => boolean
}

/** What someone is writing, saved on the device at every change until it is sent or discarded. */
export function useDraft<Draft extends object>(
  name: string,
  { start, isUntouched }: DraftOptions<Draft>,
) {
  const key = `draft.${name}`
  const wipesAtStart = wipeCount.value
  const draft = ref(start()) as Ref<Draft>
  const isLoaded = ref(false)
  const isResumed = ref(false)

  /** Changes are saved by themselves only while the screen is open. */
  async function save() {
    if (wipeCount.value !== wipesAtStart) return
    if (isUntouched(draft.value)) await personalStorage.remove(key)
    else await personalStorage.set(key, draft.value)
  }

  async function load() {
    const saved = await personalStorage.get<Draft>(key)
    if (saved && isUntouched(draft.value)) {
      draft.value = { ...start(), ...saved }
      isResumed.value = true
    }
    isLoaded.value = true
  }

  function startOver() {
    draft.value = start()
    isResumed.value = false
  }

  const stopSaving = watch(draft, save, { deep: true })

  /** Removes the saved copy, and leaves the text on screen while that screen slides away. */
  async function finish() {
    stopSaving()
    if (wipeCount.value === wipesAtStart) await personalStorage.remove(key)
  }

  void load()
  return { draft, isLoaded, isResumed, save, startOver, finish }
}
