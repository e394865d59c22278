import { ROUTE_PATHS } from './routes'

/** Browsers read `//host` and `/\host` as other sites, and skip tabs and line breaks to do so. */
const IN_APP_PATH = /^\/(?![/\\])[^\p{Cc}]*$/u
const SIGN_IN_SCREEN = /^\/(sign-in|sign-up|forgot-password|reset-password)\b/i

/** Where to go after signing in. Anyone can write a link's `next`, so it must be one of our screens. */
export function returnPath(next: unknown): string {
  const isOurs = typeof next === 'string' && IN_APP_PATH.test(next) && !SIGN_IN_SCREEN.test(next)
  return isOurs ? next : ROUTE_PATHS.home
}
