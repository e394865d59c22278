import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    headline: '먼저 다녀온 여행자에게 물어보세요',
    lead: '로그인하면 질문하고, 답하고, 글을 저장할 수 있어요.',
    email: '이메일',
    password: '비밀번호',
    passwordHint: '{min}자 이상으로 정해 주세요.',
    showTyped: '입력한 내용 보기',
    hideTyped: '입력한 내용 가리기',
    forgotPassword: '비밀번호 찾기',
    signUpByEmail: '이메일로 가입하기',
    or: '또는',
  },
  en: {
    headline: 'Ask those who have been there',
    lead: 'Sign in to ask, answer and save posts.',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {min} characters.',
    showTyped: 'Show what I typed',
    hideTyped: 'Hide what I typed',
    forgotPassword: 'Forgot password?',
    signUpByEmail: 'Sign up with e-mail',
    or: 'or',
  },
})
