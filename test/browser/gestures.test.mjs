import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'

import { createPinRecords } from '../../scripts/preview/pinRecords.mjs'
import { startPreview } from '../../scripts/preview/startPreview.mjs'
import { dragFinger, tapByRole } from '../../scripts/preview/touch.mjs'

const PINNED_RECIPE_IDS = ['refiner-124', 'refiner-125', 'refiner-46']
const ANIMATION_DELAY_MS = 600

const preview = await startPreview()
let page

afterEach(() => page.close())
after(() => preview.stop())

const getRow = name => page.getByRole('button', { name }).first()

async function openPage(path, recipeIds = []) {
  page = await preview.openPage({ path, records: { pins: createPinRecords(recipeIds) } })
  await page.waitForTimeout(ANIMATION_DELAY_MS)
}

async function readPinnedRecipeIds() {
  await page.waitForTimeout(ANIMATION_DELAY_MS)
  const pins = await page.evaluate(() => JSON.parse(localStorage.getItem('pins')).value)
  return pins
    .filter(pin => !pin.deleted)
    .sort((pinA, pinB) => pinA.order - pinB.order)
    .map(pin => pin.recipeId)
}

test('a short swipe reveals Pin, which pins the recipe', async () => {
  await openPage('/search?q=chlorine')

  await dragFinger(getRow(/^Chlorine ×5/), { x: -100 })
  assert.deepEqual(await readPinnedRecipeIds(), [])
  await tapByRole(page, 'button', /^Pin$/)

  assert.deepEqual(await readPinnedRecipeIds(), ['refiner-124'])
})

test('a full swipe pins the recipe', async () => {
  await openPage('/item/chlorine')

  await dragFinger(getRow(/^Chlorine ×5/), { x: -280 })

  assert.deepEqual(await readPinnedRecipeIds(), ['refiner-124'])
})

test('a pinned row fades in at its new position', async () => {
  await openPage('/search?q=chlorine')
  const opacities = await page.evaluateHandle(() => {
    const values = []
    const recordOpacities = mutations => values.push(...mutations.map(({ target }) => target.style.opacity))
    new MutationObserver(recordOpacities).observe(document.body, { subtree: true, attributeFilter: ['style'] })
    return values
  })

  await dragFinger(getRow(/^Chlorine ×2/), { x: -280 })

  await assert.doesNotReject(page.waitForFunction(values => values.some(value => value > 0 && value < 1), opacities))
})

test('a tap on a swiped row closes it and opens no page', async () => {
  await openPage('/search?q=chlorine')
  await dragFinger(getRow(/^Chlorine ×5/), { x: -100 })

  await tapByRole(page, 'button', 'Hide the pin action')
  await page.getByRole('button', { name: /^Pin$/ }).waitFor({ state: 'detached' })

  assert.ok(await page.getByRole('searchbox').isVisible())
})

test('a vertical drag on a recipe row scrolls the list', async () => {
  await openPage('/search?q=chlorine')
  const row = getRow(/^Chlorine ×1 from 2 Salt/)
  const { y: initialY } = await row.boundingBox()

  await dragFinger(row, { y: -150 })

  assert.ok((await row.boundingBox()).y < initialY - 100)
})

test('a full swipe on the Pinned tab removes the pin', async () => {
  await openPage('/pinned', PINNED_RECIPE_IDS)

  await dragFinger(getRow(/^Chlorine ×6/), { x: -250 })

  assert.deepEqual(await readPinnedRecipeIds(), ['refiner-124', 'refiner-46'])
})

test('dragging a handle reorders the pins', async () => {
  await openPage('/pinned', PINNED_RECIPE_IDS)

  await dragFinger(page.getByTestId('drag-handle').first(), { y: 215, holdMs: 400 })

  assert.deepEqual(await readPinnedRecipeIds(), ['refiner-125', 'refiner-46', 'refiner-124'])
})

test('scrolling the Pinned tab reaches the last of 40 pins', async () => {
  const refinerIds = Array.from({ length: 39 }, (_, index) => `refiner-${index + 1}`)
  await openPage('/pinned', [...refinerIds, 'crafting-glass'])
  const lastRow = page.getByRole('button', { name: /^Glass ×1 .* Crafting$/ })

  await page.mouse.move(200, 400)
  for (let scrollCount = 0; scrollCount < 40 && (await lastRow.count()) === 0; scrollCount++) {
    await page.mouse.wheel(0, 600)
    await page.waitForTimeout(100)
  }

  assert.equal(await lastRow.count(), 1)
})
