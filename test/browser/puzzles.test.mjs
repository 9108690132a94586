import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { DEVICES, startPreview } from '../../scripts/preview/startPreview.mjs'
import { scenes } from '../../scripts/screenshots/scenes/puzzles.mjs'

const wordScene = scenes.find(scene => scene.name === 'puzzles-words-incorrect')
const preview = await startPreview()

after(() => preview.stop())

for (const fontScale of [1, 1.35, 3.1]) {
  test(`the words of an option fit inside it on a small phone at fontScale ${fontScale}`, async () => {
    const page = await preview.openPage({ device: DEVICES.smallPhone, fontScale })
    await wordScene.prepare(page)

    const option = page.getByRole('group', { name: 'Answers' }).getByRole('button').first()
    const optionBox = await option.boundingBox()
    const wordBox = await option
      .getByText(/^\w{3}$/)
      .first()
      .boundingBox()

    assert.ok(wordBox.x > optionBox.x, `wordBox.x is ${wordBox.x}, expected more than ${optionBox.x}`)
  })
}
