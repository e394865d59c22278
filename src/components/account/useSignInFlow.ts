import { useIonRouter } from '@ionic/vue'
import { useRoute, useRouter } from 'vue-router'
import type { Arrival } from '@/api/socialSignIn'
import { returnPath } from '@/utils/returnPath'
import { routeTo, type RouteName } from '@/utils/routes'
import { forgetTyped } from './keepTyped'

/**
 * The sign-in screens replace one another, so that together they take one step of the history and
 * Back never leads a member into them again.
 */
export function useSignInFlow() {
  const router = useRouter()
  const ionRouter = useIonRouter()
  const next = returnPath(useRoute().query.next)

  function show(screen: RouteName, destination = next) {
    const direction = screen === 'signIn' ? 'back' : 'forward'
    ionRouter.navigate(routeTo(screen, {}, { next: destination }), direction, 'replace')
  }

  /** Goes back if that is the destination, where text and scroll position are waiting. */
  function finish(destination = next) {
    forgetTyped()
    const isBehind = ionRouter.canGoBack() && router.options.history.state.back === destination
    if (isBehind) ionRouter.back()
    else ionRouter.navigate(destination, 'none', 'replace')
  }

  function welcome(arrival: Arrival, destination = next) {
    if (arrival === 'member') finish(destination)
    else show('socialSignUp', destination)
  }

  return { next, show, finish, welcome }
}
