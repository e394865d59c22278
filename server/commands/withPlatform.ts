import { prepareFeatures } from '#server/features'
import { loadConfig } from '#server/platform/config/config'
import { openPlatform, type Platform } from '#server/platform/platform'

/** Runs a command on the install that the settings name, migrated and with its shipped content. */
export async function withPlatform(
  run: (platform: Platform) => Promise<void>,
  config = loadConfig(process.env),
): Promise<void> {
  const platform = await openPlatform(config)
  try {
    await prepareFeatures(platform)
    await run(platform)
  } finally {
    await platform.db.destroy()
  }
}
