import { inject } from 'vitest'
import { createBucket } from './seaweed'

const store = inject('s3')

export const hasS3 = !!store

/** Server settings for a new, empty bucket in this run's SeaweedFS. */
export const s3Settings = () => createBucket(store)
