import { APP_SCHEME } from './nativeApp'

/** The providers that sign in through the server's redirect. Apple hands the app a credential. */
export const REDIRECT_PROVIDERS = ['kakao', 'google'] as const

export type RedirectProvider = (typeof REDIRECT_PROVIDERS)[number]
export type SocialProvider = RedirectProvider | 'apple'

export const WEB_RETURN_PATH = '/sign-in/return'
export const APP_RETURN_ADDRESS = `${APP_SCHEME}:/${WEB_RETURN_PATH}`
