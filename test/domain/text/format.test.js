import { formatCount, formatDuration, formatList } from '../../../app/domain/text/format'

test.each([
  [0.36, '0.36 s'],
  [0.36 * 50, '18 s'],
  [60, '1 min'],
  [90, '1 min 30 s'],
  [119.6, '2 min'],
  [3599.7, '1 h'],
  [5400, '1 h 30 min'],
])('formatDuration(%d) is "%s"', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText)
})

test.each([
  [0, '0 recipes'],
  [1, '1 recipe'],
  [1200, '1,200 recipes'],
])('formatCount(%d) is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'recipe')).toBe(expectedText)
})

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList(%j) is "%s"', (phrases, expectedText) => {
  expect(formatList(phrases)).toBe(expectedText)
})
