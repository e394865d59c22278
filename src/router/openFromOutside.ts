import type { RouteLocationRaw, Router } from 'vue-router'

/** Shows where a link or a push leads, whatever the app was showing. */
export async function openFromOutside(router: Router, to: RouteLocationRaw): Promise<void> {
  const overlays = document.querySelectorAll<HTMLIonModalElement>(
    'ion-modal, ion-action-sheet, ion-alert',
  )
  await Promise.all([...overlays].map((overlay) => overlay.dismiss()))

  const current = router.currentRoute.value
  const { name, path } = router.resolve(to)
  // Back must not lead to the same post again, or into a sign-in that has just been completed.
  const takesItsPlace =
    path === current.path || (name === 'socialReturn' && current.name === 'signIn')
  await (takesItsPlace ? router.replace(to) : router.push(to))
}
