import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { readDataset } from '../../scripts/dataset/readDataset.js'
import { DEVICES, startPreview } from '../../scripts/preview/startPreview.mjs'
import { tapByRole } from '../../scripts/preview/touch.mjs'

const SCROLL_DELAY_MS = 1000
const MAX_TITLE_Y = 140
const MAX_PARAGRAPH_GAP = 16

const preview = await startPreview()

after(() => preview.stop())

/** Returns the longest part of `guideText` that has no link or figure. */
function findLongestLiteral(guideText) {
  return guideText.split(/\[\[.*?\]\]|\{\{.*?\}\}/).sort((textA, textB) => textB.length - textA.length)[0]
}

for (const { title, body } of readDataset().guide) {
  test(`"${title.en}" opens at the top, directly above its first paragraph`, async context => {
    const page = await preview.openPage({ device: DEVICES.smallPhone })
    context.after(() => page.close())

    await tapByRole(page, 'tab', 'Guide')
    await tapByRole(page, 'button', title.en)
    await page.waitForTimeout(SCROLL_DELAY_MS)

    const titleBox = await page.getByRole('heading', { name: title.en }).boundingBox()
    const paragraphBox = await page.getByText(findLongestLiteral(body[0].text.en)).boundingBox()
    const gap = paragraphBox.y - titleBox.y - titleBox.height
    assert.ok(titleBox.y > 0 && titleBox.y <= MAX_TITLE_Y, `title y is ${titleBox.y}, expected 0 to ${MAX_TITLE_Y}`)
    assert.ok(gap >= 0 && gap <= MAX_PARAGRAPH_GAP, `gap is ${gap}, expected 0 to ${MAX_PARAGRAPH_GAP}`)
  })
}
