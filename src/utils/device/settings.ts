import { isNative } from './platform'

/** A web page cannot open the browser's or the system's settings. */
export const canOpenSettings = isNative

/** Opens this app's page in the system settings, or its notification page there. */
export async function openAppSettings(page: 'app' | 'notifications' = 'app'): Promise<void> {
  const { NativeSettings, AndroidSettings, IOSSettings } = await import('capacitor-native-settings')
  await NativeSettings.open(
    page === 'app'
      ? { optionAndroid: AndroidSettings.ApplicationDetails, optionIOS: IOSSettings.App }
      : { optionAndroid: AndroidSettings.AppNotification, optionIOS: IOSSettings.AppNotification },
  )
}
