import type { Command } from 'commander'
import { cleanEmail } from '#contract/accounts'
import type { Role } from '#contract/schemas/users'
import { createResetLink } from '#server/features/accounts/passwordReset'
import { changeRole } from '#server/features/accounts/profile'
import { CommandError } from '#server/platform/errors'
import { withExistingInstall } from './withPlatform'

export function addAccountCommands(program: Command) {
  const operator = program.command('operator').description('appoint and dismiss operators')
  operator
    .command('grant <nickname>')
    .description('make a member an operator')
    .action((nickname: string) => setRole(nickname, 'operator'))
  operator
    .command('revoke <nickname>')
    .description('make an operator an ordinary member')
    .action((nickname: string) => setRole(nickname, 'member'))

  program
    .command('reset-link <email>')
    .description('print a password-reset link that works once, within an hour')
    .action(printResetLink)
}

function setRole(nickname: string, role: Role) {
  return withExistingInstall(async (platform) => {
    const name = await changeRole(platform, nickname, role)
    if (!name) throw new CommandError(`No member has the nickname “${nickname}”.`)
    console.log(`${name} is now ${role === 'operator' ? 'an operator' : 'an ordinary member'}.`)
  })
}

function printResetLink(email: string) {
  return withExistingInstall(async (platform) => {
    const link = await createResetLink(platform, cleanEmail(email))
    if (!link) throw new CommandError(`No account signs in with the address “${email}”.`)
    console.log(link)
  })
}
