// Vitest's global setup: one SeaweedFS on loopback for the whole run, since it starts slowly.
import type { TestProject } from 'vitest/node'
import { findSeaweed, startSeaweed } from './seaweed'

export default async function setUp(project: TestProject) {
  const program = findSeaweed()
  if (!program) {
    console.log('S3 storage is not tested: put SeaweedFS’s `weed` on PATH or in WEED_PATH.')
    return project.provide('s3', null)
  }
  const store = await startSeaweed(program)
  project.provide('s3', store.settings)
  return store.stop
}
