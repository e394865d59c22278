import type { Feature } from '#server/platform/feature'

export const deletion: Feature = {}
