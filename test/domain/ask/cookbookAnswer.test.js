import * as fc from 'fast-check'

import { createCookbookAnswer } from '../../../app/domain/ask/cookbookAnswer'
import { STATIONS } from '../../../app/domain/catalog/stations'
import { listTopProfits } from '../../../app/domain/profit/topProfits'
import { formatPlainText } from '../../../app/domain/text/itemLinks'
import { catalog } from '../../support/catalog'

const MALFORMED_TEXT_PATTERN = /undefined|null|false|NaN|Infinity|∞|\[|\]| {2}| [.,]|[^.]$/

function createAnswer(intent, itemIds, fields) {
  return createCookbookAnswer(catalog, { intent, itemIds, quantity: null, ...fields })
}

function getText(...question) {
  return formatPlainText(createAnswer(...question).text, catalog, 'en')
}

describe('make', () => {
  test.each([
    ['antimatter', 'Craft 1 Antimatter from 25 Chromatic Metal and 20 Condensed Carbon. That is worth 5,233 units.'],
    ['chlorine', 'Refine 2 Salt and 2 Oxygen into 5 Chlorine in a Medium Refiner. There are 3 other recipes for it.'],
    ['bread', 'Put 1 Dough in the Nutrient Processor to make 1 Bread. That is worth 5,200 units.'],
  ])('gives the default recipe of %s as an instruction', (itemId, expected) => {
    expect(getText('make', [itemId])).toBe(expected)
  })

  test.each([
    ['abyssal-stew', '1 Raw Steak (or a substitute) and 1 Hypnotic Eye (or Horrifying Mush)'],
    ['fish-and-rice', '1 of any seafood and 1 Kelp Rice'],
    ['seafood-stew', '2 of any cooked seafood (split between 2 slots)'],
  ])('abbreviates the any-of inputs of %s', (itemId, expected) => {
    expect(getText('make', [itemId])).toContain(expected)
  })

  test('rounds a quantity up to whole batches and reports the leftovers', () => {
    expect(getText('make', ['creature-pellets'], { quantity: 7 })).toBe(
      'Craft 10 Creature Pellets from 120 Carbon. That is 2 batches, with 3 left over.',
    )
  })

  test('scales the citation to the quantity', () => {
    const { citations } = createAnswer('make', ['chlorine'], { quantity: 600 })
    expect(citations[0]).toEqual({ recipeId: 'refiner-124', batchCount: 120 })
  })

  test('lists the materials for a quantity of an item with several steps', () => {
    expect(getText('make', ['warp-cell'], { quantity: 5 })).toContain(
      'From scratch, that takes 250 Copper, 250 Ferrite Dust, 150 Oxygen and 100 Condensed Carbon.',
    )
  })

  test('says where to get a gathered item before any recipe', () => {
    expect(getText('make', ['carbon'])).toMatch(/^Carbon – .* with the Mining Laser\. You can also refine /)
  })

  test('does not recommend a recipe that needs the gathered item itself', () => {
    expect(getText('make', ['copper'])).not.toContain('You can also')
  })

  test('reads "refine" as a use of an item that only makes itself', () => {
    expect(getText('make', ['copper'], { quantity: 500, station: 'refiner' })).toMatch(
      /^Refine 500 Copper into 250 Chromatic Metal/,
    )
  })

  test('gives both directions of "refine" for a gathered item', () => {
    expect(getText('make', ['carbon'], { station: 'refiner' })).toMatch(
      /into 2 Carbon.* itself gives Condensed Carbon\.$/,
    )
  })

  test('uses a recipe that fits the named refiner', () => {
    expect(getText('make', ['chlorine'], { station: 'refiner', refinerSize: 1 })).toMatch(
      /^Refine 2 Salt into 1 Chlorine/,
    )
  })

  test('says when the named station cannot make the item', () => {
    expect(getText('make', ['antimatter'], { station: 'refiner' })).toMatch(
      /^You can’t make Antimatter in a refiner\. Craft/,
    )
  })

  test('has a plan target with the requested quantity', () => {
    const { planTarget } = createAnswer('make', ['chlorine'], { quantity: 7 })
    expect(planTarget).toEqual({ itemId: 'chlorine', qty: 7, recipeId: 'refiner-124' })
  })

  test('has no plan target above the maximum quantity of a plan', () => {
    expect(createAnswer('make', ['chlorine'], { quantity: 10_000 }).planTarget).toBeNull()
  })
})

