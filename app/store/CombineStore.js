import { actionBound, computed, makeObservable, observable, observableRef } from 'mobx'

import { removeDuplicates, toggleValue } from '../domain/collections'
import { buildCombineRows } from '../domain/combine/combineRows'
import { matchHeldItems } from '../domain/combine/matchRecipes'
import { suggestFirstItemIds, suggestNextItemIds } from '../domain/combine/suggestItems'

/** The state of a Combine page: the items that the player holds, and the query for the next one. It is not stored. */
export class CombineStore {
  heldItemIds
  query = ''

  #catalog

  constructor({ catalog, heldItemIds = [] }) {
    this.#catalog = catalog
    this.heldItemIds = heldItemIds
    makeObservable(this, {
      heldItemIds: observableRef,
      query: observable,
      hasQuery: computed,
      matches: computed,
      rows: computed,
      suggestedItemIds: computed,
      setQuery: actionBound,
      setHeldItemIds: actionBound,
      addItem: actionBound,
      toggleItem: actionBound,
    })
  }

  get hasQuery() {
    return this.query.trim() !== ''
  }

  get matches() {
    return matchHeldItems(this.#catalog, this.heldItemIds)
  }

  get rows() {
    return buildCombineRows(this.#catalog, this.matches)
  }

  get suggestedItemIds() {
    if (this.heldItemIds.length === 0) return suggestFirstItemIds(this.#catalog)
    return suggestNextItemIds(this.matches)
  }

  isHeld(itemId) {
    return this.heldItemIds.includes(itemId)
  }

  setQuery(query) {
    this.query = query
  }

  /** Also clears the query, which shows the results. */
  setHeldItemIds(heldItemIds) {
    this.heldItemIds = heldItemIds
    this.query = ''
  }

  addItem(itemId) {
    this.setHeldItemIds(removeDuplicates([...this.heldItemIds, itemId]))
  }

  toggleItem(itemId) {
    this.setHeldItemIds(toggleValue(this.heldItemIds, itemId))
  }
}
