import { useBackButton } from '@ionic/vue'
import type { Router } from 'vue-router'
import { leaveApp } from '@/utils/device/appLifecycle'
import { routeTo } from '@/utils/routes'

/** Ionic closes overlays at priority 100, and steps back through history at 0. */
const BEFORE_HISTORY = 1

/** As Android expects: screens lead back to their tab, tabs to Home, and Home out of the app. */
export function handleHardwareBack(router: Router): void {
  useBackButton(BEFORE_HISTORY, (stepBack) => {
    const { name, matched } = router.currentRoute.value
    const isTab = matched.length > 1
    if (name === 'home') void leaveApp()
    else if (isTab || !router.options.history.state.back) void router.replace(routeTo('home'))
    else stepBack()
  })
}
