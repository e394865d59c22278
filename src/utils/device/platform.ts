import { Capacitor } from '@capacitor/core'

export type Platform = 'android' | 'ios' | 'web'

export const platform = Capacitor.getPlatform() as Platform

/** True in the installed app, false in any browser. */
export const isNative = platform !== 'web'
