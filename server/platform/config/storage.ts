import { z } from 'zod'
import { allOrNone, WebAddress } from './settings'

export interface S3Settings {
  bucketUrl: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

export const StorageSettings = z
  .object({
    S3_ENDPOINT: WebAddress.optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[\w.-]+$/, 'must be a bucket’s name')
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .superRefine(allOrNone('S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'))
  .transform((env): { s3: S3Settings | null } => {
    const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env
    if (!accessKeyId || !secretAccessKey) return { s3: null }
    const bucketUrl = `${env.S3_ENDPOINT}/${env.S3_BUCKET}`
    return { s3: { bucketUrl, region: env.S3_REGION, accessKeyId, secretAccessKey } }
  })
