const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000

/** The calendar day, as `YYYY-MM-DD`, in the service's time zone. Seoul has no summer time. */
export function serviceDate(instant: Date): string {
  return new Date(instant.getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 10)
}
