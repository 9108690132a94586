import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { startPreview } from '../../scripts/preview/startPreview.mjs'
import { tapByRole } from '../../scripts/preview/touch.mjs'

const PLAN = { targets: [{ itemId: 'stasis-device', qty: 1 }], choices: {}, heldQuantities: {}, checkedQuantities: {} }
const VIEW_NAMES = ['Tree', 'Steps', 'Gather']
const CYCLE_COUNT = 4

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

test('scrolling while the plan changes its view throws no error', async () => {
  const page = await preview.openPage({ records: { plan: PLAN } })
  const errorMessages = []
  page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()))
  await tapByRole(page, 'button', 'Open plan')

  for (const name of Array(CYCLE_COUNT).fill(VIEW_NAMES).flat()) {
    await page.getByRole('radio', { name }).evaluate(clickAndScroll)
    await page.waitForTimeout(150)
    assert.deepEqual(errorMessages, [])
  }
})
