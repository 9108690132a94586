import { observable, runInAction } from 'mobx'

import * as tableBuilders from '../../app/domain/tableBuilders'
import { BUILD_DELAY_MS, BUILD_INTERVAL_MS, startTableBuilding } from '../../app/store/tableBuilding'

function startBuilding() {
  const builtTables = []
  jest
    .spyOn(tableBuilders, 'listTableBuilders')
    .mockImplementation(searchIndex => [1, 2].map(number => () => builtTables.push(`${searchIndex} ${number}`)))
  const search = observable({ searchIndex: 'en' })
  return { builtTables, search, stopBuilding: startTableBuilding(search) }
}

afterEach(() => jest.restoreAllMocks())

test('builds nothing while the first screen is drawn', () => {
  const { builtTables } = startBuilding()

  jest.advanceTimersByTime(BUILD_DELAY_MS - 1)

  expect(builtTables).toEqual([])
})

test('builds one table per interval', () => {
  const { builtTables } = startBuilding()

  jest.advanceTimersByTime(BUILD_DELAY_MS)
  expect(builtTables).toEqual(['en 1'])
  jest.advanceTimersByTime(BUILD_INTERVAL_MS)
  expect(builtTables).toEqual(['en 1', 'en 2'])
})

test('a new search index replaces the remaining tables of the previous one', () => {
  const { builtTables, search } = startBuilding()
  jest.advanceTimersByTime(BUILD_DELAY_MS)

  runInAction(() => (search.searchIndex = 'de'))
  jest.runAllTimers()

  expect(builtTables).toEqual(['en 1', 'de 1', 'de 2'])
})

test('builds nothing after it is stopped', () => {
  const { builtTables, stopBuilding } = startBuilding()

  stopBuilding()
  jest.runAllTimers()

  expect(builtTables).toEqual([])
})
