import { Keyboard } from '@capacitor/keyboard'
import { StatusBar, Style } from '@capacitor/status-bar'
import { platform } from './platform'

/** The bar's background is the page itself, which keeps clear of it with safe-area CSS. */
export function styleStatusBar(background: 'light' | 'dark'): Promise<void> {
  return StatusBar.setStyle({ style: background === 'dark' ? Style.Dark : Style.Light })
}

/** Capacitor hides iOS's bar above the keyboard, whose Done is the only way out of a number pad. */
export async function showKeyboardBar(): Promise<void> {
  if (platform === 'ios') await Keyboard.setAccessoryBarVisible({ isVisible: true })
}
