import type { AppleCredential, AppleRequest } from '#contract/schemas/social'
import { platform } from './platform'

/** The plugin has no Android side. */
export const canAskApple = platform !== 'android'

/** The web's pop-up says so in words. On iOS 1001 is `ASAuthorizationError.canceled`. */
const CANCELLED = /popup_closed_by_user|user_cancelled_authorize|\b1001\b/

/** Shows Apple's sheet, or its pop-up on the web. Asks for neither name nor e-mail address. */
export async function askApple({
  clientId,
  redirectUri,
  nonce,
}: AppleRequest): Promise<AppleCredential | 'cancelled'> {
  const { SignInWithApple } = await import('@capacitor-community/apple-sign-in')
  try {
    const { response } = await SignInWithApple.authorize({
      clientId,
      redirectURI: redirectUri,
      nonce,
    })
    return { identityToken: response.identityToken, authorizationCode: response.authorizationCode }
  } catch (thrown) {
    if (CANCELLED.test(thrown instanceof Error ? thrown.message : JSON.stringify(thrown))) {
      return 'cancelled'
    }
    throw thrown
  }
}
