import { act, screen } from '@testing-library/react-native'
import { Share } from 'react-native'

import { FULL_SWIPE, swipeRecipe } from '../support/gestures'
import {
  advanceTime,
  enterText,
  openMorePage,
  openTab,
  PHONE_WINDOW,
  pressButton,
  pressByRole,
  renderApp,
  TABLET_WINDOW,
} from '../support/renderApp'

async function renderPlan(linkPath, options) {
  await renderApp({ url: `starladle://${linkPath}`, ...options })
  await pressButton('Add to plan')
  await pressButton('View plan')
}

const getMaterial = name => screen.getByRole('checkbox', { name })

describe('adding a target', () => {
  test('a second press increases the quantity', async () => {
    await renderApp({ url: 'starladle://item/warp-cell' })

    await pressButton('Add to plan')
    await pressButton('Add to plan')

    expect(screen.getByText('Plan now has 2 Warp Cell')).toBeOnTheScreen()
  })

  test('a quantity above the limit is capped with a message', async () => {
    await renderApp({ url: 'starladle://recipe/refiner-124' })
    await enterText('Batches', '9999')

    await pressButton('Add to plan')

    expect(screen.getByText('Plan is at its limit of 9,999 Chlorine')).toBeOnTheScreen()
  })

  test('the toast opens the plan above Search after its page has closed', async () => {
    await renderApp({ url: 'starladle://item/warp-cell' })
    await pressButton('Add to plan')
    await pressButton('Back')

    await pressButton('View plan')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Open plan, 1 item' })).toBeVisible()
  })

  test('the toast opens the plan after a change of tab', async () => {
    await renderApp({ url: 'starladle://item/warp-cell' })
    await pressButton('Add to plan')
    await openTab('Pinned')

    await pressButton('View plan')

    expect(getMaterial('50 Copper')).toBeVisible()
  })

  test('the toast opens the plan on a tablet', async () => {
    await renderPlan('item/warp-cell', { window: TABLET_WINDOW })

    expect(getMaterial('50 Copper')).toBeVisible()
  })
})

