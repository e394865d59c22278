import type { MediaKind } from '#contract/schemas/media'
import { t } from '@/utils/i18n/messages/media'

export const itemName = (kind: MediaKind, index: number) => t(kind, { number: index + 1 })

export function formatDuration(seconds: number): string {
  const whole = Math.max(1, Math.round(seconds))
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}
