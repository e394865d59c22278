import { usePreferredDark } from '@vueuse/core'
import { watch } from 'vue'
import type { Router } from 'vue-router'
import { onLinkOpened } from '@/utils/device/appLifecycle'
import { showKeyboardBar, styleStatusBar } from '@/utils/device/systemBars'
import { pathForLink } from './deepLinks'
import { handleHardwareBack } from './hardwareBack'
import { openFromOutside } from './openFromOutside'
import { followPush } from './pushAlerts'

export async function startNativeApp(router: Router): Promise<void> {
  function openLink(link: string) {
    const path = pathForLink(link)
    if (path) void openFromOutside(router, path)
  }

  handleHardwareBack(router)
  watch(usePreferredDark(), (isDark) => styleStatusBar(isDark ? 'dark' : 'light'), {
    immediate: true,
  })
  await Promise.all([onLinkOpened(openLink), followPush(router), showKeyboardBar()])
}