describe('make from a named ingredient', () => {
  test('uses the recipe that takes the ingredient', () => {
    expect(getText('make', ['nanite-cluster', 'platinum'])).toMatch(/^Refine 35 Platinum into 1 Nanite Cluster/)
  })

  test('scales to the output quantity', () => {
    expect(getText('make', ['chromatic-metal', 'copper'], { quantity: 500 })).toBe(
      'Refine 1,000 Copper into 500 Chromatic Metal in a Portable Refiner. That is 500 batches and takes 3 min.',
    )
  })

  test('rounds an ingredient quantity down to whole batches', () => {
    expect(getText('make', ['chromatic-metal', 'copper'], { ingredientQuantity: 501 })).toMatch(
      /^Refine 500 Copper into 250 /,
    )
  })

  test('reports an ingredient quantity below one batch', () => {
    expect(getText('make', ['nanite-cluster', 'platinum'], { ingredientQuantity: 10 })).toContain(
      'You are 25 Platinum short.',
    )
  })

  test('cites each step of a refining chain with its own batch count', () => {
    const { citations } = createAnswer('make', ['nanite-cluster', 'residual-goop'], { quantity: 100 })
    expect(citations.map(citation => citation.batchCount)).toEqual([500, 500, 500, 100])
  })

  test('scales a refining chain to the ingredient quantity', () => {
    expect(getText('make', ['magnetised-ferrite', 'ferrite-dust'], { ingredientQuantity: 201 })).toMatch(
      /^Refine 200 Ferrite Dust into Pure Ferrite, then into 100 Magnetised Ferrite\./,
    )
  })

  test('totals an ingredient of an earlier step', () => {
    expect(getText('make', ['warp-cell', 'copper'], { quantity: 5 })).toContain('takes 250 Copper in all')
  })

  test('scales to the quantity of an ingredient of an earlier step', () => {
    expect(getText('make', ['warp-cell', 'copper'], { ingredientQuantity: 520 })).toMatch(
      /^Craft 10 Warp Cell.* 500 Copper in all/,
    )
  })

  test('refines the ingredient into a material that the item needs', () => {
    expect(getText('make', ['antimatter', 'carbon'])).toContain('To start, refine 40 Carbon into 20 Condensed Carbon')
  })

  test('says when the ingredient has no part in the item', () => {
    expect(getText('make', ['bread', 'uranium'])).toMatch(/^No recipe makes Bread directly from Uranium\. Put 1 Dough/)
  })
})

describe('use', () => {
  test('scales the first recipe to the quantity held', () => {
    expect(getText('use', ['hadal-core'], { quantity: 15 })).toMatch(/^Refine 15 Hadal Core into 750 Nanite Cluster/)
  })

  test('follows a refining chain that ends in nanites', () => {
    expect(getText('use', ['residual-goop'])).toContain('Living Slime, then Runaway Mould, then Nanite Cluster.')
  })

  test('lists the first products of a common ingredient and counts the rest', () => {
    expect(getText('use', ['refined-flour'])).toBe(
      'Use Refined Flour to make Dough, Pastry, Sugar Dough, Cake Batter and 6 other items.',
    )
  })

  test('lists everyday products before mission items', () => {
    expect(getText('use', ['carbon'])).not.toContain('Pirate Map')
  })

  test('skips a recipe that changes nothing', () => {
    expect(getText('use', ['wild-yeast'])).not.toContain('to make 1 Wild Yeast')
  })

  test('narrows the citations to the named station', () => {
    const { citations } = createAnswer('use', ['carbon'], { station: 'cooking' })
    expect(new Set(citations.map(({ recipeId }) => catalog.recipesById.get(recipeId).station))).toEqual(
      new Set(['cooking']),
    )
  })

  test('describes an item that no recipe takes', () => {
    expect(getText('use', ['warp-cell'])).toMatch(/hyperdrive.* No refiner, crafting or cooking recipe takes it\.$/)
  })
})

