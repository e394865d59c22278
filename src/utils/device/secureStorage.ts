import { isNative } from './platform'
import { preferences } from './preferences'

type SecureStorage = Omit<typeof preferences, 'keys'>

const loadPlugin = () => import('@aparajita/capacitor-secure-storage')

const keychain: SecureStorage = {
  async get<Value>(key: string) {
    const { SecureStorage } = await loadPlugin()
    // Android cannot decrypt what a backup brought from another phone.
    return (await SecureStorage.get(key, false).catch(() => null)) as Value | null
  },

  async set(key, value) {
    const { SecureStorage } = await loadPlugin()
    await SecureStorage.setItem(key, JSON.stringify(value))
  },

  async remove(key) {
    const { SecureStorage } = await loadPlugin()
    await SecureStorage.removeItem(key)
  },
}

/** JSON values in the iOS Keychain or behind the Android Keystore. A browser has neither. */
export const secureStorage: SecureStorage = isNative ? keychain : preferences
