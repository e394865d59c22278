import type { generalErrors } from '#contract/errors/general'

export default {
  invalid_input: '입력한 값을 다시 확인해 주세요.',
  invalid_cursor: '목록이 바뀌었어요. 새로고침해 주세요.',
  invalid_characters: '저장할 수 없는 문자가 들어 있어요.',
  required: '꼭 입력해야 하는 항목이에요.',
  too_short: '{min}자 이상 입력해 주세요.',
  too_long: '{max}자까지 입력할 수 있어요.',
  banned_word: '“{word}” 표현은 쓸 수 없어요.',
  unknown_place: '목록에서 나라나 도시를 골라 주세요.',
  sign_in_required: '로그인이 필요해요.',
  refused: '권한이 없어 요청이 거부됐어요.',
  suspended: '이용이 정지된 계정이라 요청이 거부됐어요.',
  not_found: '삭제되었거나 찾을 수 없어요.',
  already_saved: '수정하기 전 내용이 이미 등록됐어요.',
  city_exists: '이 나라에 같은 이름의 도시가 이미 있어요.',
  request_too_large: '한 번에 {maxKb}KB까지 보낼 수 있어요.',
  unsupported_type: '지원하지 않는 형식이에요.',
  rate_limited: '요청이 너무 많아요. {minutes}분 뒤에 다시 시도해 주세요.',
  server_error: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  unavailable: '잠시 서비스를 이용할 수 없어요. 다시 시도해 주세요.',
  storage_full: '서버 저장 공간이 부족해요. 나중에 다시 시도해 주세요.',
} satisfies Record<keyof typeof generalErrors, string>
