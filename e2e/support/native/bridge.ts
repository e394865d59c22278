import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import type { Page } from '@playwright/test'
import { APP_ORIGIN } from './webView'

export type NativePlatform = 'android' | 'ios'

/** A plugin's native side. What a method throws reaches the app with its `message` and `code`. */
export type NativePlugin = Record<string, (options: never) => unknown>

interface Call {
  callbackId: string
  pluginId: string
  methodName: string
  options: Record<string, unknown>
}

const BRIDGE_SCRIPTS = {
  android: '@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: '@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
}

const MESSAGE_CHANNELS = {
  android: 'window.androidBridge = { postMessage: (json) => void toNative(JSON.parse(json)) }',
  ios: `window.webkit = { messageHandlers: { bridge: {
    postMessage: (call) => void toNative(JSON.parse(JSON.stringify(call))) } } }`,
}

/** Stands where Java or Swift would, behind Capacitor's own `native-bridge.js`. */
export class NativeBridge {
  private readonly plugins = new Map<string, NativePlugin>()
  private readonly calls: Call[] = []
  private listeners: Call[] = []
  private retained: { plugin: string; event: string; data: unknown }[] = []
  private page?: Page

  constructor(private readonly platform: NativePlatform) {}

  /** Adds or replaces methods. The app learns of new ones at its next launch. */
  define(name: string, methods: NativePlugin) {
    this.plugins.set(name, { ...this.plugins.get(name), ...methods })
  }

  /** The options of each call so far. */
  callsTo(plugin: string, method: string) {
    return this.calls
      .filter((call) => call.pluginId === plugin && call.methodName === method)
      .map((call) => call.options)
  }

  /** With `retain`, an event that nobody listens to waits for its first listener. */
  async emit(plugin: string, event: string, data: unknown = {}, { retain = false } = {}) {
    const listeners = this.listenersOf(plugin, event)
    if (retain && listeners.length === 0) this.retained.push({ plugin, event, data })
    for (const listener of listeners) await this.answer(listener, { success: true, data })
  }

  listenersOf(plugin: string, event: string) {
    return this.listeners.filter(
      (listener) => listener.pluginId === plugin && listener.options.eventName === event,
    )
  }

  async attach(page: Page) {
    this.page = page
    await page.exposeFunction('toNative', (call: Call) => this.receive(call))
    await page.exposeFunction('forgetNativeListeners', () => void (this.listeners = []))
    await page.addInitScript({ content: await this.startScript() })
  }

  detach() {
    this.page = undefined
    this.listeners = []
  }

  private async startScript() {
    const headers = [...this.plugins].map(([name, methods]) => ({
      name,
      methods: [
        ...Object.keys(methods).map((method) => ({ name: method, rtype: 'promise' })),
        { name: 'addListener' },
        { name: 'removeListener' },
      ],
    }))
    const bridgePath = createRequire(import.meta.url).resolve(BRIDGE_SCRIPTS[this.platform])
    return `if (location.origin === '${APP_ORIGIN}' && window === top) {
      forgetNativeListeners()
      window.WEBVIEW_SERVER_URL = '${APP_ORIGIN}'
      window.Capacitor = { Plugins: {}, PluginHeaders: ${JSON.stringify(headers)} }
      ${MESSAGE_CHANNELS[this.platform]};
      ${await readFile(bridgePath, 'utf8')}
      for (const { name } of Capacitor.PluginHeaders) {
        Capacitor.Plugins[name] = { addListener: (...given) => Capacitor.addListener(name, ...given) }
      }
    }`
  }

  private async receive(call: Call) {
    this.calls.push(call)
    if (call.methodName === 'addListener') return this.addListener(call)
    if (call.methodName === 'removeListener') {
      this.listeners = this.listeners.filter((kept) => kept.callbackId !== call.options.callbackId)
      return
    }
    try {
      const data = await this.plugins.get(call.pluginId)?.[call.methodName]?.(call.options as never)
      await this.answer(call, { success: true, data })
    } catch (thrown) {
      const { message, code } = thrown as Error & { code?: string }
      await this.answer(call, { success: false, error: { message, code } })
    }
  }

  private async addListener(listener: Call) {
    this.listeners.push(listener)
    const waiting = this.retained.filter(
      ({ plugin, event }) => plugin === listener.pluginId && event === listener.options.eventName,
    )
    this.retained = this.retained.filter((event) => !waiting.includes(event))
    for (const { data } of waiting) await this.answer(listener, { success: true, data })
  }

  private async answer({ callbackId, pluginId, methodName }: Call, result: object) {
    const json = JSON.stringify({ callbackId, pluginId, methodName, ...result })
    // The app may have been closed or reloaded while the call was on its way.
    await this.page?.evaluate(`Capacitor.fromNative(${json})`).catch(() => undefined)
  }
}
