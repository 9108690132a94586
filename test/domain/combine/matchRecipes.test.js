import * as fc from 'fast-check'

import { getOptionIds } from '../../../app/domain/catalog/ingredients'
import { listMissingItemIds, matchHeldItems, matchRecipesTakingAll } from '../../../app/domain/combine/matchRecipes'
import { catalog } from '../../support/catalog'

const listRecipeIds = matches => matches.map(match => match.recipe.id)
const findMatch = (matches, recipeId) => matches.find(match => match.recipe.id === recipeId)

const commonItemIds = catalog.items.filter(item => item.availability === 'common').map(item => item.id)
const heldItemIdsArbitrary = fc.shuffledSubarray(commonItemIds, { minLength: 1, maxLength: 8 })

describe('matchRecipesTakingAll', () => {
  test('Salt and Oxygen lead to Chlorine', () => {
    const [match] = matchRecipesTakingAll(catalog, ['oxygen', 'salt'])
    expect(match).toMatchObject({ recipe: { id: 'refiner-124' }, missingInputs: [], margin: 755 })
  })

  test('an exact fit precedes a recipe with a better margin that lacks an input', () => {
    const [exactMatch, partialMatch] = matchRecipesTakingAll(catalog, ['nitrogen', 'salt'])
    expect(exactMatch.missingInputs).toEqual([])
    expect(partialMatch.missingInputs).toHaveLength(1)
    expect(partialMatch.margin).toBeGreaterThan(exactMatch.margin)
  })

  test('two options of one any-of are not taken together', () => {
    expect(listRecipeIds(matchRecipesTakingAll(catalog, ['oxygen', 'salt']))).not.toContain('refiner-141')
  })

  test('an item moves to another input if a later item fits only the first', () => {
    const recipe = {
      id: 'overlapping',
      inputs: [
        { kind: 'anyOf', options: ['carbon', 'gold'], qty: 1 },
        { kind: 'item', itemId: 'carbon', qty: 1 },
      ],
      output: { itemId: 'salt', qty: 1 },
    }
    const oneRecipeCatalog = { ...catalog, consumingRecipesByItemId: new Map([['carbon', [recipe]]]) }
    expect(matchRecipesTakingAll(oneRecipeCatalog, ['carbon', 'gold'])[0].optionIds).toEqual(['gold', 'carbon'])
  })

  test('a repeated item id counts once', () => {
    expect(matchRecipesTakingAll(catalog, ['salt', 'oxygen', 'salt'])).toEqual(
      matchRecipesTakingAll(catalog, ['salt', 'oxygen']),
    )
  })

  test.each([
    ['unrelated items', ['bread', 'uranium']],
    ['more items than any recipe takes', commonItemIds],
    ['no items', []],
  ])('finds nothing for %s', (_, itemIds) => {
    expect(matchRecipesTakingAll(catalog, itemIds)).toEqual([])
  })
})

describe('matchHeldItems', () => {
  test('the complete matches are the recipes whose every input is held', () => {
    fc.assert(
      fc.property(heldItemIdsArbitrary, heldItemIds => {
        const isHeld = ingredient => getOptionIds(ingredient).some(itemId => heldItemIds.includes(itemId))
        const expectedIds = catalog.recipes.filter(recipe => recipe.inputs.every(isHeld)).map(recipe => recipe.id)
        expect(listRecipeIds(matchHeldItems(catalog, heldItemIds).completeMatches).sort()).toEqual(expectedIds.sort())
      }),
    )
  })

  test('adding the missing item completes each match that lacks one', () => {
    const heldItemIds = ['oxygen', 'cream', 'pie-case']
    const incompleteMatches = matchHeldItems(catalog, heldItemIds).oneMissingMatches.filter(match => {
      const { completeMatches } = matchHeldItems(catalog, [...heldItemIds, match.missingInputs[0].itemId])
      return !findMatch(completeMatches, match.recipe.id)
    })
    expect(incompleteMatches).toEqual([])
  })

  test('every list has the best margin first', () => {
    fc.assert(
      fc.property(heldItemIdsArbitrary, heldItemIds => {
        for (const matches of Object.values(matchHeldItems(catalog, heldItemIds))) {
          const margins = matches.map(match => match.margin)
          expect(margins).toEqual([...margins].sort((marginA, marginB) => marginB - marginA))
        }
      }),
    )
  })

  test('an any-of is priced by the held option', () => {
    const { completeMatches } = matchHeldItems(catalog, ['kelp-sac', 'salt'])
    expect(findMatch(completeMatches, 'refiner-141').margin).toBe(2 * 205 - 41 - 101)
  })

  test('an any-of uses the cheapest of several held options', () => {
    const { completeMatches } = matchHeldItems(catalog, ['kelp-sac', 'chlorine', 'pugneum'])
    expect(findMatch(completeMatches, 'refiner-141').optionIds).toEqual(['kelp-sac', 'pugneum'])
  })

  test('one fish fills three seafood inputs', () => {
    const { completeMatches } = matchHeldItems(catalog, ['pondskipper'])
    expect(findMatch(completeMatches, 'cooking-1296').optionIds).toEqual(Array(3).fill('pondskipper'))
  })

  test('a match that lacks two items names both', () => {
    const [match] = matchHeldItems(catalog, ['quantum-processor']).twoMissingMatches
    expect(listMissingItemIds(match)).toEqual(['cryogenic-chamber', 'iridesite'])
  })
})
