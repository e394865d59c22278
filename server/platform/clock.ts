export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export interface Clock {
  now(): Date
}

export const systemClock: Clock = { now: () => new Date() }

/** Instants are stored as ISO 8601 text, which sorts and compares alike on both databases. */
export function instant(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString()
}
