import { z } from 'zod'
import { allOrNone } from './settings'

export const MailSettings = z
  .object({
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must be an address that starts with smtp:// or smtps://',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  })
  .superRefine(allOrNone('SMTP_URL', 'MAIL_FROM'))
  .transform(({ SMTP_URL: smtpUrl, MAIL_FROM: from }) => ({
    mail: smtpUrl && from ? { smtpUrl, from } : null,
  }))
