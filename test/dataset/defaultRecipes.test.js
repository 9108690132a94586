import { getDefaultRecipe } from '../../app/domain/catalog/catalog'
import { getDefaultOptionId } from '../../app/domain/catalog/ingredients'
import { catalog } from '../support/catalog'

function getAvailability(itemId) {
  return catalog.itemsById.get(itemId).availability
}

/** Adds the materials of the default expansion to `qtyByItemId`. It shares no code with the planner. */
function sumMaterials(itemId, qty, qtyByItemId = {}) {
  const { inputs, output } = getDefaultRecipe(catalog, itemId)
  for (const ingredient of inputs) {
    const inputId = getDefaultOptionId(ingredient)
    const inputQty = ingredient.qty * Math.ceil(qty / output.qty)
    const isGathered = getAvailability(inputId) === 'common' || !getDefaultRecipe(catalog, inputId)
    if (isGathered) qtyByItemId[inputId] = (qtyByItemId[inputId] ?? 0) + inputQty
    else sumMaterials(inputId, inputQty, qtyByItemId)
  }
  return qtyByItemId
}

test.each([
  ['chromatic-metal', ['copper']],
  ['chlorine', ['salt', 'oxygen']],
  ['nanite-cluster', ['runaway-mould']],
  ['glass', ['frost-crystal']],
  ['refined-flour', ['heptaploid-wheat']],
])('the default recipe of %s consumes %j', (itemId, expectedInputIds) => {
  expect(getDefaultRecipe(catalog, itemId).inputs.map(getDefaultOptionId)).toEqual(expectedInputIds)
})

test.each(['copper', 'carbon', 'oxygen', 'ferrite-dust'])('%s is only gathered', itemId => {
  expect(catalog.itemsById.get(itemId)).toMatchObject({ availability: 'common', defaultRecipeId: null })
})

test.each(['living-pearl', 'larval-core', 'storm-crystal', 'crystal-sulphide', 'hexite'])(
  '%s is rare, which excludes it from profit rankings',
  itemId => {
    expect(getAvailability(itemId)).toBe('rare')
  },
)

test('no default recipe lists a rare option before a common one, except the fish of Fish Biscuit', () => {
  const prefersRareOption = ({ options }) =>
    options && getAvailability(options[0]) === 'rare' && options.some(itemId => getAvailability(itemId) === 'common')
  const items = catalog.items.filter(item => getDefaultRecipe(catalog, item.id)?.inputs.some(prefersRareOption))
  expect(items.map(item => item.id)).toEqual(['fish-biscuit'])
})

test('only mission items expand to mission materials', () => {
  const isMissionItem = itemId => catalog.itemsById.get(itemId).group === 'mission-items'
  const targets = catalog.items.filter(item => item.defaultRecipeId && !isMissionItem(item.id))
  const materialIds = targets.flatMap(item => Object.keys(sumMaterials(item.id, 1)))
  expect(materialIds.filter(isMissionItem)).toEqual([])
})
