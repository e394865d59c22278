import type { Feature } from '#server/platform/feature'
import { bannedWordRoutes } from './routes'

export const bannedWords: Feature = { api: bannedWordRoutes }
