import { createEventHook } from '@vueuse/core'
import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { ERRORS } from '#contract/errors'
import { SESSION_EXPIRED_HEADER } from '#contract/headers'
import type { ErrorBody } from '#contract/schemas/common'
import { isOnline } from '@/utils/device/network'
import { language } from '@/utils/i18n'
import { ApiError } from './errors'
import { serverUrl } from './serverUrl'
import { expireSession, sessionToken, wipeCount } from './session'

const TIMEOUT_MS = 10_000

const http = axios.create({
  baseURL: serverUrl('/api'),
  timeout: TIMEOUT_MS,
  validateStatus: null,
})

interface RequestConfig extends AxiosRequestConfig {
  /** For a write that the user did not ask for, which must not lead them to sign-in. */
  background?: boolean
}

const signInRequired = createEventHook()

/** Fires when a write is refused for want of a session. */
export const onSignInRequired = signInRequired.on

function refusal({ status, data }: AxiosResponse<Partial<ErrorBody> | undefined>): ApiError {
  // A proxy, or a newer server, may answer with something that this app has no words for.
  if (data?.error && data.error.code in ERRORS) return new ApiError({ ...data.error, status })
  return new ApiError({ code: status > 500 ? 'unavailable' : 'server_error', status })
}

/** Gives the answer's body, or throws an `ApiError`. Only aborting throws anything else. */
export async function request<Body>(config: RequestConfig): Promise<Body> {
  if (!isOnline.value) throw new ApiError({ code: 'offline' })
  const token = sessionToken.value
  const wipesBefore = wipeCount.value

  const response = await http
    .request({
      ...config,
      headers: {
        'Accept-Language': language.value,
        Authorization: token ? `Bearer ${token}` : undefined,
        ...(config.headers as Record<string, string> | undefined),
      },
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error
      return undefined
    })

  if (wipeCount.value !== wipesBefore) throw new ApiError({ code: 'account_changed' })
  if (!response) throw new ApiError({ code: 'offline' })

  const error = response.status >= 400 ? refusal(response) : undefined
  const needsSignIn = error?.code === 'sign_in_required'
  if (token === sessionToken.value) {
    if (needsSignIn || response.headers[SESSION_EXPIRED_HEADER]) await expireSession()
    const isUsersWrite = config.method !== 'get' && !config.background
    if (needsSignIn && isUsersWrite) void signInRequired.trigger()
  }
  if (error) throw error
  return response.data as Body
}

const withQuery =
  (method: 'get' | 'delete') =>
  <Body = void>(url: string, params?: object, config?: RequestConfig) =>
    request<Body>({ ...config, method, url, params })

const withBody =
  (method: 'post' | 'put' | 'patch') =>
  <Body = void>(url: string, data: unknown = {}, config?: RequestConfig) =>
    request<Body>({ ...config, method, url, data })

export const api = {
  get: withQuery('get'),
  delete: withQuery('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
}
