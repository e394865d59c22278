import { watch } from 'vue'
import type { RouteLocationNormalized, Router } from 'vue-router'
import { onSignInRequired } from '@/api/client'
import { currentUser, isOperator, isSessionExpired } from '@/api/session'
import { showToast } from '@/components/base/feedback'
import { common } from '@/utils/i18n/messages/common'
import { routeTo, signInRoute } from '@/utils/routes'

export type Access = 'member' | 'operator'

declare module 'vue-router' {
  interface RouteMeta {
    access?: Access
  }
}

function redirectFor({ meta, fullPath }: RouteLocationNormalized) {
  if (meta.access && !currentUser.value) return signInRoute(fullPath)
  if (meta.access === 'operator' && !isOperator.value) return routeTo('home')
  return undefined
}

export function installGuards(router: Router) {
  router.beforeEach(redirectFor)

  function signInAndReturn() {
    const { name, fullPath } = router.currentRoute.value
    if (name !== 'signIn') void router.push(signInRoute(fullPath))
  }

  onSignInRequired(signInAndReturn)

  // Public screens stay open when a session expires: one can still browse.
  watch(isSessionExpired, (isExpired) => {
    if (!isExpired) return
    void showToast(common('sessionExpired'))
    if (router.currentRoute.value.meta.access) signInAndReturn()
  })
}
