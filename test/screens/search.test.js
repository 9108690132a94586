import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { listItemRows, listRecipeRows } from '../support/queries'
import { advanceTime, enterText, pressButton, renderApp } from '../support/renderApp'

const enterQuery = query => enterText('Search items', query)
const getSearchField = () => screen.getByLabelText('Search items')

beforeEach(() => renderApp())

test('an empty query lists items from A', () => {
  expect(listItemRows()[0]).toMatch(/^Aberrant Duskfin,/)
})

test.each(['', 'a'])('the query "%s" mounts at most 40 rows', async query => {
  await enterQuery(query)

  expect(listItemRows().length + listRecipeRows().length).toBeLessThanOrEqual(40)
})

test('"Show all" lists the remaining items', async () => {
  await enterQuery('carbon')

  await pressButton(/^Show all/)

  expect(listItemRows().length).toBeGreaterThan(3)
})

test('a group chip limits the list to that group', async () => {
  await pressButton('Fuel')

  expect(new Set(listItemRows().map(label => label.match(/, ([^,]+) · /)[1]))).toEqual(new Set(['Fuel']))
})

test('a station hides and clears a group that has no recipe there', async () => {
  await pressButton('Fossils')

  await pressButton('Crafting')

  expect(screen.queryByRole('button', { name: 'Fossils' })).toBeNull()
  expect(screen.getByText('136 recipes')).toBeVisible()
})

test('"Clear filters" keeps a query that only the chips excluded', async () => {
  await pressButton('Cooking')
  await enterQuery('stasis device')

  await pressButton('Clear filters')

  expect(listItemRows()[0]).toMatch(/^Stasis Device,/)
})

test('"Clear filters" removes a query that matches nothing', async () => {
  await enterQuery('zzqxzzqx')
  expect(screen.getByText('No items match')).toBeVisible()

  await pressButton('Clear filters')

  expect(getSearchField()).toHaveDisplayValue('')
})

test('the no-match message mentions the filters while a chip is selected', async () => {
  await pressButton('Cooking')

  await enterQuery('stasis device')

  expect(screen.getByText('Check the spelling, or search without the filters.')).toBeVisible()
})

test('the no-match message omits the filters while no chip is selected', async () => {
  await enterQuery('zzqxzzqx')

  expect(screen.getByText('Check the spelling, or type less of the name.')).toBeVisible()
})

test('an oversized query is kept and gets a message', async () => {
  const query = 'a'.repeat(100_000)

  await enterQuery(query)

  expect(screen.getByText('Shorten your search to 100 characters.')).toBeVisible()
  expect(getSearchField()).toHaveProp('value', query)
})

test('the result counts are announced after typing stops', async () => {
  await enterQuery('stasis device')

  await advanceTime(1000)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 item, 1 recipe')
})
