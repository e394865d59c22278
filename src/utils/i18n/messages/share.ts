import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    share: '공유',
    send: '메신저나 다른 앱으로 보내기',
    copy: '링크 복사',
    copied: '링크를 복사했어요.',
    link: '링크',
    copyByHand: '이 브라우저에서는 바로 복사할 수 없어요. 링크를 선택해서 복사해 주세요.',
  },
  en: {
    share: 'Share',
    send: 'Send with a messenger or app',
    copy: 'Copy link',
    copied: 'Link copied.',
    link: 'Link',
    copyByHand: 'This browser does not let us copy for you. Select the link and copy it.',
  },
})
