import * as fc from 'fast-check'

import { STATIONS } from '../../../app/domain/catalog/stations'
import { buildSearchRows } from '../../../app/domain/rows/searchRows'
import { createSearchIndex } from '../../../app/domain/search/searchIndex'
import { catalog } from '../../support/catalog'

const searchIndex = createSearchIndex(catalog, 'en')
const NO_CRITERIA = { query: '', station: null, groupId: null, pinnedRecipeIds: [], isItemListExpanded: false }

const buildRows = criteria => buildSearchRows(searchIndex, { ...NO_CRITERIA, ...criteria })
const selectRows = (rows, type) => rows.filter(row => row.type === type)
const listRecipes = criteria => selectRows(buildRows(criteria), 'recipe').map(row => row.recipe)

const arbitraryCriteria = fc.record({
  query: fc.constantFrom('', 'a', 'ca', 'salt', 'metal', 'cream', 'cromatic'),
  station: fc.constantFrom(null, ...STATIONS),
  groupId: fc.constantFrom(null, ...catalog.groups.map(group => group.id)),
  pinnedRecipeIds: fc.uniqueArray(fc.constantFrom(...catalog.recipesById.keys())),
  isItemListExpanded: fc.boolean(),
})

describe('with an empty query', () => {
  test('every item is listed', () => {
    expect(selectRows(buildRows(), 'item')).toHaveLength(catalog.items.length)
  })

  test('pinned recipes precede the first letter heading', () => {
    const rows = buildRows({ pinnedRecipeIds: ['crafting-glass', 'refiner-124'] })

    expect(rows.slice(0, 5).map(row => row.title ?? row.key)).toEqual([
      'Refiner',
      'refiner-124',
      'Crafting',
      'crafting-glass',
      'A',
    ])
  })

  test.each([
    ['refiner', 326],
    ['crafting', 136],
    ['cooking', 362],
  ])('the station %s lists its %d recipes', (station, expectedCount) => {
    expect(listRecipes({ station })).toHaveLength(expectedCount)
  })

  test('a station lists pinned recipes, then the others by output name', () => {
    const outputIds = listRecipes({ station: 'crafting', pinnedRecipeIds: ['crafting-glass'] }).map(
      recipe => recipe.output.itemId,
    )

    expect(outputIds.slice(0, 2)).toEqual(['glass', 'acid'])
  })
})

describe('with a query', () => {
  test('three items precede "Show all"', () => {
    expect(
      buildRows({ query: 'carbon' })
        .slice(0, 4)
        .map(row => row.type),
    ).toEqual(['item', 'item', 'item', 'showAll'])
  })

  test('a station lists pinned matches, then recipes that make a match, then recipes that use one', () => {
    const recipes = listRecipes({
      query: 'chlorine',
      station: 'refiner',
      pinnedRecipeIds: ['refiner-125', 'refiner-1'],
    })

    expect(recipes.slice(0, 5).map(recipe => `${recipe.output.qty} ${recipe.output.itemId}`)).toEqual([
      '6 chlorine',
      '5 chlorine',
      '2 chlorine',
      '1 chlorine',
      '2 salt',
    ])
  })

  test.each([
    ['warp cell', 'crafting-warp-cell'],
    ['launch fuel', 'crafting-starship-launch-fuel'],
    ['chlorine', 'refiner-124'],
  ])('"%s" lists its default recipe %s before those of other stations', (query, expectedRecipeId) => {
    expect(listRecipes({ query })[0].id).toBe(expectedRecipeId)
  })

  test('a pin does not change the order of the stations', () => {
    const refinerRecipe = listRecipes({ query: 'warp cell', station: 'refiner' })[0]

    expect(listRecipes({ query: 'warp cell', pinnedRecipeIds: [refinerRecipe.id] })[0].station).toBe('crafting')
  })

  test('a typo is answered under "Closest matches"', () => {
    expect(buildRows({ query: 'clorine' }).slice(0, 2)).toMatchObject([
      { title: 'Closest matches' },
      { itemId: 'chlorine' },
    ])
  })

  test('an item without a recipe at the selected station is not listed', () => {
    expect(buildRows({ query: 'stasis device', station: 'cooking' })).toEqual([])
  })
})

test('every listed recipe satisfies both filters', () => {
  fc.assert(
    fc.property(arbitraryCriteria, criteria => {
      const isExcluded = ({ station, output }) =>
        (criteria.station && station !== criteria.station) ||
        (criteria.groupId && catalog.itemsById.get(output.itemId).group !== criteria.groupId)
      expect(listRecipes(criteria).filter(isExcluded)).toEqual([])
    }),
  )
})

test('row keys are unique', () => {
  fc.assert(
    fc.property(arbitraryCriteria, criteria => {
      const rows = buildRows(criteria)
      expect(new Set(rows.map(row => row.key)).size).toBe(rows.length)
    }),
  )
})
