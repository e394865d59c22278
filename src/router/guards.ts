import { watch } from 'vue'
import type { RouteLocationNormalized, Router } from 'vue-router'
import { onSignInRequired } from '@/api/client'
import { refreshProfile } from '@/api/me'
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

async function redirectFor({ meta, fullPath }: RouteLocationNormalized) {
  if (meta.access && !currentUser.value) return signInRoute(fullPath)
  if (meta.access !== 'operator') return undefined
  // The role may have been granted since the profile was last loaded.
  if (!isOperator.value) await refreshProfile()
  return isOperator.value ? undefined : routeTo('home')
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
