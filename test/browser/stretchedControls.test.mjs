import assert from 'node:assert/strict'
import { after, afterEach, beforeEach, test } from 'node:test'

import { startPreview } from '../../scripts/preview/startPreview.mjs'
import { listStretchedControls } from '../support/stretchedControls.mjs'

const ROW_NAME = 'Chlorine ×5 from 2 Salt and 2 Oxygen, Medium Refiner, 0.36 s'

const preview = await startPreview()
let page
let row

beforeEach(async () => {
  page = await preview.openPage({ path: '/search?q=chlorine' })
  row = page.getByRole('button', { name: ROW_NAME })
  await row.waitFor()
})

afterEach(() => page.close())
after(() => preview.stop())

test('listStretchedControls reads the text of a recipe row without its tiles', async () => {
  const controls = await listStretchedControls(page)

  assert.deepEqual(controls.find(({ name }) => name === ROW_NAME).texts, [
    'Chlorine ×5',
    '2 Salt',
    '2 Oxygen',
    'Medium Refiner\u00a0· 0.36\u00a0s',
  ])
})

test('the screen reader finds a recipe row as one button and no text', async () => {
  assert.equal(await row.locator('..').ariaSnapshot(), `- button "${ROW_NAME}"`)
})

test('a press dims the surface and the content of a recipe row', async () => {
  await row.hover()

  await page.mouse.down()

  await assert.doesNotReject(
    page.waitForFunction(
      control => [control, control.nextElementSibling].every(element => getComputedStyle(element).opacity < 1),
      await row.elementHandle(),
    ),
  )
})
