import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { MAX_JSON_BYTES } from '#contract/limits'
import { Refusal } from '../errors'
import { outageOf } from '../outages'

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error)
  if (refusal.status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed')
  }
  const { retryAfterSeconds } = refusal.options
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  void reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(refusal.body)
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error
  const status = error.statusCode ?? 500
  if (status === 404) return new Refusal('not_found')
  if (status === 413) {
    return new Refusal('request_too_large', { details: { maxKb: MAX_JSON_BYTES / 1024 } })
  }
  if (status === 415) return new Refusal('unsupported_type')
  if (status < 500) return new Refusal('invalid_input', { details: { reason: error.message } })
  return new Refusal(outageOf(error) ?? 'server_error')
}
