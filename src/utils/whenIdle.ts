const LONGEST_WAIT_MS = 2000

/** Safari has no idle callback. */
export function whenIdle(task: () => unknown): void {
  if ('requestIdleCallback' in window) requestIdleCallback(task, { timeout: LONGEST_WAIT_MS })
  else setTimeout(task, LONGEST_WAIT_MS)
}
