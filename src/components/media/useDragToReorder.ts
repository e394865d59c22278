import { onLongPress, useEventListener } from '@vueuse/core'
import { ref, type Ref } from 'vue'

const HOLD_MS = 300

/** Hold one of the list's children, then drag it over the others. Gives the index being held. */
export function useDragToReorder(
  list: Readonly<Ref<HTMLElement | null>>,
  move: (from: number, to: number) => void,
) {
  const held = ref<number>()
  let wasHeld = false

  function indexAt({ clientX, clientY }: PointerEvent): number | undefined {
    const touched = document.elementFromPoint(clientX, clientY)
    const index = [...(list.value?.children ?? [])].findIndex((child) => child.contains(touched))
    return index < 0 ? undefined : index
  }

  onLongPress(
    list,
    (event) => {
      held.value = indexAt(event)
      wasHeld = held.value !== undefined
    },
    { delay: HOLD_MS },
  )
  useEventListener(list, 'pointerdown', () => (wasHeld = false))
  useEventListener(list, 'keydown', () => (wasHeld = false))
  useEventListener('pointermove', (event) => {
    if (held.value === undefined) return
    const target = indexAt(event)
    if (target === undefined || target === held.value) return
    move(held.value, target)
    held.value = target
  })
  useEventListener(['pointerup', 'pointercancel'], () => (held.value = undefined))

  // Otherwise the page would scroll under the finger, or the release would count as a tap.
  useEventListener(
    list,
    ['touchmove', 'contextmenu', 'click'],
    (event) => {
      if (!wasHeld) return
      event.preventDefault()
      event.stopPropagation()
    },
    { capture: true, passive: false },
  )

  return held
}
