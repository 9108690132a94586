import { createCatalog } from '../../../app/domain/catalog/catalog'
import { resolveFigures } from '../../../app/domain/guide/figures'
import { editRecord } from '../../dataset/editDataset'
import { catalog } from '../../support/catalog'

test.each([
  ['{{value:stasis-device}}', '15,600,000 units'],
  ['{{materials:antimatter}}', '50 [[copper]] and 20 [[condensed-carbon]]'],
  ['{{inputs:refiner-125}}', '1 [[chlorine]] and 2 [[oxygen]]'],
  ['{{output:refiner-125}}', '6 [[chlorine]]'],
  ['{{inputValue:refiner-125}}', '273 units'],
  ['{{outputValue:refiner-125}}', '1,230 units'],
  ['{{margin:refiner-125}}', '957 units'],
  ['{{inputsPerHour:refiner-52}}', '30,000 [[runaway-mould]]'],
  ['{{outputPerHour:refiner-52}}', '6,000'],
])('%s reads "%s"', (figure, expectedText) => {
  expect(resolveFigures(catalog, figure)).toBe(expectedText)
})

test('a figure follows a dataset update', () => {
  const updatedCatalog = createCatalog(editRecord('items', 'chlorine', { baseValue: 602 }))
  expect(resolveFigures(updatedCatalog, 'Worth {{value:chlorine}}.')).toBe('Worth 602 units.')
})
