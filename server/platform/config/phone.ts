import { z } from 'zod'

export const PhoneSettings = z.object({}).transform(() => ({ fcm: null as object | null }))
