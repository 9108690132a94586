import { screen } from '@testing-library/react-native'

import { listItemRows, listRecipeRows } from '../support/queries'
import { enterText, openMorePage, openTab, pressButton, pressByRole, renderApp } from '../support/renderApp'

test('check 1: "chlor" lists Chlorine first, with its refiner recipes', async () => {
  await renderApp()

  await enterText('Search items', 'chlor')

  expect(listItemRows()[0]).toMatch(/^Chlorine,/)
  expect(screen.getByRole('heading', { name: 'Refiner' })).toBeVisible()
  expect(listRecipeRows()[0]).toBe('Chlorine ×5 from 2 Salt and 2 Oxygen, Medium Refiner, 0.36 s')
})

test('check 2: the Cooking chip lists only cooking recipes', async () => {
  await renderApp()

  await pressButton('Cooking')

  expect(listItemRows()).toEqual([])
  expect(screen.getByText('362 recipes')).toBeVisible()
  expect(new Set(listRecipeRows().map(label => label.split(', ').at(-1)))).toEqual(new Set(['Cooking']))
})

test.each(['Chlorine', 'Oxygen', 'Pugneum', 'Salt'])(
  'check 3: the any-of option %s opens its Item Page',
  async name => {
    await renderApp({ url: 'starladle://recipe/refiner-141' })

    await pressButton(/Any of: 4 options/)
    await pressByRole('link', name)

    expect(screen.getByRole('heading', { name })).toBeVisible()
    expect(screen.getByRole('heading', { name: 'Made by' })).toBeVisible()
  },
)

test('check 4: "Used in" lists a recipe in which the item is only an any-of option', async () => {
  await renderApp({ url: 'starladle://item/boar-skull' })

  expect(listRecipeRows()).toContainEqual(expect.stringContaining('Any Edible Bone'))
})

test('check 7: with German names, a German query finds the item and its page is in German', async () => {
  await renderApp()
  await openMorePage('Settings', 'Item name language')
  await pressByRole('radio', 'Deutsch')
  await openTab('Search')

  await enterText('Search items', 'sauerstoff')
  await pressButton(/^Sauerstoff,/)

  expect(screen.getByRole('heading', { name: 'Sauerstoff' })).toBeVisible()
  expect(listRecipeRows()[0]).toMatch(/^Sauerstoff ×\d+ from/)
})
