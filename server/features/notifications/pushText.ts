import type { Language, Translated } from '#contract/languages'
import { notificationHeadline } from '#contract/notifications'
import type { Notification } from '#contract/schemas/notifications'
import type { Feed } from '#server/platform/database/tables/posts'

const OPEN_THE_APP: Translated = { ko: '앱에서 확인해 주세요.', en: 'Open the app to read it.' }

const INQUIRY_NEWS: Translated = {
  ko: '문의에 새 소식이 있어요',
  en: 'There is news on an inquiry',
}

/** A push passes through Google and shows on a lock screen, so it quotes no inquiry or reported text. */
export function pushText(
  notification: Notification,
  { feed, language }: { feed: Feed; language: Language },
): { title: string; body: string } {
  const isInquiry = feed === 'inquiry'
  const namesSomeone = notification.kind === 'comment' || notification.kind === 'reply'
  return {
    title:
      isInquiry && namesSomeone
        ? INQUIRY_NEWS[language]
        : notificationHeadline(notification, notification.actor?.nickname ?? '', language),
    body: (!isInquiry && namesSomeone && notification.excerpt) || OPEN_THE_APP[language],
  }
}
