export const mediaErrors = {
  too_many_media: [400, 'Up to {max} items'],
} as const
