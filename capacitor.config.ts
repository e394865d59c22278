/// <reference types="@capacitor/keyboard" />
/// <reference types="@capacitor/push-notifications" />
import type { CapacitorConfig } from '@capacitor/cli'

const config: CapacitorConfig = {
  appId: 'app.travelcommunity',
  appName: 'Travel Community',
  webDir: 'dist/app',
  // Debug builds would otherwise write every plugin call, session tokens included, to the log.
  loggingBehavior: 'none',
  android: {
    // Every plugin but Apple's sign-in, which has no Android side.
    includePlugins: [
      '@aparajita/capacitor-secure-storage',
      '@capacitor/app',
      '@capacitor/browser',
      '@capacitor/camera',
      '@capacitor/filesystem',
      '@capacitor/keyboard',
      '@capacitor/network',
      '@capacitor/preferences',
      '@capacitor/push-notifications',
      '@capacitor/share',
      '@capacitor/status-bar',
      'capacitor-native-settings',
    ],
  },
  plugins: {
    Keyboard: { autoBackdropColor: 'dom' },
    PushNotifications: { presentationOptions: ['sound', 'banner', 'list'] },
    SystemBars: { initialViewportFitValueHint: 'cover' },
  },
}

export default config
