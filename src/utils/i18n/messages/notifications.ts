import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    title: '알림',
    markAllRead: '모두 읽음',
    unread: '읽지 않음',
    bellUnread: '알림, 읽지 않은 알림 {count}개',
    empty: '아직 알림이 없어요',
    emptyHint: '내 글이나 댓글에 답이 달리면 여기에서 알려 드려요.',
    ask: '질문하기',
    channel: '댓글과 활동',
    toggle: '댓글 알림',
    offInSettings: '시스템 설정에서 꺼져 있어요',
    openSettings: '시스템 설정 열기',
    allowOnThisPhone: '이 휴대폰에서 푸시 알림 받기',
    offer: {
      title: '답변이 달리면 알려 드릴까요?',
      message: '알림은 마이 탭에서 언제든 끌 수 있어요.',
      accept: '알림 받기',
      decline: '나중에',
    },
  },
  en: {
    title: 'Notifications',
    markAllRead: 'Mark all read',
    unread: 'Unread',
    bellUnread: 'Notifications, {count} unread',
    empty: 'No notifications yet',
    emptyHint: 'When someone answers your post or comment, it shows here.',
    ask: 'Ask a question',
    channel: 'Comments and activity',
    toggle: 'Comment notifications',
    offInSettings: 'Off in system settings',
    openSettings: 'Open system settings',
    allowOnThisPhone: 'Get push alerts on this phone',
    offer: {
      title: 'Want to know when someone answers?',
      message: 'You can turn notifications off in My at any time.',
      accept: 'Notify me',
      decline: 'Not now',
    },
  },
})