describe('views', () => {
  test('checking a material advances the progress', async () => {
    await renderPlan('item/warp-cell')

    await pressByRole('checkbox', '50 Copper')

    expect(getMaterial('50 Copper')).toBeChecked()
    expect(screen.getByText('1 of 4 gathered')).toBeVisible()
  })

  test('a step has its station, time and batch count', async () => {
    await renderPlan('recipe/refiner-124')
    await enterText('Chlorine quantity', '600')

    await pressByRole('radio', 'Steps')

    const name = 'Chlorine ×600 from 240 Salt and 240 Oxygen, Medium Refiner, 43.2 s, 120 batches'
    expect(screen.getByRole('button', { name })).toBeVisible()
  })

  test('a plan without steps says that it only needs gathering', async () => {
    await renderPlan('item/copper')

    await pressByRole('radio', 'Steps')

    expect(screen.getByText('Nothing to make: this plan only needs gathering.')).toBeVisible()
  })

  test('a plan without steps or materials says that everything is held', async () => {
    await renderPlan('item/warp-cell')
    await pressButton('Warp Cell, change target')
    await enterText('Amount you have', '1')
    await pressButton('Close')

    await pressByRole('radio', 'Steps')

    expect(screen.getByText('Nothing to make: you already have everything.')).toBeVisible()
  })

  test('a full swipe on a step pins its recipe', async () => {
    await renderPlan('recipe/refiner-124')
    await pressByRole('radio', 'Steps')

    await swipeRecipe('refiner-124', FULL_SWIPE)

    expect(screen.getByRole('button', { name: /^Chlorine ×5 from .*, Pinned$/ })).toBeVisible()
  })

  test('a tree row names its parent when the window has no room for an indent', async () => {
    await renderPlan('item/heart-of-the-sun', { window: { ...PHONE_WINDOW, width: 320, fontScale: 1.25 } })

    await pressByRole('radio', 'Tree')

    expect(screen.getByText('Crafting · for Heart of the Sun', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('a tree row opens its Item Page', async () => {
    await renderPlan('item/warp-cell')
    await pressByRole('radio', 'Tree')

    await pressByRole('link', '50 Copper, for Chromatic Metal')

    expect(screen.getByRole('heading', { name: 'Copper' })).toBeVisible()
  })
})

describe('choices', () => {
  test('a held amount reduces the materials', async () => {
    await renderPlan('item/creature-pellets')
    await enterText('Creature Pellets quantity', '7')

    await pressButton('Creature Pellets, change target')
    await enterText('Amount you have', '2')
    await pressButton('Close')

    expect(getMaterial('60 Carbon')).toBeVisible()
  })

  test('a material can be made instead', async () => {
    await renderPlan('item/warp-cell')

    await pressButton('Change Condensed Carbon')
    await pressByRole('radio', /^Condensed Carbon ×1 from 2 Carbon,/)
    await pressButton('Close')

    expect(getMaterial('40 Carbon')).toBeVisible()
  })

  test('the sheet does not return after another tab removes its item from the plan', async () => {
    const { services } = await renderApp({ url: 'starladle://item/glass' })
    await pressButton('Add to plan')
    await act(async () => services.systemIntegration.deliverRoute('starladle://item/warp-cell'))
    await advanceTime()
    await pressButton('Add to plan')
    await openTab('Search')
    await pressButton(/^Open plan/)
    await pressButton('Glass, change target')

    await act(async () => services.systemIntegration.deliverRoute('starladle://pinned'))
    await openMorePage('Plan')
    await pressButton('Remove Glass')
    await openTab('Search')

    expect(screen.queryByRole('button', { name: 'Open item page' })).toBeNull()
  })

  test('one of 239 options is selected by a misspelt name', async () => {
    await renderPlan('recipe/cooking-913')
    await pressButton('Fish Biscuit, change target')
    await pressButton(/Swap: 239 options/)

    await enterText('Search 239 options', 'stonscale')
    await pressByRole('radio', /^Stonescale Shark/)
    await pressButton('Close')

    expect(getMaterial('1 Stonescale Shark')).toBeVisible()
  })

  test('the any-of menu renders no string outside a Text', async () => {
    await renderPlan('recipe/cooking-913')

    await pressButton('Fish Biscuit, change target')

    const views = screen.getByLabelText('How to get it').findAll(node => node.type === 'View')
    expect(views.flatMap(view => view.children).filter(child => typeof child === 'string')).toEqual([])
  })

  test('"Reset choices" restores the default plan', async () => {
    await renderPlan('item/warp-cell')
    await pressButton('Warp Cell, change target')
    await pressByRole('radio', 'Gather or buy it')
    await pressButton('Close')

    await pressButton('Reset choices')

    expect(getMaterial('50 Copper')).toBeVisible()
  })
})

test('removing one of two targets keeps the other', async () => {
  await renderPlan('item/warp-cell')
  await pressByRole('radio', 'Tree')
  await pressByRole('link', '50 Copper, for Chromatic Metal')
  await pressButton('Add to plan')
  await pressButton('View plan')

  await pressButton('Remove Warp Cell')

  expect(screen.getByRole('button', { name: /, change target$/ })).toHaveAccessibleName('Copper, change target')
})

describe.each(['Remove Warp Cell', 'Clear plan'])('"%s"', buttonName => {
  test('shows the empty state', async () => {
    await renderPlan('item/warp-cell')

    await pressButton(buttonName)

    expect(screen.getByRole('heading', { name: 'Nothing planned yet' })).toBeVisible()
  })

  test('is undone with its checked materials', async () => {
    await renderPlan('item/warp-cell')
    await pressByRole('checkbox', '50 Copper')
    await pressButton(buttonName)

    await pressButton('Undo')

    expect(getMaterial('50 Copper')).toBeChecked()
  })
})

describe('sharing', () => {
  test('sends the plan as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
    await renderPlan('item/creature-pellets')

    await pressButton('Share plan')

    const sections = [
      'Starladle plan\n1 Creature Pellets',
      'Gather\n☐ 60 Carbon',
      'Steps\n1. Make 5 Creature Pellets from 60 Carbon, Crafting, 1 batch',
      'Left over\n4 Creature Pellets',
    ]
    expect(share).toHaveBeenCalledWith({ message: sections.join('\n\n') })
  })

  test('reports a failure', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('no activity'))
    await renderPlan('item/bread')

    await pressButton('Share plan')

    expect(screen.getByText('Couldn’t share the plan. Try again.')).toBeOnTheScreen()
  })
})
