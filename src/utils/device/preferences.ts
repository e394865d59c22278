import { isNative } from './platform'

const loadPlugin = () => import('@capacitor/preferences')

// The plugin's web part is localStorage behind one more download, which the first paint would wait for.
async function readText(key: string): Promise<string | null> {
  if (!isNative) return localStorage.getItem(key)
  const { Preferences } = await loadPlugin()
  return (await Preferences.get({ key })).value
}

/** Small JSON values that outlive a restart. */
export const preferences = {
  /** Gives null for a value that is missing or unreadable. */
  async get<Value>(key: string): Promise<Value | null> {
    try {
      return JSON.parse((await readText(key)) ?? 'null') as Value | null
    } catch {
      return null
    }
  },

  /** Rejects when the device is full. */
  async set(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value)
    if (!isNative) return localStorage.setItem(key, text)
    const { Preferences } = await loadPlugin()
    await Preferences.set({ key, value: text })
  },

  async remove(key: string): Promise<void> {
    if (!isNative) return localStorage.removeItem(key)
    const { Preferences } = await loadPlugin()
    await Preferences.remove({ key })
  },

  async keys(): Promise<string[]> {
    if (!isNative) return Object.keys(localStorage)
    const { Preferences } = await loadPlugin()
    return (await Preferences.keys()).keys
  },
}
