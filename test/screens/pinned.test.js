import { act, screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'
import { AccessibilityInfo, AppState } from 'react-native'

import { REORDER_DELAY_MS } from '../../app/store/ListOrderStore'
import { FakePinSync } from '../fakes/FakePinSync'
import { FULL_SWIPE, swipeRecipe } from '../support/gestures'
import { createTestPin } from '../support/pins'
import { listRecipeRows, performRowAction } from '../support/queries'
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const listOutputs = () => listRecipeRows().map(label => label.split(' from ')[0])

function renderPinnedTab() {
  const pinSync = new FakePinSync()
  const recipeIds = ['crafting-glass', 'refiner-124', 'refiner-125', 'refiner-46']
  pinSync.account.writePins(recipeIds.map((recipeId, order) => createTestPin(recipeId, { order })))
  return renderApp({ pinSync, url: 'starladle://pinned' })
}

describe('the Pinned tab', () => {
  test('has an empty state that leads to Search', async () => {
    await renderApp({ url: 'starladle://pinned' })
    expect(screen.getByText('Pin recipes by swiping or tapping the pin.')).toBeVisible()

    await pressButton('Browse recipes')

    expect(screen.getByLabelText('Search items')).toBeVisible()
  })

  test('groups pins by station, in pin order', async () => {
    await renderPinnedTab()

    expect(listOutputs()).toEqual(['Chlorine ×5', 'Chlorine ×6', 'Chlorine ×1', 'Glass ×1'])
  })

  test('gives no drag handle to the only pin of a station', async () => {
    await renderPinnedTab()

    expect(screen.getAllByTestId('drag-handle', { includeHiddenElements: true })).toHaveLength(3)
  })

  test.each([
    ['moveUp', ['Chlorine ×6', 'Chlorine ×5', 'Chlorine ×1', 'Glass ×1']],
    ['moveDown', ['Chlorine ×5', 'Chlorine ×1', 'Chlorine ×6', 'Glass ×1']],
    ['togglePin', ['Chlorine ×5', 'Chlorine ×1', 'Glass ×1']],
  ])('applies the screen reader action %s', async (actionName, expectedOutputs) => {
    await renderPinnedTab()

    await performRowAction(/^Chlorine ×6/, actionName)

    expect(listOutputs()).toEqual(expectedOutputs)
  })

  test('restores a removed pin to its position on Undo', async () => {
    await renderPinnedTab()
    await performRowAction(/^Chlorine ×6/, 'togglePin')

    await pressButton('Undo')

    expect(listOutputs()).toEqual(['Chlorine ×5', 'Chlorine ×6', 'Chlorine ×1', 'Glass ×1'])
  })
})

test('a full swipe pins a row in place, and the row moves only after a delay', async () => {
  await renderApp({ url: 'starladle://search?q=chlorine' })
  const getPinnedRowIndex = () => listRecipeRows().findIndex(label => label.endsWith('Pinned'))

  await swipeRecipe('refiner-125', FULL_SWIPE)
  const indexAfterSwipe = getPinnedRowIndex()
  await advanceTime(REORDER_DELAY_MS)
  await advanceTime()

  expect([indexAfterSwipe, getPinnedRowIndex()]).toEqual([3, 0])
})

test('the pin button announces "Pinned", then "Unpinned"', async () => {
  await renderApp({ url: 'starladle://recipe/refiner-125' })

  await pressButton('Pin recipe')
  await pressButton('Unpin recipe')

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2)).toEqual([['Pinned'], ['Unpinned']])
})

test('a return to the foreground syncs pins', async () => {
  AppState.addEventListener.mockClear()
  const { pinSync } = (await renderApp({ url: 'starladle://pinned' })).services
  pinSync.scenario = 'offline'
  pinSync.account.writePins([createTestPin('crafting-glass')])
  pinSync.scenario = 'online'

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')))
  await advanceTime()

  expect(listOutputs()).toEqual(['Glass ×1'])
})

test.each(['pinned', 'recipe/refiner-125'])('%s keeps the display awake only while it is visible', async location => {
  let isAwake = false
  useKeepAwake.mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      isAwake = true
      return () => (isAwake = false)
    }, [])
  })

  await renderApp({ url: `starladle://${location}` })
  const wasAwakeWhileVisible = isAwake
  await openTab('More')

  expect([wasAwakeWhileVisible, isAwake]).toEqual([true, false])
})
