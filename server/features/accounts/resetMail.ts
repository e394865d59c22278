import type { Translated } from '#contract/languages'
import type { Mail } from '#server/platform/mail'

/** No nickname in here: anyone can sign up with another's address and any name. */
export const RESET_MAIL: Translated<(link: string) => Omit<Mail, 'to'>> = {
  ko: (link) => ({
    subject: '[여행 커뮤니티] 비밀번호 재설정 안내',
    text: [
      '아래 링크에서 새 비밀번호를 정할 수 있어요. 링크는 1시간 동안 한 번만 쓸 수 있어요.',
      link,
      '직접 요청하지 않았다면 이 메일은 무시해 주세요. 비밀번호는 바뀌지 않아요.',
    ].join('\n\n'),
  }),
  en: (link) => ({
    subject: 'Reset your Travel Community password',
    text: [
      'Choose a new password at the link below. It works once, within an hour.',
      link,
      'If you did not ask for this, ignore this message. Your password stays as it is.',
    ].join('\n\n'),
  }),
}
