import { randomUUID } from 'node:crypto'
import { exportJWK, generateKeyPair, SignJWT } from 'jose'

/** A provider's key for its tokens. A forger's has the `kid` of the real one. */
export async function createSigningKey(kid: string = randomUUID()) {
  const { privateKey, publicKey } = await generateKeyPair('RS256', { extractable: true })
  return {
    kid,
    privateJwk: { ...(await exportJWK(privateKey)), kid },
    publicJwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' },
    sign: (claims) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
  }
}

/** Signs `claims` as the provider would, or with these changes, or as a forger. */
export async function signToken(key, claims, { isForged = false, ...changes } = {}) {
  const signer = isForged ? await createSigningKey(key.kid) : key
  return signer.sign({ ...claims, ...changes })
}
