import { PUSH_CHANNEL, type PushData } from '#contract/nativeApp'
import { platform } from './platform'

export type PushPermission = 'prompt' | 'granted' | 'denied'

export interface PushListeners {
  onToken: (token: string) => void
  onReceived: () => void
  onTapped: (data: Partial<PushData>) => void
}

const HEADS_UP_IMPORTANCE = 4

// The plugin has no web side: call these in the installed app only.
const loadPlugin = () => import('@capacitor/push-notifications')

export async function checkPushPermission(): Promise<PushPermission> {
  const { PushNotifications } = await loadPlugin()
  const { receive } = await PushNotifications.checkPermissions()
  // Android's word for a first refusal.
  return receive === 'prompt-with-rationale' ? 'denied' : receive
}

/** Shows the system's dialog, unless the user has already answered it for good. */
export async function requestPushPermission(): Promise<void> {
  const { PushNotifications } = await loadPlugin()
  await PushNotifications.requestPermissions()
}

/** The token arrives through `onToken`. Android lists the channel's name in its settings. */
export async function registerForPush(channelName: string): Promise<void> {
  const { PushNotifications } = await loadPlugin()
  if (platform === 'android') {
    await PushNotifications.createChannel({
      id: PUSH_CHANNEL,
      name: channelName,
      importance: HEADS_UP_IMPORTANCE,
      vibration: true,
    })
  }
  await PushNotifications.register()
}

/** Ends this phone's token, and takes what it has received off the lock screen. */
export async function unregisterFromPush(): Promise<void> {
  const { PushNotifications } = await loadPlugin()
  await Promise.allSettled([
    PushNotifications.removeAllDeliveredNotifications(),
    PushNotifications.unregister(),
  ])
}

/** A tap that started the app is kept by the system until this is called. */
export async function listenToPush({ onToken, onReceived, onTapped }: PushListeners) {
  const { PushNotifications } = await loadPlugin()
  await Promise.all([
    PushNotifications.addListener('registration', ({ value }) => onToken(value)),
    PushNotifications.addListener('pushNotificationReceived', onReceived),
    PushNotifications.addListener(
      'pushNotificationActionPerformed',
      ({ actionId, notification }) => {
        if (actionId === 'tap') onTapped(notification.data as Partial<PushData>)
      },
    ),
  ])
}
