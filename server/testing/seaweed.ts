import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { AwsClient } from 'aws4fetch'

const SERVICES = ['master', 'volume', 'filer', 's3']

export function findSeaweed(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter)
  return process.env.WEED_PATH || folders.map((folder) => join(folder, 'weed')).find(existsSync)
}

/** Does not wait for the store, which comes up while other tests run. `createBucket` waits. */
export async function startSeaweed(program: string) {
  const folder = mkdtempSync(join(tmpdir(), 'travel-community-s3-'))
  const flags = SERVICES.flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`])
  const ports = await freePorts(flags.length)
  const keys = { AWS_ACCESS_KEY_ID: 'test', AWS_SECRET_ACCESS_KEY: randomUUID() }
  const child = spawn(
    program,
    [
      ...['server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.peers=none', '-s3', '-s3.port.iceberg=0'],
      ...['-master.volumeSizeLimitMB=256', '-volume.max=1000', '-volume.minFreeSpace=0'],
      ...flags.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: folder, env: keys, stdio: 'ignore' },
  )
  await once(child, 'spawn')
  const exited = once(child, 'exit')
  return {
    settings: {
      S3_ENDPOINT: `http://127.0.0.1:${ports[flags.indexOf('-s3.port')]}`,
      S3_ACCESS_KEY_ID: keys.AWS_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: keys.AWS_SECRET_ACCESS_KEY,
    },
    async stop() {
      // Asked politely, it takes half a minute.
      child.kill('SIGKILL')
      await exited
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

/** Gives the server settings for a new, empty bucket, once the store accepts files. */
export async function createBucket(store) {
  const settings = { ...store, S3_BUCKET: `test-${randomUUID()}` }
  const client = new AwsClient({
    accessKeyId: store.S3_ACCESS_KEY_ID,
    secretAccessKey: store.S3_SECRET_ACCESS_KEY,
    service: 's3',
    retries: 0,
  })
  const bucketUrl = `${store.S3_ENDPOINT}/${settings.S3_BUCKET}`
  const send = async (method: string, url: string, body?: string) => {
    const response = await client.fetch(url, { method, body }).catch(() => null)
    await response?.arrayBuffer()
    return response?.ok
  }
  for (let attempt = 0; attempt < 400; attempt++) {
    await send('PUT', bucketUrl)
    if (await send('PUT', `${bucketUrl}/ready`, 'ready')) {
      await send('DELETE', `${bucketUrl}/ready`)
      return settings
    }
    await pause(250)
  }
  throw new Error('SeaweedFS did not start')
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'))
  await Promise.all(servers.map((server) => once(server, 'listening')))
  const ports = servers.map((server) => server.address().port)
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}
