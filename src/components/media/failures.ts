import { FileProblem } from '#contract/media'
import { ApiError, errorMessage } from '@/api/errors'
import { isOnline } from '@/utils/device/network'
import { PhotoAccessDenied } from '@/utils/device/pickers'
import { canOpenSettings, openAppSettings } from '@/utils/device/settings'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/media'
import { problemMessage } from '@/utils/i18n/problemMessage'
import type { Action } from '../base/feedback'

/** For whatever picking, preparing or uploading a file threw. */
export function failureMessage(error: unknown): string {
  if (error instanceof FileProblem) return problemMessage(error.problem)
  if (error instanceof PhotoAccessDenied) return t('accessDenied')
  if (error instanceof ApiError) return errorMessage(error)
  // The converters are downloaded on first use.
  return isOnline.value ? t('pickFailed') : common('offline')
}

export function remedyFor(error: unknown): Action | undefined {
  if (!(error instanceof PhotoAccessDenied) || !canOpenSettings) return undefined
  return { label: t('openSettings'), run: () => openAppSettings() }
}
