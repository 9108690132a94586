import { tapByRole } from '../../preview/touch.mjs'

const MAX_SCROLL_STEP_COUNT = 20
const SCROLL_STEP_DURATION_MS = 200

const openGuide = page => tapByRole(page, 'tab', 'Guide')

/** `name` is the accessible name of a chapter or a section on the contents page. */
async function openGuideAt(page, name) {
  await openGuide(page)
  await tapByRole(page, 'button', name)
}

/** Opens the section with `title`, and waits until the chapter has scrolled to it and become opaque. */
async function openSection(page, title) {
  await openGuideAt(page, title)
  const heading = await page.getByRole('heading', { name: title }).elementHandle()
  await page.waitForFunction(element => element.checkVisibility({ opacityProperty: true }), heading)
}

/** Scrolls the chapter to `locator` if large text has pushed it off screen, where the list may not have mounted it. */
async function revealRow(locator) {
  const page = locator.page()
  const { width, height } = page.viewportSize()
  await page.mouse.move(width * 0.75, height / 2)
  for (let step = 0; step < MAX_SCROLL_STEP_COUNT && (await locator.count()) === 0; step++) {
    await page.mouse.wheel(0, height / 2)
    await page.waitForTimeout(SCROLL_STEP_DURATION_MS)
  }
  const { y } = await locator.boundingBox()
  if (y > height * 0.6) await locator.evaluate(element => element.scrollIntoView())
}

async function selectPortableRefiner(page) {
  await openSection(page, 'The best recipes by the hour')
  await revealRow(page.getByRole('radio', { name: 'Portable' }))
  await tapByRole(page, 'radio', 'Portable')
}

async function revealTree(page) {
  await openSection(page, 'How to read a tree')
  await revealRow(page.getByRole('link', { name: /^1 [^,]+$/ }).first())
}

export const scenes = [
  { name: 'guide-contents', prepare: openGuide },
  { name: 'guide-chapter', prepare: page => openGuideAt(page, 'Chapter 1') },
  { name: 'guide-hourly-ranking', prepare: page => openGuideAt(page, 'The best recipes by the hour') },
  { name: 'guide-portable-ranking', prepare: selectPortableRefiner },
  { name: 'guide-nanite-ranking', prepare: page => openGuideAt(page, 'What a nanite costs') },
  { name: 'guide-chapter-end', prepare: page => openGuideAt(page, 'Old advice to ignore') },
  { name: 'guide-tree', prepare: revealTree },
  { name: 'guide-dishes', prepare: page => openGuideAt(page, 'The most valuable dishes') },
]
