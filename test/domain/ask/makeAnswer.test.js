import { createAnswer, getText } from './answerHelpers'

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

  test('gives the description as written for a gathered item without a recipe', () => {
    expect(getText('make', ['storm-crystal'])).toMatch(/^Storm Crystal – a valuable crystal .* planets\. Find it with /)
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

  test('gives one instruction for each of several products', () => {
    const fields = { hasSeveralProducts: true, quantity: 2, secondItemQuantity: 3 }
    expect(getText('make', ['glass', 'metal-plating'], fields)).toBe(
      'Craft 2 Glass from 80 Frost Crystal. Craft 3 Metal Plating from 150 Ferrite Dust.',
    )
  })

  test('gives one clause for each of three products', () => {
    expect(getText('make', ['glass', 'metal-plating', 'gold'], { hasSeveralProducts: true })).toBe(
      'Craft 1 Glass from 40 Frost Crystal; craft 1 Metal Plating from 50 Ferrite Dust; gather Gold.',
    )
  })

  test('keeps the quantity of a gathered item among three products', () => {
    expect(getText('make', ['gold', 'copper', 'glass'], { hasSeveralProducts: true, quantity: 5 })).toMatch(
      /^Gather 5 Gold; gather Copper; craft/,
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
    expect(getText('make', ['chromatic-metal', 'copper'], { secondItemQuantity: 501 })).toMatch(
      /^Refine 500 Copper into 250 /,
    )
  })

  test('reports an ingredient quantity below one batch', () => {
    expect(getText('make', ['nanite-cluster', 'platinum'], { secondItemQuantity: 10 })).toContain(
      'You are 25 Platinum short.',
    )
  })

  test('cites each step of a refining chain with its own batch count', () => {
    const { citations } = createAnswer('make', ['nanite-cluster', 'residual-goop'], { quantity: 100 })
    expect(citations.map(citation => citation.batchCount)).toEqual([500, 500, 500, 100])
  })

  test('scales a refining chain to the ingredient quantity', () => {
    expect(getText('make', ['magnetised-ferrite', 'ferrite-dust'], { secondItemQuantity: 201 })).toMatch(
      /^Refine 200 Ferrite Dust into Pure Ferrite, then into 100 Magnetised Ferrite\./,
    )
  })

  test('totals an ingredient of an earlier step', () => {
    expect(getText('make', ['warp-cell', 'copper'], { quantity: 5 })).toContain('takes 250 Copper in all')
  })

  test('scales to the quantity of an ingredient of an earlier step', () => {
    expect(getText('make', ['warp-cell', 'copper'], { secondItemQuantity: 520 })).toMatch(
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
