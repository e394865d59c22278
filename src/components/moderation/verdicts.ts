import { sendVerdict, type ModerationTarget } from '@/api/moderation'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/moderation'
import { confirmAction } from '../base/feedback'
import { perform } from '../base/perform'

export function restore(target: ModerationTarget): Promise<boolean> {
  return perform(() => sendVerdict(target, 'visible'), t('restored'))
}

export async function confirmAndRemove(target: ModerationTarget): Promise<boolean> {
  const isSure = await confirmAction({
    title: t(`removeTitle.${target.targetType}`),
    message: t('removeMessage'),
    confirmLabel: common('delete'),
    destructive: true,
  })
  return isSure && perform(() => sendVerdict(target, 'deleted'), t('removed'))
}
