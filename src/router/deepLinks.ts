import type { Router } from 'vue-router'
import { onLinkOpened } from '@/utils/device/appLifecycle'
import { pathForLink } from './linkRoutes'

export function followDeepLinks(router: Router): Promise<void> {
  return onLinkOpened((link) => {
    const path = pathForLink(link)
    if (!path) return
    // Back must not lead to the sign-in screen that has just been completed.
    const finishesSignIn =
      router.resolve(path).name === 'socialReturn' && router.currentRoute.value.name === 'signIn'
    void (finishesSignIn ? router.replace(path) : router.push(path))
  })
}
