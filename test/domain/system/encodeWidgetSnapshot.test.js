import { createWidgetSnapshot } from '../../../app/domain/system/widgetSnapshot'
import { encodeWidgetSnapshot } from '../../../app/domain/system/encodeWidgetSnapshot'
import { GLYPH_MAP } from '../../../scripts/dataset/icons'
import { catalog } from '../../support/catalog'

function encodePin(recipeId) {
  const snapshot = createWidgetSnapshot(catalog, [catalog.recipesById.get(recipeId)], 'en')
  return JSON.parse(encodeWidgetSnapshot(snapshot, GLYPH_MAP)).pins[0]
}

test('the snapshot has the first 4 pinned recipes, in order', () => {
  const pinnedRecipes = [5, 3, 1, 4, 2].map(index => catalog.recipes[index])
  const { pins } = createWidgetSnapshot(catalog, pinnedRecipes, 'en')
  expect(pins.map(pin => pin.recipeId)).toEqual([5, 3, 1, 4].map(index => catalog.recipes[index].id))
})

test('the tile of a substance shows its symbol', () => {
  expect(encodePin('refiner-46').tile).toMatchObject({ text: 'Cl', isGlyph: false, cornerGlyph: null })
})

test('the tile of a product shows its glyph', () => {
  const text = String.fromCodePoint(GLYPH_MAP[catalog.itemsById.get('warp-cell').iconKey])
  expect(encodePin('crafting-warp-cell').tile).toMatchObject({ text, isGlyph: true, cornerGlyph: null })
})

test('the tile of an activated metal has the corner mark', () => {
  const cornerGlyph = String.fromCodePoint(GLYPH_MAP['star-four-points'])
  expect(encodePin('refiner-357').tile).toMatchObject({ isGlyph: false, cornerGlyph })
})

test('the accessibility label reads the whole recipe', () => {
  expect(encodePin('refiner-124').accessibilityLabel).toBe(
    '5 Chlorine from 2 Salt and 2 Oxygen, Medium Refiner, 0.36 s',
  )
})

test('every tile colour has the six-digit form that Swift and Kotlin parse', () => {
  const tiles = catalog.recipes.map(recipe => encodePin(recipe.id).tile)
  const colors = tiles.flatMap(tile => [tile.color, tile.foregroundColor])
  expect(colors.filter(color => !/^#[0-9a-f]{6}$/.test(color))).toEqual([])
})
