import type { Config } from '../config/config'

export interface Storage {
  location: string
}

export function createStorage(config: Config): Storage {
  return { location: config.dataDir }
}
