export const moderationErrors = {
  cannot_block_self: [400, 'You cannot block yourself.'],
} as const
