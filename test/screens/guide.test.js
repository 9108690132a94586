import { screen } from '@testing-library/react-native'

import { dataset } from '../../app/dataset'
import { listRecipeRows } from '../support/queries'
import {
  advanceTime,
  openMorePage,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  TABLET_WINDOW,
} from '../support/renderApp'

async function openGuideAt(buttonName) {
  await openTab('Guide')
  await pressButton(buttonName)
  await advanceTime()
}

/** Opens a guide that has only the section `sectionId`, so that its rows are the only ones mounted. */
async function openOnlySection(sectionId) {
  const section = dataset.guide.find(({ id }) => id === sectionId)
  await renderApp({ dataset: { ...dataset, guide: [section] } })
  await openGuideAt(section.title.en)
}

test.each([
  [/^Chapter 1: Refining for profit/, 'The three refiners'],
  [/^Chapter 2: Crafting tree/, 'How to read a tree'],
  [/^Chapter 3: Cooking chain/, 'Stocking the kitchen'],
])('%s opens at "%s"', async (chapterName, sectionTitle) => {
  await renderApp()

  await openGuideAt(chapterName)

  expect(screen.getByRole('heading', { name: sectionTitle })).toBeVisible()
})

test('a section link opens its chapter there', async () => {
  await renderApp()

  await openGuideAt('Old advice to ignore')
  await advanceTime()

  expect(screen.getByRole('heading', { name: 'Old advice to ignore' })).toBeVisible()
  expect(screen.queryByRole('heading', { name: 'The three refiners' })).toBeNull()
})

test('a paragraph shows figures from the dataset', async () => {
  await openOnlySection('multiply-with-oxygen')

  expect(screen.getByText(/out come 6 Chlorine, a margin of 957 units/)).toBeVisible()
})

test('an item link opens the Item Page', async () => {
  await openOnlySection('rare-finds')

  await pressByRole('link', 'Living Pearl')

  expect(screen.getByRole('heading', { name: 'Living Pearl' })).toBeVisible()
})

test('the refiner size filters the hourly ranking', async () => {
  await openOnlySection('best-recipes-by-the-hour')

  await pressByRole('radio', 'Medium')

  expect(listRecipeRows()[0]).toBe(
    'Chlorine ×6 from 1 Chlorine and 2 Oxygen, Medium Refiner, 0.36 s, 9,570,000 units an hour, 957 units gained per batch',
  )
})

test('"Show more" extends a ranking', async () => {
  await openOnlySection('steps-that-add-the-most')

  await pressButton('Show 15 more')

  expect(listRecipeRows().length).toBeGreaterThan(5)
})

test.each([
  ['flour-and-dough', '1 Heptaploid Wheat'],
  ['nanites-from-junk', '5 Residual Goop'],
])('the plan for the tree in %s gathers its leaf, %s', async (sectionId, materialName) => {
  await openOnlySection(sectionId)

  await pressButton('Add to plan')
  await openMorePage('Plan')

  expect(screen.getByRole('checkbox', { name: materialName })).toBeVisible()
})

test('the end of a chapter leads to the next one', async () => {
  await openOnlySection('rare-finds')

  await pressButton(/^Next chapter:/)

  expect(screen.getByRole('heading', { name: 'Crafting tree' })).toBeVisible()
})

test('with German names, the English text is marked and its links are German', async () => {
  await renderApp()
  await openMorePage('Settings', 'Item name language')
  await pressByRole('radio', 'Deutsch')

  await openGuideAt(/^Chapter 1:/)

  expect(screen.getAllByLabelText('Shown in English')[0]).toBeVisible()
  expect(screen.getAllByRole('link', { name: 'Sauerstoff' })[0]).toBeVisible()
})

test('a tablet marks the open chapter in the contents', async () => {
  await renderApp({ window: TABLET_WINDOW })

  await openGuideAt('The three gases')

  expect(screen.getByRole('button', { name: /^Chapter 2:/ })).toBeSelected()
})
