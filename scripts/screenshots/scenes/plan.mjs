import { tapByRole } from '../../preview/touch.mjs'

const STASIS_DEVICE = { itemId: 'stasis-device', qty: 1 }
const WARP_CELLS = { itemId: 'warp-cell', qty: 5 }
const FISH_BISCUIT = { itemId: 'fish-biscuit', qty: 1 }
const COOKED_PELLETS = { itemId: 'creature-pellets', qty: 7, recipeId: 'cooking-551' }
const LARGE_TARGETS = [
  { itemId: 'runaway-mould', qty: 9999 },
  { itemId: 'stasis-device', qty: 9999 },
]

const selectView = name => page => tapByRole(page, 'radio', name)
const tapButton = name => page => tapByRole(page, 'button', name)
const editFirstTarget = tapButton(/, change target$/)
const openOptions = tapButton(/Swap: 239 options/)
const searchOptions = query => page => page.getByRole('searchbox', { name: 'Search 239 options' }).fill(query)

const scrollToView = page =>
  page.getByRole('radio', { name: 'Tree' }).evaluate(element => element.scrollIntoView({ block: 'start' }))

const scrollToSwap = page =>
  page.getByRole('button', { name: /Swap: / }).evaluate(element => element.scrollIntoView({ block: 'center' }))

function createRecords(state) {
  return { plan: { targets: [], choices: {}, heldQuantities: {}, checkedQuantities: {}, ...state } }
}

/** A scene that opens the Plan screen with the stored `state`, then runs each of `actions`. */
function createScene(name, state, ...actions) {
  async function prepare(page) {
    for (const action of [tapButton('Open plan'), ...actions]) await action(page)
  }
  return { name, records: createRecords(state), prepare }
}

export const scenes = [
  createScene('plan-empty', {}),
  createScene('plan-gather', {
    targets: [STASIS_DEVICE, WARP_CELLS],
    checkedQuantities: { nitrogen: 500, radon: 500 },
  }),
  createScene('plan-steps', { targets: [WARP_CELLS] }, selectView('Steps')),
  createScene('plan-tree', { targets: [STASIS_DEVICE] }, selectView('Tree')),
  createScene(
    'plan-tree-deep',
    { targets: [{ itemId: 'heart-of-the-sun', qty: 1 }] },
    selectView('Tree'),
    scrollToView,
  ),
  createScene('plan-complete', {
    targets: [{ itemId: 'creature-pellets', qty: 7 }],
    heldQuantities: { carbon: 20 },
    checkedQuantities: { carbon: 100 },
  }),
  createScene('plan-all-held', { targets: [WARP_CELLS], heldQuantities: { 'warp-cell': 5 } }),
  createScene('plan-no-steps', { targets: [{ itemId: 'copper', qty: 250 }] }, selectView('Steps')),
  createScene(
    'plan-rounds',
    { targets: [{ itemId: 'chlorine', qty: 600, recipeId: 'refiner-125' }] },
    selectView('Steps'),
  ),
  createScene('plan-many-targets', { targets: [...LARGE_TARGETS, WARP_CELLS, FISH_BISCUIT] }),
  createScene('plan-millions', { targets: LARGE_TARGETS }, scrollToView),
  createScene('plan-sheet', { targets: [COOKED_PELLETS] }, editFirstTarget),
  createScene('plan-sheet-swap', { targets: [COOKED_PELLETS] }, editFirstTarget, scrollToSwap),
  createScene('plan-options', { targets: [FISH_BISCUIT] }, editFirstTarget, openOptions),
  createScene('plan-options-empty', { targets: [FISH_BISCUIT] }, editFirstTarget, openOptions, searchOptions('zzqx')),
  createScene('plan-undo', { targets: [STASIS_DEVICE, WARP_CELLS] }, tapButton(/^Remove/)),
  { name: 'plan-badge', records: createRecords({ targets: LARGE_TARGETS }) },
  {
    name: 'plan-limit',
    path: '/item/runaway-mould',
    records: createRecords({ targets: LARGE_TARGETS }),
    prepare: tapButton('Add to plan'),
  },
]
