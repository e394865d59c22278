export const moderationErrors = {
  cannot_block_self: [400, 'You cannot block yourself.'],
  cannot_report_self: [400, 'You cannot report what you wrote yourself.'],
  cannot_suspend_operator: [403, 'This action was refused: an operator cannot be suspended.'],
  word_already_banned: [409, 'This word is already on the list.'],
} as const
