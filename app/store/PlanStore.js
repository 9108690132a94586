import { actionBound, computed, computedStruct, makeObservable, observable, observableRef } from 'mobx'
import * as v from 'valibot'

import { buildPlan } from '../domain/plan/buildPlan'
import { buildGatherRows, buildStepRows, buildTargetRows, buildTreeRows } from '../domain/plan/planRows'
import * as planState from '../domain/plan/planState'
import { MAX_HELD_QUANTITY, MAX_QUANTITY, MIN_QUANTITY } from '../domain/quantity'

function createQuantitySchema(maxQuantity) {
  return v.pipe(v.number(), v.integer(), v.minValue(MIN_QUANTITY), v.maxValue(maxQuantity))
}

const PLAN_RECORD = {
  key: 'plan',
  schema: v.object({
    targets: v.array(
      v.object({ itemId: v.string(), qty: createQuantitySchema(MAX_QUANTITY), recipeId: v.optional(v.string()) }),
    ),
    choices: v.record(v.string(), v.object({ recipeId: v.nullable(v.string()), optionIds: v.array(v.string()) })),
    heldQuantities: v.record(v.string(), createQuantitySchema(MAX_HELD_QUANTITY)),
    checkedQuantities: v.record(v.string(), v.number()),
  }),
  defaultValue: planState.EMPTY_PLAN_STATE,
  migrations: [],
}

export class PlanStore {
  /** The stored record. It is immutable, so an earlier value can be passed to `restoreRemoved`. */
  state = PLAN_RECORD.defaultValue
  /** `gather`, `steps` or `tree`. */
  view = 'gather'
  isTargetListExpanded = false

  #catalog
  #records

  constructor({ catalog, records }) {
    this.#catalog = catalog
    this.#records = records
    makeObservable(this, {
      state: observableRef,
      view: observable,
      isTargetListExpanded: observable,
      request: computedStruct,
      result: computed,
      rows: computed,
      targetCount: computed,
      checkedCount: computed,
      hasChoices: computed,
      applyRecord: actionBound,
      selectView: actionBound,
      toggleTargetList: actionBound,
      addTarget: actionBound,
      setTargetQty: actionBound,
      removeTarget: actionBound,
      setChoice: actionBound,
      setHeldQty: actionBound,
      toggleChecked: actionBound,
      resetChoices: actionBound,
      clearPlan: actionBound,
      restoreRemoved: actionBound,
    })
  }

  /** The input of `buildPlan`. It is compared by structure, so checking a material rebuilds nothing. */
  get request() {
    const { targets, choices, heldQuantities } = this.state
    return { targets, choices, heldQuantities }
  }

  get result() {
    return buildPlan(this.#catalog, this.request)
  }

  get rows() {
    return [...buildTargetRows(this.request.targets, this.isTargetListExpanded), ...this.#buildViewRows()]
  }

  get targetCount() {
    return this.state.targets.length
  }

  get checkedCount() {
    return this.result.materials.filter(material => planState.isChecked(this.state, material)).length
  }

  get hasChoices() {
    return Object.keys({ ...this.state.choices, ...this.state.heldQuantities }).length > 0
  }

  findTarget(itemId) {
    return planState.findTarget(this.request, itemId)
  }

  /** The computed value notifies only the row whose material changed. */
  isChecked(material) {
    return computed(() => planState.isChecked(this.state, material)).get()
  }

  async load() {
    this.applyRecord(await this.#records.load(PLAN_RECORD))
  }

  applyRecord(record) {
    this.state = planState.filterItems(record, itemId => this.#catalog.itemsById.has(itemId))
  }

  selectView(view) {
    this.view = view
  }

  toggleTargetList() {
    this.isTargetListExpanded = !this.isTargetListExpanded
  }

  addTarget(target, inputChoices) {
    this.#saveState(planState.addTarget(this.state, target, inputChoices))
  }

  setTargetQty(itemId, qty) {
    this.#saveState(planState.setTargetQty(this.state, itemId, qty))
  }

  removeTarget(itemId) {
    const state = planState.removeTarget(this.state, itemId)
    this.#saveState(planState.removeUnused(state, buildPlan(this.#catalog, state)))
  }

  setChoice(itemId, choice) {
    this.#saveState(planState.setChoice(this.#catalog, this.state, itemId, choice))
  }

  setHeldQty(itemId, qty) {
    this.#saveState(planState.setHeldQty(this.state, itemId, qty))
  }

  toggleChecked(material) {
    this.#saveState(planState.toggleChecked(this.state, material))
  }

  resetChoices() {
    this.#saveState({ ...this.state, choices: {}, heldQuantities: {} })
  }

  clearPlan() {
    this.#saveState(planState.EMPTY_PLAN_STATE)
  }

  restoreRemoved(previousState) {
    this.#saveState(planState.restoreRemoved(this.state, previousState))
  }

  #buildViewRows() {
    if (this.view === 'steps') return buildStepRows(this.#catalog, this.result)
    if (this.view === 'tree') return buildTreeRows(this.#catalog, this.result, this.request.targets)
    return buildGatherRows(this.result)
  }

  #saveState(state) {
    this.state = state
    this.#records.save(PLAN_RECORD, this.state)
  }
}
