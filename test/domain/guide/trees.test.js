import { addTreeQuantities, collectInputChoices, findNodeRecipe } from '../../../app/domain/guide/trees'
import { catalog } from '../../support/catalog'

const createNode = (itemId, ...children) => ({ itemId, children })

test('the children select the recipe of a node', () => {
  expect(findNodeRecipe(catalog, createNode('chlorine', createNode('salt'))).id).toBe('refiner-46')
})

test('quantities multiply down the tree', () => {
  const tree = createNode('living-glass', createNode('lubricant'), createNode('glass', createNode('frost-crystal')))
  expect(addTreeQuantities(catalog, tree).children[1]).toMatchObject({ qty: 5, children: [{ qty: 200 }] })
})

test('quantities round up to whole batches', () => {
  const tree = createNode('creature-pellets', createNode('carbon'))
  expect(addTreeQuantities(catalog, tree, 7).children[0].qty).toBe(120)
})

test('a tree that equals the default plan has no input choices', () => {
  const tree = createNode('churned-butter', createNode('cream', createNode('fresh-milk')))
  expect(collectInputChoices(catalog, tree)).toEqual({})
})

test('a node with another any-of option has an input choice', () => {
  const tree = createNode('churned-butter', createNode('cream', createNode('wild-milk')))
  expect(collectInputChoices(catalog, tree)).toEqual({ cream: { recipeId: 'cooking-42', optionIds: ['wild-milk'] } })
})
