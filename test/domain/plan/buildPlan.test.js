import { buildPlan } from '../../../app/domain/plan/buildPlan'
import { catalog } from '../../support/catalog'

const GATHER = { recipeId: null, optionIds: [] }
const PELLETS = { itemId: 'creature-pellets', qty: 7 }
const WARP_CELL = { itemId: 'warp-cell', qty: 1 }
const MULTIPLIED_CHLORINE = { itemId: 'chlorine', qty: 600, recipeId: 'refiner-125' }

const indexQuantities = stacks => Object.fromEntries(stacks.map(({ itemId, qty }) => [itemId, qty]))

function summarizePlan(targets, options) {
  const { materials, steps, leftovers } = buildPlan(catalog, { targets, ...options })
  return {
    materials: indexQuantities(materials),
    steps: steps.map(step => [step.recipeId, step.batchCount]),
    leftovers: indexQuantities(leftovers),
  }
}

describe('default plans', () => {
  test('a Stasis Device needs 14 materials', () => {
    expect(summarizePlan([{ itemId: 'stasis-device', qty: 1 }]).materials).toEqual({
      sulphurine: 500,
      nitrogen: 500,
      radon: 500,
      'gamma-root': 400,
      'frost-crystal': 300,
      'condensed-carbon': 300,
      solanium: 200,
      'star-bulb': 200,
      'ionised-cobalt': 150,
      'cactus-flesh': 100,
      faecium: 50,
      paraffinium: 50,
      phosphorus: 50,
      dioxite: 50,
    })
  })

  test.each([
    ['warp-cell', 'copper'],
    ['bread', 'heptaploid-wheat'],
  ])('%s expands to %s', (itemId, materialId) => {
    expect(summarizePlan([{ itemId, qty: 1 }]).materials).toHaveProperty(materialId)
  })

  test('the quantity is rounded up to whole batches', () => {
    expect(summarizePlan([PELLETS])).toEqual({
      materials: { carbon: 120 },
      steps: [['crafting-creature-pellets', 2]],
      leftovers: { 'creature-pellets': 3 },
    })
  })

  test.each(['copper', 'pondskipper'])('the target %s is a material', itemId => {
    expect(summarizePlan([{ itemId, qty: 5 }])).toEqual({ materials: { [itemId]: 5 }, steps: [], leftovers: {} })
  })

  test('an ingredient that fills two inputs is summed', () => {
    expect(summarizePlan([{ itemId: 'proto-oil', qty: 1 }]).materials).toEqual({ 'warm-proto-milk': 2 })
  })
})

describe('several targets', () => {
  test('demand is summed before it is rounded up', () => {
    const targets = [
      { itemId: 'chlorine', qty: 2 },
      { itemId: 'chlorine', qty: 3 },
    ]
    expect(summarizePlan(targets).steps).toEqual([['refiner-124', 1]])
  })

  test('a target that is also an intermediate is made in one step', () => {
    expect(summarizePlan([WARP_CELL, { itemId: 'antimatter', qty: 2 }]).steps).toContainEqual([
      'crafting-antimatter',
      3,
    ])
  })

  test('a target that is also a material is made for both uses', () => {
    const { materials } = summarizePlan([WARP_CELL, { itemId: 'condensed-carbon', qty: 100 }])
    expect(materials).toEqual({ carbon: 240, copper: 50, 'ferrite-dust': 50, oxygen: 30 })
  })

  test('Salt and Chlorine that need each other start from Salt, in either order', () => {
    const chlorine = { itemId: 'chlorine', qty: 600 }
    const salt = { itemId: 'salt', qty: 100, recipeId: 'refiner-47' }
    expect(summarizePlan([chlorine, salt]).materials).toEqual({ salt: 260, oxygen: 260 })
    expect(summarizePlan([salt, chlorine]).materials).toEqual({ salt: 260, oxygen: 260 })
  })
})

describe('choices', () => {
  test('a target uses its own recipe', () => {
    expect(summarizePlan([{ itemId: 'chlorine', qty: 600, recipeId: 'refiner-124' }])).toEqual({
      materials: { salt: 240, oxygen: 240 },
      steps: [['refiner-124', 120]],
      leftovers: {},
    })
  })

  test('a held amount reduces the batch count', () => {
    expect(summarizePlan([PELLETS], { heldQuantities: { 'creature-pellets': 2 } }).materials).toEqual({ carbon: 60 })
  })

  test('a gathered intermediate replaces its inputs', () => {
    const { materials } = summarizePlan([WARP_CELL], { choices: { antimatter: GATHER } })
    expect(materials).toEqual({ antimatter: 1, 'ferrite-dust': 50, oxygen: 30 })
  })

  test('an any-of uses the chosen option', () => {
    const choices = { chlorine: { recipeId: 'refiner-141', optionIds: ['kelp-sac', 'pugneum'] } }
    expect(summarizePlan([{ itemId: 'chlorine', qty: 4 }], { choices }).materials).toEqual({
      'kelp-sac': 2,
      pugneum: 2,
    })
  })

  test.each([
    ['an unknown recipe', { recipeId: 'removed', optionIds: [] }],
    ['the recipe of another item', { recipeId: 'refiner-124', optionIds: [] }],
    ['an unknown option', { recipeId: 'crafting-warp-cell', optionIds: ['removed'] }],
  ])('a choice with %s falls back to the default', (_, choice) => {
    expect(summarizePlan([WARP_CELL], { choices: { 'warp-cell': choice } })).toEqual(summarizePlan([WARP_CELL]))
  })
})

describe('a recipe that consumes its own output', () => {
  test('runs in rounds from the input of one batch', () => {
    expect(summarizePlan([MULTIPLIED_CHLORINE])).toEqual({
      materials: { chlorine: 1, oxygen: 240 },
      steps: [1, 6, 36, 77].map(batchCount => ['refiner-125', batchCount]),
      leftovers: { chlorine: 1 },
    })
  })

  test('starts from the held amount', () => {
    expect(summarizePlan([MULTIPLIED_CHLORINE], { heldQuantities: { chlorine: 100 } })).toEqual({
      materials: { oxygen: 200 },
      steps: [['refiner-125', 100]],
      leftovers: {},
    })
  })

  test('may consume it as an any-of option', () => {
    const choices = { chlorine: { recipeId: 'refiner-141', optionIds: ['kelp-sac', 'chlorine'] } }
    expect(summarizePlan([{ itemId: 'chlorine', qty: 8 }], { choices }).materials).toEqual({
      'kelp-sac': 7,
      chlorine: 1,
    })
  })

  test('is not used if it yields no more than it consumes', () => {
    const choices = { 'wild-yeast': { recipeId: 'cooking-1', optionIds: ['wild-yeast'] } }
    expect(summarizePlan([{ itemId: 'wild-yeast', qty: 3 }], { choices }).steps).toEqual([])
  })

  test('gathers an input that is made from that output', () => {
    const { materials } = summarizePlan([{ itemId: 'copper', qty: 100, recipeId: 'refiner-117' }])
    expect(materials).toEqual({ copper: 1, 'chromatic-metal': 99 })
  })
})
