import { listAlternatives } from '../../../app/domain/plan/alternatives'
import { buildPlan } from '../../../app/domain/plan/buildPlan'
import { catalog } from '../../support/catalog'

function listInPlan(itemId, targets) {
  const { graph } = buildPlan(catalog, { targets })
  return listAlternatives(
    catalog,
    graph,
    itemId,
    targets.find(target => target.itemId === itemId),
  )
}

const listRecipeIds = ({ alternatives }) => alternatives.map(alternative => alternative.recipe.id)

test('a recipe that needs a dependent item is excluded', () => {
  const result = listInPlan('salt', [{ itemId: 'chlorine', qty: 5 }])
  expect(listRecipeIds(result)).toEqual(['refiner-85'])
  expect(result.excludedCount).toBe(1)
})

test('an any-of skips a first option that is a dependent item', () => {
  const { alternatives } = listInPlan('carbon', [{ itemId: 'condensed-carbon', qty: 5 }])
  const { production } = alternatives.find(alternative => alternative.recipe.id === 'refiner-25')
  expect(production.inputs).toEqual([{ itemId: 'cactus-flesh', qty: 1 }])
})

test('the output is not an option of a recipe that would add none of it', () => {
  const { alternatives } = listInPlan('wild-yeast', [{ itemId: 'bread', qty: 1 }])
  expect(alternatives[0].optionIdsByInput).toEqual([['faecium']])
})

test('the current recipe is listed although it is part of a cycle', () => {
  const targets = [
    { itemId: 'chlorine', qty: 5 },
    { itemId: 'salt', qty: 2, recipeId: 'refiner-47' },
  ]
  expect(listRecipeIds(listInPlan('chlorine', targets))).toContain('refiner-124')
})
