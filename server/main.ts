#!/usr/bin/env node
import { Command } from 'commander'
import manifest from '../package.json' with { type: 'json' }
import { addAccountCommands } from './commands/accounts'
import { addDataCommands } from './commands/data'
import { addReindexCommand } from './commands/reindex'
import { addSeedCommand } from './commands/seed'
import { addServeCommand } from './commands/serve'
import { CommandError, Refusal } from './platform/errors'
import { outageOf } from './platform/outages'

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
addServeCommand(program)
addAccountCommands(program)
addSeedCommand(program)
addDataCommands(program)
addReindexCommand(program)

try {
  await program.parseAsync()
} catch (error) {
  if (error instanceof CommandError || error instanceof Refusal) console.error(error.message)
  else if (outageOf(error))
    console.error(`The database or storage cannot be used: ${String(error)}`)
  else if (error instanceof Error && 'syscall' in error) console.error(error.message)
  else console.error(error)
  process.exit(1)
}
