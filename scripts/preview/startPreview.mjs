import { once } from 'node:events'
import { createServer } from 'node:http'
import serveHandler from 'serve-handler'

import { launchChromium } from './chromium.mjs'
import { previewDirectory } from './paths.mjs'

const ACTION_TIMEOUT_MS = 20_000

export const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 693 }, insets: { top: 39, bottom: 28 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  landscapePhone: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  portraitTablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
}

function createStorageState(origin, records) {
  const localStorage = Object.entries(records).map(([name, value]) => ({
    name,
    value: JSON.stringify({ version: 1, value }),
  }))
  return { cookies: [], origins: [{ origin, localStorage }] }
}

/** Serves the exported preview on a loopback port and launches Chromium. Returns `{ origin, browser, openPage, stop }`. */
export async function startPreview() {
  const serveOptions = { public: previewDirectory, rewrites: [{ source: '**', destination: '/index.html' }] }
  const server = createServer((request, response) => serveHandler(request, response, serveOptions))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`
  const browser = await launchChromium()

  /**
   * Opens the app at `path` on a new touch device. `records` holds version 1 values by record key, and
   * `onCreate(page)` runs before the first request.
   */
  async function openPage({
    path = '/',
    device = DEVICES.phone,
    fontScale = 1,
    records = {},
    onCreate,
    ...pageOptions
  } = {}) {
    const page = await browser.newPage({
      viewport: device.viewport,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      storageState: createStorageState(origin, records),
      ...pageOptions,
    })
    onCreate?.(page)
    page.setDefaultTimeout(ACTION_TIMEOUT_MS)
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets })

    const url = new URL(path, origin)
    if (fontScale !== 1) url.search += `&fontScale=${fontScale}`
    await page.goto(url.href)
    await page.getByRole('tablist').waitFor()
    return page
  }

  async function stop() {
    await browser.close()
    server.close()
  }

  return { origin, browser, openPage, stop }
}
