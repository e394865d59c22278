import { z } from 'zod'

export const MailSettings = z.object({}).transform(() => ({ mail: null as object | null }))
