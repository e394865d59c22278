import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    title: '비밀번호 재설정',
    forgot: '비밀번호를 잊으셨나요?',
    forgotLead: '가입한 이메일로 재설정 링크를 보내 드려요.',
    send: '링크 보내기',
    sent: '메일함을 확인해 주세요',
    sentHint:
      '{email} 주소로 가입했다면 1시간 동안 쓸 수 있는 링크가 곧 도착해요. 스팸함도 살펴봐 주세요.',
    sendAgain: '다시 보내기',
    noMail: '운영자에게 재설정 링크를 요청해 주세요',
    noMailHint: '이 서비스는 아직 메일을 보내지 않아요.',
    contact: '문의하기',
    choose: '새 비밀번호를 정해 주세요',
    chooseLead: '다른 기기에서는 모두 로그아웃돼요.',
    newPassword: '새 비밀번호',
    change: '비밀번호 바꾸기',
    changed: '비밀번호를 바꾸고 로그인했어요.',
    askAgain: '새 링크 요청하기',
  },
  en: {
    title: 'Reset password',
    forgot: 'Forgot your password?',
    forgotLead: 'We will send a link to the address that you signed up with.',
    send: 'Send link',
    sent: 'Check your inbox',
    sentHint:
      'If {email} has an account, a link is on its way and works for an hour. Look in spam too.',
    sendAgain: 'Send again',
    noMail: 'Ask the operator for a reset link',
    noMailHint: 'This service does not send e-mail yet.',
    contact: 'Contact',
    choose: 'Choose a new password',
    chooseLead: 'You will be signed out on every other device.',
    newPassword: 'New password',
    change: 'Change password',
    changed: 'Your password is changed, and you are signed in.',
    askAgain: 'Ask for a new link',
  },
})
