import { readonly, ref } from 'vue'
import { isNative } from './platform'

const connected = ref(navigator.onLine)

/** Whether the device has a connection. The server may be out of reach even so. */
export const isOnline = readonly(connected)

// Android's web view keeps `navigator.onLine` true in flight mode.
async function followNativeStatus() {
  const { Network } = await import('@capacitor/network')
  await Network.addListener('networkStatusChange', (status) => (connected.value = status.connected))
  connected.value = (await Network.getStatus()).connected
}

if (isNative) {
  void followNativeStatus()
} else {
  addEventListener('online', () => (connected.value = true))
  addEventListener('offline', () => (connected.value = false))
}
