import { savedPhotoUrl } from './offline/photos'
import { serverUrl } from './serverUrl'

/** The `src` for a photo, avatar or video. Call it while rendering: it follows saved copies. */
export function mediaUrl(url: string): string {
  return savedPhotoUrl(url) ?? serverUrl(url)
}
