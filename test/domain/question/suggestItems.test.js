import { suggestItems } from '../../../app/domain/question/suggestItems'
import { getSearchIndex } from '../../fixtures/searchIndexes'

const suggestNames = question => suggestItems(getSearchIndex('en'), question).map(item => item.names.en)

test.each(['How do I make Zzqx?', 'жжж'])('suggests 5 items for the distant text "%s"', question => {
  expect(suggestNames(question)).toHaveLength(5)
})

test('ignores question words', () => {
  expect(suggestNames('what is the recipe for zzqx')).toEqual(suggestNames('zzqx'))
})

test('lists the names that contain the text first', () => {
  expect(suggestNames('how do i make a quantum').slice(0, 2)).toEqual(['Quantum Computer', 'Quantum Processor'])
})

test('ranks a name with more than two typos first', () => {
  expect(suggestNames('how do i make mikroprosesser')[0]).toBe('Microprocessor')
})

test('suggests a shared name once', () => {
  expect(new Set(suggestNames('how do i make elixir')).size).toBe(5)
})

test.each(['', '???', 'how do i make'])('suggests nothing for %j', question => {
  expect(suggestNames(question)).toEqual([])
})
