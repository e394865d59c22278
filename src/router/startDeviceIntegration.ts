import type { Router } from 'vue-router'
import { isNative } from '@/utils/device/platform'

/** Connects links, push, the back button and the system bars. A browser loads none of it. */
export async function startDeviceIntegration(router: Router): Promise<void> {
  if (!isNative) return
  const { startNativeApp } = await import('./nativeApp')
  await startNativeApp(router)
}
