import { z } from 'zod'

export const SocialSettings = z.object({}).transform(() => ({
  kakao: null as object | null,
  google: null as object | null,
  apple: null as object | null,
}))
