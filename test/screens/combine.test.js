import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { listRecipeRows } from '../support/queries'
import { advanceTime, enterText, openMorePage, pressButton, pressByRole, renderApp } from '../support/renderApp'

const FIELD_LABEL = 'Add item'

async function openCombineWith(...itemNames) {
  await renderApp()
  await openMorePage('Combine')
  for (const name of itemNames) {
    await enterText(FIELD_LABEL, name)
    await pressByRole('checkbox', new RegExp(`^${name},`))
  }
}

async function combineFromItemPage(itemId) {
  await renderApp({ url: `starladle://item/${itemId}` })
  await pressButton('Combine with…')
}

async function submitQuery(query) {
  await enterText(FIELD_LABEL, query)
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing')
  await advanceTime()
}

const getEmptyHeading = () => screen.getByRole('heading', { name: 'What are you holding?' })

test('Salt and Oxygen lead to Chlorine', async () => {
  await openCombineWith('Salt', 'Oxygen')

  expect(listRecipeRows()[0]).toBe('Chlorine ×5 from 2 Salt and 2 Oxygen, Medium Refiner, 0.36 s, Gains 755 units')
})

test('the Item Page opens Combine with the item held', async () => {
  await combineFromItemPage('heat-capacitor')

  expect(listRecipeRows()[0]).toMatch(/^Circuit Board ×1 .*, Needs Poly Fibre, Gains 606,250 units$/)
})

test('an item that no recipe takes has no Combine button', async () => {
  await renderApp({ url: 'starladle://item/stasis-device' })

  expect(screen.getByRole('heading', { name: 'Stasis Device' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Combine with…' })).toBeNull()
})

test('a suggested item completes a recipe', async () => {
  await combineFromItemPage('heat-capacitor')

  fireEvent.press(screen.getByLabelText('Poly Fibre'))
  await advanceTime()

  expect(listRecipeRows()[0]).toMatch(/^Circuit Board ×1 .*, Crafting, Gains 606,250 units$/)
})

test.each(['Salt, remove', 'Clear all'])('"%s" empties a selection of Salt', async buttonName => {
  await openCombineWith('Salt')

  await pressButton(buttonName)

  expect(getEmptyHeading()).toBeVisible()
})

test('the example shows results', async () => {
  await openCombineWith()

  await pressButton('Try an example')

  expect(screen.getByRole('heading', { name: 'Make now' })).toBeVisible()
})

test('the keyboard’s Done key adds the best match of a misspelt name', async () => {
  await openCombineWith()

  await submitQuery(' OXIGEN ')

  expect(screen.getByRole('button', { name: 'Oxygen, remove' })).toBeVisible()
})

test('the keyboard’s Done key adds nothing for a blank query', async () => {
  await openCombineWith()

  await submitQuery(' ')

  expect(getEmptyHeading()).toBeVisible()
})

test('the picker marks a held item', async () => {
  await openCombineWith('Salt')

  await enterText(FIELD_LABEL, 'salt')

  expect(screen.getByRole('checkbox', { name: /^Salt,/ })).toBeChecked()
})

test('a query that matches nothing keeps the held items', async () => {
  await openCombineWith('Salt')

  await submitQuery('zzqxzzqx')
  await pressButton('Cancel search')

  expect(screen.getByRole('button', { name: 'Salt, remove' })).toBeVisible()
})

test('More reopens Combine with the items held before', async () => {
  await openCombineWith('Salt')

  await pressButton('Back')
  await openMorePage('Combine')

  expect(screen.getByRole('button', { name: 'Salt, remove' })).toBeVisible()
})

test('combining from an Item Page does not change the selection under More', async () => {
  await combineFromItemPage('salt')

  await openMorePage('Combine')

  expect(getEmptyHeading()).toBeVisible()
})

test('the result counts are announced', async () => {
  await combineFromItemPage('quantum-processor')
  await advanceTime()

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Two items short: 2 recipes')
})
