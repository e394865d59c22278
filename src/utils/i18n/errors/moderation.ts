import type { moderationErrors } from '#contract/errors/moderation'

export default {
  cannot_block_self: '나 자신은 차단할 수 없어요.',
  cannot_report_self: '내가 쓴 글은 신고할 수 없어요.',
  cannot_suspend_operator: '운영자는 정지할 수 없어 요청이 거부됐어요.',
  word_already_banned: '이미 등록된 금칙어예요.',
} satisfies Record<keyof typeof moderationErrors, string>
