import { buildPlan } from '../../../app/domain/plan/buildPlan'
import { buildPlanTrees, flattenTree } from '../../../app/domain/plan/itemTree'
import { catalog } from '../../support/catalog'

function formatTree(target) {
  const targets = [target]
  const [tree] = buildPlanTrees(buildPlan(catalog, { targets }), targets)
  return flattenTree(tree).map(({ node, depth }) => `${'  '.repeat(depth)}${node.qty} ${node.itemId}`)
}

test('a tree spans crafting and refining', () => {
  expect(formatTree({ itemId: 'antimatter', qty: 2 })).toEqual([
    '2 antimatter',
    '  50 chromatic-metal',
    '    100 copper',
    '  40 condensed-carbon',
  ])
})

test('a child has the quantity of whole batches', () => {
  expect(formatTree({ itemId: 'creature-pellets', qty: 1 })).toEqual(['1 creature-pellets', '  60 carbon'])
})

test('the starting stock of a recipe that consumes its own output is a leaf', () => {
  expect(formatTree({ itemId: 'chlorine', qty: 600, recipeId: 'refiner-125' })).toEqual([
    '600 chlorine',
    '  1 chlorine',
    '  240 oxygen',
  ])
})
