import type { Command } from 'commander'

export function addReindexCommand(_program: Command) {
  return
}
