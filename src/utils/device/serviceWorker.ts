import { isNative } from './platform'

/**
 * Lets the web app start offline. A new version takes over in the background and shows at the
 * next load. The phone app needs no worker: its files are on the device.
 */
export async function startServiceWorker(onNewVersion: () => unknown): Promise<void> {
  if (isNative || import.meta.env.DEV || !('serviceWorker' in navigator)) return
  const { serviceWorker } = navigator

  let isControlled = serviceWorker.controller !== null
  serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) onNewVersion()
    isControlled = true
  })

  const registration = await serviceWorker.register('/sw.js').catch(() => undefined)
  // An installed app may stay open for weeks, without the page load that looks for an update.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => undefined)
  })
}