describe('combine', () => {
  test.each([
    [['gold', 'silver'], /^Refine 1 Gold and 1 Silver into 1 Platinum/],
    [['kelp-sac', 'salt'], /^Refine 1 Kelp Sac and 1 Salt into 2 Chlorine/],
    [['quantum-processor', 'iridesite'], /need a third ingredient\. Craft 1 Stasis Device/],
    [['gold', 'silver', 'bread'], /^No recipe takes all of those together, but you can refine 1 Gold and 1 Silver/],
    [['bread', 'uranium'], /^No recipe takes Bread and Uranium together\.$/],
  ])('answers %j', (itemIds, expected) => {
    expect(getText('combine', itemIds)).toMatch(expected)
  })

  test('limits the batches by the scarcer item', () => {
    expect(getText('combine', ['salt', 'oxygen'], { quantity: 100, ingredientQuantity: 40 })).toMatch(
      /^Refine 40 Salt and 40 Oxygen into 100 Chlorine/,
    )
  })
})

describe('value', () => {
  test('multiplies the value by the quantity', () => {
    expect(getText('value', ['chlorine'], { quantity: 9999 })).toContain(
      '9,999 Chlorine is 2,049,795 units, at 205 each',
    )
  })

  test('gives nanites no value', () => {
    expect(getText('value', ['nanite-cluster'])).toBe(
      'Nanite Cluster is a currency of its own, so it has no value in units.',
    )
  })
})

describe('profit', () => {
  test('cites the top of the ranking in order', () => {
    const expectedIds = listTopProfits(catalog).map(entry => entry.recipe.id)
    expect(createAnswer('profit', []).citations.map(citation => citation.recipeId)).toEqual(expectedIds.slice(0, 4))
  })

  test('states the margin of the best recipe for an item', () => {
    expect(getText('profit', ['oxygen'])).toMatch(/1 Chlorine and 2 Oxygen into 6 Chlorine.* gains 957 units/)
  })

  test('states what making the named quantity earns', () => {
    expect(getText('profit', ['circuit-board'], { quantity: 50 })).toMatch(
      /^Making 50 Circuit Board gains 30,312,500 units/,
    )
  })

  test('gives a rare find no hourly rate', () => {
    expect(getText('profit', ['living-pearl'])).not.toContain('an hour')
  })

  test('advises selling an item that no recipe improves', () => {
    expect(getText('profit', ['liquid-sun'])).toMatch(/^Sell 1 Liquid Sun as it is/)
  })

  test('answers a question about nanites with how to make them', () => {
    expect(getText('profit', ['nanite-cluster'])).toBe(getText('make', ['nanite-cluster']))
  })
})

test.each(['make', 'use', 'value', 'profit'])('the %s answer of every item is well-formed text', intent => {
  const texts = catalog.items.map(item => getText(intent, [item.id]))
  expect(texts.filter(text => MALFORMED_TEXT_PATTERN.test(text))).toEqual([])
})

test('any parsed question gives well-formed text and whole batch counts', () => {
  const commonIds = catalog.items.filter(item => item.availability === 'common').map(item => item.id)
  const itemId = fc.oneof(fc.constantFrom(...commonIds, 'nanite-cluster'), fc.constantFrom(...catalog.itemsById.keys()))
  const quantity = fc.option(fc.integer({ min: 1, max: 1e9 }), { freq: 2 })
  const parsedQuestion = fc.record({
    intent: fc.constantFrom('make', 'use', 'combine', 'value', 'profit'),
    itemIds: fc.uniqueArray(itemId, { minLength: 1, maxLength: 4 }),
    quantity,
    ingredientQuantity: quantity,
    station: fc.constantFrom(null, null, ...STATIONS),
    refinerSize: fc.constantFrom(null, null, null, 1, 2, 3),
  })

  fc.assert(
    fc.property(parsedQuestion, question => {
      const { text, citations } = createCookbookAnswer(catalog, question)
      expect(formatPlainText(text, catalog, 'en')).not.toMatch(MALFORMED_TEXT_PATTERN)
      expect(citations.filter(({ batchCount }) => !Number.isInteger(batchCount) || batchCount < 1)).toEqual([])
    }),
    { numRuns: 2000 },
  )
})
