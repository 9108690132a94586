import { autorun } from 'mobx'

import { PlanStore } from '../../app/store/PlanStore'
import { RecordStorage } from '../../app/store/RecordStorage'
import { FakeStorage } from '../fakes/FakeStorage'
import { catalog } from '../support/catalog'

const PELLETS = { itemId: 'creature-pellets', qty: 20 }
const GATHER = { recipeId: null, optionIds: [] }

async function loadStore(storage = new FakeStorage()) {
  const plan = new PlanStore({ catalog, records: new RecordStorage({ storage, onSaveError: jest.fn() }) })
  await plan.load()
  return plan
}

/** Returns a store whose only material, Carbon, is checked. */
async function createCheckedStore(storage) {
  const plan = await loadStore(storage)
  plan.addTarget(PELLETS)
  plan.toggleChecked(plan.result.materials[0])
  return plan
}

test('the whole state loads from storage', async () => {
  const storage = new FakeStorage()
  const plan = await createCheckedStore(storage)
  plan.addTarget({ itemId: 'warp-cell', qty: 2, recipeId: 'refiner-250' })
  plan.setChoice('chromatic-metal', GATHER)
  plan.setHeldQty('sodium', 30_000)
  await jest.advanceTimersByTimeAsync(0)

  expect((await loadStore(storage)).state).toEqual(plan.state)
})

test('a stored target that is missing from the dataset is omitted', async () => {
  const value = {
    targets: [{ itemId: 'removed', qty: 1 }, PELLETS],
    choices: {},
    heldQuantities: {},
    checkedQuantities: {},
  }
  const plan = await loadStore(new FakeStorage({ plan: JSON.stringify({ version: 1, value }) }))

  expect(plan.state.targets).toEqual([PELLETS])
})

test('adding a target with a recipe replaces the choice for that item', async () => {
  const plan = await loadStore()
  plan.addTarget({ itemId: 'chlorine', qty: 1 })
  plan.setChoice('chlorine', GATHER)

  plan.addTarget({ itemId: 'chlorine', qty: 1, recipeId: 'refiner-46' })

  expect(plan.result.materials).toEqual([{ itemId: 'salt', qty: 4 }])
})

test('the input choices of a new target do not replace an existing choice', async () => {
  const plan = await loadStore()
  plan.addTarget({ itemId: 'pastry', qty: 1 })
  plan.setChoice('cream', GATHER)

  plan.addTarget({ itemId: 'churned-butter', qty: 1 }, { cream: { recipeId: 'cooking-42', optionIds: ['wild-milk'] } })

  expect(plan.state.choices).toEqual({ cream: GATHER })
})

test('choosing the default again leaves no choice', async () => {
  const plan = await createCheckedStore()
  plan.setChoice('carbon', { recipeId: 'refiner-14', optionIds: ['oxygen'] })

  plan.setChoice('carbon', GATHER)

  expect(plan.hasChoices).toBe(false)
})

test('a material is unchecked when its required quantity increases', async () => {
  const plan = await createCheckedStore()

  plan.setTargetQty(PELLETS.itemId, 21)

  expect(plan.checkedCount).toBe(0)
})

test('a material stays checked when a lower quantity is typed digit by digit', async () => {
  const plan = await createCheckedStore()

  plan.setTargetQty(PELLETS.itemId, 1)
  plan.setTargetQty(PELLETS.itemId, 15)

  expect(plan.checkedCount).toBe(1)
})

test('checking a material does not rebuild the rows', async () => {
  const plan = await createCheckedStore()
  const observedRows = []
  const dispose = autorun(() => observedRows.push(plan.rows))

  plan.toggleChecked(plan.result.materials[0])
  dispose()

  expect(observedRows).toHaveLength(1)
})

test('a removed target leaves no state for a later target', async () => {
  const plan = await createCheckedStore()
  plan.setHeldQty('carbon', 10)

  plan.removeTarget(PELLETS.itemId)

  expect(plan.state).toEqual({ targets: [], choices: {}, heldQuantities: {}, checkedQuantities: {} })
})

test('restoring a cleared plan keeps a target that was added since', async () => {
  const plan = await createCheckedStore()
  const previousState = plan.state
  const bread = { itemId: 'bread', qty: 1 }
  plan.clearPlan()
  plan.addTarget(bread)

  plan.restoreRemoved(previousState)

  expect(plan.state).toEqual({ ...previousState, targets: [bread, PELLETS] })
})
