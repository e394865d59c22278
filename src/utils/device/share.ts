import { Share } from '@capacitor/share'
import { isNative } from './platform'

export interface SharedLink {
  title: string
  text?: string
  url: string
}

export type ShareOutcome = 'shared' | 'cancelled' | 'unavailable'

/** False in browsers without a share sheet, where copying the link is all there is. */
export const canShare = isNative || 'share' in navigator

// Browsers reject with an AbortError, and both native plugins with "Share canceled".
const isCancellation = (error: unknown) =>
  error instanceof Error && (error.name === 'AbortError' || /cancel/i.test(error.message))

/** Opens the system's share sheet. Call it straight from a tap, or browsers refuse. */
export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  try {
    await Share.share({ ...link, dialogTitle: link.title })
    return 'shared'
  } catch (error) {
    return isCancellation(error) ? 'cancelled' : 'unavailable'
  }
}

/** False when the browser refuses, as it does on a page without https. */
export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text)
    return true
  } catch {
    return false
  }
}
