import { Browser } from '@capacitor/browser'
import { isNative, platform } from './platform'

/** Google refuses to sign anyone in inside KakaoTalk's own browser. */
export const isInsideKakaoTalk = !isNative && /KAKAOTALK/i.test(navigator.userAgent)

/** Providers refuse an app's web view, so a phone uses the system's browser. The web just goes there. */
export async function visitForSignIn(url: string): Promise<void> {
  if (isNative) await Browser.open({ url })
  else location.assign(url)
}

/** Android closes its browser tab by itself when a link reopens the app. iOS does not. */
export async function closeSignInBrowser(): Promise<void> {
  // It rejects when the link started the app afresh, with no browser open.
  if (platform === 'ios') await Promise.allSettled([Browser.close()])
}

export function leaveKakaoTalk(url: string): void {
  location.assign(`kakaotalk://web/openExternal?url=${encodeURIComponent(url)}`)
}
