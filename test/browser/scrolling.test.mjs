import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { startPreview } from '../../scripts/preview/startPreview.mjs'
import { tapByRole } from '../../scripts/preview/touch.mjs'

const PLAN = { targets: [{ itemId: 'stasis-device', qty: 1 }], choices: {}, heldQuantities: {}, checkedQuantities: {} }
const VIEW_NAMES = ['Tree', 'Steps', 'Gather']
const CYCLE_COUNT = 4
const RENDER_DELAY_MS = 150
const SCROLL_END_DELAY_MS = 500
const SEARCH_ACTION_COUNT = 600

const delayMs = fc.constantFrom(0, 5, 12, 30)
const searchActionArbitrary = fc.oneof(
  fc.record({ delayMs, chipLabel: fc.constantFrom('All', 'Refiner', 'Crafting', 'Cooking') }),
  fc.record({ delayMs, query: fc.constantFrom('', 'e', 'carbon', 'fish', 'stasis d', 'zzzzq') }),
  fc.record({ delayMs, scrollTop: fc.constantFrom(0, 400, 900, 3000, 20_000) }),
)

const preview = await startPreview()

after(() => preview.stop())

/** Runs in the page, so that the scroll events arrive while the new rows render. */
async function clickAndScroll(control) {
  let list = control
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement

  control.click()
  for (const scrollTop of [400, 0, 400, 0, 400, 0]) {
    list.scrollTop = scrollTop
    await new Promise(resolve => setTimeout(resolve, 12))
  }
}

/** Runs in the page, for the same reason. Each action has a `delayMs` and one of `chipLabel`, `query` or `scrollTop`. */
async function performSearchActions(field, actions) {
  const findChip = label => document.querySelector(`[aria-label="${label}"]`)
  // React ignores an assignment to `value`, so the input event needs the native setter.
  const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set
  let list = findChip('All')
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement

  for (const { chipLabel, query, scrollTop, delayMs } of actions) {
    if (chipLabel !== undefined) findChip(chipLabel)?.click()
    if (scrollTop !== undefined) list.scrollTop = scrollTop
    if (query !== undefined) {
      setValue.call(field, query)
      field.dispatchEvent(new Event('input', { bubbles: true }))
    }
    await new Promise(resolve => setTimeout(resolve, delayMs))
  }
}

/** Returns an array that receives the page's uncaught errors and those that the error boundary logs. */
function recordErrors(page) {
  const errorMessages = []
  page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()))
  page.on('pageerror', error => errorMessages.push(error.message))
  return errorMessages
}

test('scrolling while the plan changes its view throws no error', async () => {
  const page = await preview.openPage({ records: { plan: PLAN } })
  const errorMessages = recordErrors(page)
  await tapByRole(page, 'button', 'Open plan')

  for (const name of Array(CYCLE_COUNT).fill(VIEW_NAMES).flat()) {
    await page.getByRole('radio', { name }).evaluate(clickAndScroll)
    await page.waitForTimeout(RENDER_DELAY_MS)
    assert.deepEqual(errorMessages, [])
  }
})

test('typing in a scrolled Search keeps every character', async () => {
  const page = await preview.openPage()
  const field = page.getByLabel('Search items')
  await page.mouse.move(200, 500)
  await page.mouse.wheel(0, 2000)
  await page.waitForTimeout(SCROLL_END_DELAY_MS)

  await field.tap()
  await page.keyboard.type('chlorine', { delay: RENDER_DELAY_MS })

  assert.equal(await field.inputValue(), 'chlorine')
})

test('rapid typing, filtering and scrolling in Search throws no error', async () => {
  const page = await preview.openPage()
  const errorMessages = recordErrors(page)
  const actions = fc.sample(searchActionArbitrary, { seed: 1, numRuns: SEARCH_ACTION_COUNT })

  await page.getByLabel('Search items').evaluate(performSearchActions, actions)

  assert.deepEqual(errorMessages, [])
})
