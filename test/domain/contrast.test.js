import { getContrastRatio, getForegroundColor } from '../../app/domain/contrast'
import { COLORS } from '../../app/style/tokens'
import { catalog } from '../support/catalog'

const MIN_TEXT_CONTRAST = 4.5
const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'success', 'error']
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceElevated']
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(textToken => BACKGROUND_TOKENS.map(backgroundToken => [textToken, backgroundToken])),
  ['onPrimary', 'primary'],
]

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the contrast of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#ffffff')).toBeCloseTo(expectedRatio)
})

describe.each(Object.entries(COLORS))('the %s theme', (colorScheme, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has enough contrast', (textToken, backgroundToken) => {
    expect(getContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})

test('every item tile has enough contrast', () => {
  const failingItems = catalog.items.filter(
    ({ color }) => getContrastRatio(getForegroundColor(color), color) < MIN_TEXT_CONTRAST,
  )

  expect(failingItems.map(item => item.id)).toEqual([])
})
