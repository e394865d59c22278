import type { accountErrors } from '#contract/errors/accounts'

export default {
  invalid_email: 'name@example.com 형식으로 입력해 주세요.',
  invalid_birth_year: '태어난 해를 1995처럼 네 자리로 입력해 주세요.',
  too_young: '만 {age}세 이상만 가입할 수 있어요.',
  age_unconfirmed: '만 {age}세 이상인지 확인해 주세요.',
  terms_not_agreed: '가입하려면 약관에 동의해 주세요.',
  nickname_reserved: '공식 계정으로 오해할 수 있는 닉네임이에요. 다른 닉네임을 써 주세요.',
  reset_link_invalid: '만료됐거나 이미 사용한 링크예요. 새 링크를 요청해 주세요.',
  return_not_allowed: '이 주소로는 로그인 결과를 보낼 수 없어요.',
  sign_in_cancelled: '로그인을 취소했어요.',
  sign_in_expired: '만료됐거나 이미 사용한 로그인이에요. 처음부터 다시 해 주세요.',
  sign_in_unverified: '로그인 정보를 확인하지 못했어요. 처음부터 다시 해 주세요.',
  wrong_credentials: '이메일 또는 비밀번호가 맞지 않아요.',
  sign_up_barred: '이용이 정지된 계정이라 다시 가입할 수 없어요.',
  provider_off: '아직 설정되지 않은 로그인 방법이에요.',
  mail_off: '이 서비스는 메일을 보내지 않아요. 운영자에게 재설정 링크를 요청해 주세요.',
  email_taken: '이미 가입한 이메일이에요. 로그인해 주세요.',
  nickname_taken: '이미 사용 중인 닉네임이에요.',
  last_operator: '유일한 운영자라 탈퇴할 수 없어요. 다른 운영자를 먼저 지정해 주세요.',
  provider_unavailable: '로그인 서비스가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
} satisfies Record<keyof typeof accountErrors, string>
