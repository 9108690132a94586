import * as fc from 'fast-check'

import { createCookbookAnswer } from '../../../app/domain/ask/cookbookAnswer'
import { STATIONS } from '../../../app/domain/catalog/stations'
import { listTopProfits } from '../../../app/domain/profit/topProfits'
import { formatPlainText } from '../../../app/domain/text/itemLinks'
import { catalog } from '../../support/catalog'
import { createAnswer, getText } from './answerHelpers'

const MALFORMED_TEXT_PATTERN = /undefined|null|false|NaN|Infinity|∞|\[|\]| {2}| [.,]|[^.]$/

describe('use', () => {
  test('scales the first recipe to the quantity held', () => {
    expect(getText('use', ['hadal-core'], { quantity: 15 })).toMatch(/^Refine 15 Hadal Core into 750 Nanite Cluster/)
  })

  test('prefers nanites to another single-input product', () => {
    expect(getText('use', ['larval-core'])).toMatch(/^Refine 1 Larval Core into 50 Nanite Cluster/)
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

  test('names what a third ingredient would make', () => {
    expect(getText('combine', ['gold', 'silver'])).toMatch(/ With Indium as well, they make Chromatic Metal\.$/)
  })

  test('limits the batches by the scarcer item', () => {
    expect(getText('combine', ['salt', 'oxygen'], { quantity: 100, secondItemQuantity: 40 })).toMatch(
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

  test('notes the hourly margin of a refiner recipe in units', () => {
    expect(createAnswer('profit', ['oxygen']).citations[0].note).toBe('+9,570,000 units an hour')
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
    secondItemQuantity: quantity,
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
