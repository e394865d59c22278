import type { Feature } from '#server/platform/feature'

export const accounts: Feature = {}
