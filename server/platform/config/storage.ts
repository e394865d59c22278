import { z } from 'zod'

export const StorageSettings = z.object({}).transform(() => ({ s3: null }))
