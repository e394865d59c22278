import fc from 'fast-check'

// The same cases on every run, unless someone goes looking with another seed.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20_270_105) })
