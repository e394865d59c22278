import { usePreferredDark } from '@vueuse/core'
import { watch } from 'vue'
import type { Router } from 'vue-router'
import { showKeyboardBar, styleStatusBar } from '@/utils/device/systemBars'
import { followDeepLinks } from './deepLinks'
import { handleHardwareBack } from './hardwareBack'
import { followPush } from './pushAlerts'

export async function startNativeApp(router: Router): Promise<void> {
  handleHardwareBack(router)
  watch(usePreferredDark(), (isDark) => styleStatusBar(isDark ? 'dark' : 'light'), {
    immediate: true,
  })
  await Promise.all([followDeepLinks(router), followPush(router), showKeyboardBar()])
}
