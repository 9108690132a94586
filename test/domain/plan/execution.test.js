import * as fc from 'fast-check'

import { getProducingRecipes } from '../../../app/domain/catalog/catalog'
import { getOptionIds } from '../../../app/domain/catalog/ingredients'
import { buildPlan } from '../../../app/domain/plan/buildPlan'
import { ItemCounter } from '../../../app/domain/plan/ItemCounter'
import { buildPlanTrees, flattenTree } from '../../../app/domain/plan/itemTree'
import { MAX_QUANTITY } from '../../../app/domain/quantity'
import { catalog } from '../../support/catalog'
import { listExecutionErrors } from './executePlan'

const PROPERTY_OPTIONS = { numRuns: 500 }

const listPlanErrors = request => listExecutionErrors(buildPlan(catalog, request), request)
const selectElement = (values, seed) => values[seed % values.length]

/** Applies each edit to an item of the plan so far, with any of its recipes, including those that form a cycle. */
function createRequest([targets, edits]) {
  const request = { targets, choices: {}, heldQuantities: {} }
  for (const { itemSeed, recipeSeed, optionSeed, heldQty } of edits) {
    const itemId = selectElement(buildPlan(catalog, request).graph.sortedItemIds, itemSeed)
    const recipe = selectElement([...getProducingRecipes(catalog, itemId), null], recipeSeed)
    const optionIds = recipe?.inputs.map(ingredient => selectElement(getOptionIds(ingredient), optionSeed))
    request.choices[itemId] = { recipeId: recipe?.id ?? null, optionIds }
    request.heldQuantities[itemId] = heldQty
  }
  return request
}

const quantityArbitrary = fc.integer({ min: 1, max: MAX_QUANTITY })
const targetArbitrary = fc
  .tuple(fc.constantFrom(...catalog.recipes), quantityArbitrary, fc.boolean())
  .map(([recipe, qty, hasRecipe]) => ({
    itemId: recipe.output.itemId,
    qty,
    recipeId: hasRecipe ? recipe.id : undefined,
  }))
const editArbitrary = fc.record({
  itemSeed: fc.nat(),
  recipeSeed: fc.nat(),
  optionSeed: fc.nat(),
  heldQty: fc.oneof(fc.constant(0), fc.nat(5), quantityArbitrary),
})
const requestArbitrary = fc
  .tuple(
    fc.uniqueArray(targetArbitrary, { minLength: 1, maxLength: 6, selector: target => target.itemId }),
    fc.array(editArbitrary, { maxLength: 30, size: 'max' }),
  )
  .map(createRequest)

test.each([1, 7, MAX_QUANTITY])('the default plan for %i of every item executes', qty => {
  expect(catalog.items.flatMap(item => listPlanErrors({ targets: [{ itemId: item.id, qty }] }))).toEqual([])
})

test('no default plan gathers its own producible target', () => {
  const gathersTarget = ({ id }) =>
    buildPlan(catalog, { targets: [{ itemId: id, qty: 1 }] }).materials.some(material => material.itemId === id)
  expect(catalog.items.filter(item => item.defaultRecipeId && gathersTarget(item))).toEqual([])
})

test('the plan for every recipe executes', () => {
  const targets = catalog.recipes.map(recipe => ({ itemId: recipe.output.itemId, qty: 100, recipeId: recipe.id }))
  expect(targets.flatMap(target => listPlanErrors({ targets: [target] }))).toEqual([])
})

test('a plan with random targets, choices and held amounts executes', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      expect(listPlanErrors(request)).toEqual([])
    }),
    PROPERTY_OPTIONS,
  )
})

test('the trees of a random plan add up to the quantity of each gathered item', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      const plan = buildPlan(catalog, request)
      const isGathered = ({ itemId }) => !plan.graph.productions.get(itemId)
      const stacks = buildPlanTrees(plan, request.targets)
        .flatMap(flattenTree)
        .map(({ node }) => ({ itemId: node.itemId, qty: node.qty - node.heldQty }))
      const totals = new ItemCounter(stacks.filter(isGathered)).listStacks()
      expect(new Set(totals)).toEqual(new Set(plan.materials.filter(isGathered)))
    }),
    PROPERTY_OPTIONS,
  )
})
