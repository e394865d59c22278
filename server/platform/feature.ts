import type { Routes } from './http/routes'
import type { JobHandler } from './jobs/job'
import type { Platform } from './platform'

/** What a folder under `features` adds to the server. */
export interface Feature {
  /** Runs at every start, possibly in several processes at once. */
  prepare?: (platform: Platform) => Promise<void>
  /** Mounted under `/api`. */
  api?: Routes
  /** Mounted at the root. */
  pages?: Routes
  jobs?: (platform: Platform) => JobHandler[]
}
