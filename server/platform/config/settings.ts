import { z } from 'zod'

export const WebAddress = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .overwrite((url) => url.replace(/\/+$/, ''))

/** A provider is on with all of its settings and off with none. Half of them is a mistake. */
export function allOrNone(...names: string[]) {
  return (env: Record<string, unknown>, context: z.RefinementCtx) => {
    const given = names.find((name) => env[name] !== undefined)
    if (!given) return
    for (const name of names.filter((each) => env[each] === undefined)) {
      context.addIssue({ code: 'custom', path: [name], message: `is needed beside ${given}` })
    }
  }
}
