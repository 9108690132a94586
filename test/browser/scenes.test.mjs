import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { DEVICES, startPreview } from '../../scripts/preview/startPreview.mjs'
import { loadScenes, openScene } from '../../scripts/screenshots/loadScenes.mjs'
import { listSeriousViolations } from '../support/axe.mjs'
import { hasAllVisibleWords, listStretchedControls, startsWithTitle } from '../support/stretchedControls.mjs'

const RENDER_DELAY_MS = 100
const VARIANTS = [
  { name: 'in the dark theme', device: DEVICES.phone, colorScheme: 'dark' },
  { name: 'on a tablet', device: DEVICES.tablet, colorScheme: 'light' },
]

const preview = await startPreview()
const scenes = (await loadScenes()).filter(scene => scene.name.match(process.env.SCENE ?? ''))

after(() => preview.stop())

function describeScene(scene) {
  describe(scene.name, { concurrency: 1 }, () => {
    const requestUrls = []
    const pageErrors = []
    let page

    before(async () => {
      function recordEvents(newPage) {
        newPage.on('request', request => requestUrls.push(request.url()))
        newPage.on('pageerror', error => pageErrors.push(error.message))
      }
      async function prepareOffline(loadedPage) {
        await loadedPage.context().setOffline(true)
        await scene.prepare?.(loadedPage)
      }
      page = await openScene(preview, { ...scene, prepare: prepareOffline }, { onCreate: recordEvents })
    })

    after(() => page?.close())

    test('opens offline without an error', () => {
      assert.deepEqual(pageErrors, [])
    })

    test('requests only its own origin', () => {
      assert.deepEqual(new Set(requestUrls.map(url => new URL(url).origin)), new Set([preview.origin]))
    })

    test('has no string outside a Text, which is an error on a phone', async () => {
      // react-native-web gives each outermost Text a `dir` attribute.
      const viewsWithStrings = page.locator(
        'xpath=//*[self::div or self::button][text()][not(ancestor-or-self::*[@dir="auto"])]',
      )

      assert.deepEqual(await viewsWithStrings.allTextContents(), [])
    })

    test('starts the name of each stretched control with its title', async () => {
      const controls = await listStretchedControls(page)

      assert.deepEqual(
        controls.filter(control => !startsWithTitle(control)),
        [],
      )
    })

    test('has every visible word of each stretched control in its name', async () => {
      const controls = await listStretchedControls(page)

      assert.deepEqual(
        controls.filter(control => !hasAllVisibleWords(control)),
        [],
      )
    })

    test('has no serious accessibility violation', async () => {
      assert.deepEqual(await listSeriousViolations(page), [])
    })

    // These change the page, so they come last. Opening the scene again for each would be much slower.
    for (const { name, device, colorScheme } of VARIANTS) {
      test(`has no serious accessibility violation ${name}`, async () => {
        await page.setViewportSize(device.viewport)
        await page.emulateMedia({ colorScheme })
        await page.waitForTimeout(RENDER_DELAY_MS)

        assert.deepEqual(await listSeriousViolations(page), [])
      })
    }
  })
}

describe('screen states', { concurrency: 2 }, () => scenes.forEach(describeScene))
