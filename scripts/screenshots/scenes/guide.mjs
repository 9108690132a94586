import { tapByRole } from '../../preview/touch.mjs'

const openGuide = page => tapByRole(page, 'tab', 'Guide')

/** `name` is the accessible name of a chapter or a section on the contents page. */
async function openGuideAt(page, name) {
  await openGuide(page)
  await tapByRole(page, 'button', name)
}

async function selectPortableRefiner(page) {
  await openGuideAt(page, 'The best recipes by the hour')
  await tapByRole(page, 'radio', 'Portable')
}

export const scenes = [
  { name: 'guide-contents', prepare: openGuide },
  { name: 'guide-chapter', prepare: page => openGuideAt(page, 'Chapter 1') },
  { name: 'guide-hourly-ranking', prepare: page => openGuideAt(page, 'The best recipes by the hour') },
  { name: 'guide-portable-ranking', prepare: selectPortableRefiner },
  { name: 'guide-nanite-ranking', prepare: page => openGuideAt(page, 'What a nanite costs') },
  { name: 'guide-chapter-end', prepare: page => openGuideAt(page, 'Old advice to ignore') },
  { name: 'guide-tree', prepare: page => openGuideAt(page, 'From farm to factory') },
  { name: 'guide-dishes', prepare: page => openGuideAt(page, 'The most valuable dishes') },
]
