import { createPrivateKey } from 'node:crypto'
import { z } from 'zod'
import { WebAddress } from './settings'

const KeyFile = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string(),
  token_uri: WebAddress,
})

const ServiceAccount = z.string().transform((json, context) => {
  try {
    const file = KeyFile.parse(JSON.parse(json))
    return {
      projectId: file.project_id,
      clientEmail: file.client_email,
      privateKey: createPrivateKey(file.private_key),
      tokenUrl: file.token_uri,
    }
  } catch {
    // The parser's own message could quote the key.
    context.addIssue('must be the contents of the JSON key file that Firebase generates')
    return z.NEVER
  }
})

const Fingerprint = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints such as 14:6D:…:E5')

export const PhoneSettings = z
  .object({
    FCM_SERVICE_ACCOUNT: ServiceAccount.optional(),
    FCM_URL: WebAddress.default('https://fcm.googleapis.com'),
    IOS_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z0-9]{10}$/, 'must be the 10 letters and digits of an Apple team id')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) =>
        list
          .toUpperCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .pipe(z.array(Fingerprint))
      .optional(),
  })
  .transform((env) => ({
    fcm: env.FCM_SERVICE_ACCOUNT ? { ...env.FCM_SERVICE_ACCOUNT, url: env.FCM_URL } : null,
    iosTeamId: env.IOS_TEAM_ID ?? null,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS ?? null,
  }))

export type FcmSettings = NonNullable<z.output<typeof PhoneSettings>['fcm']>
