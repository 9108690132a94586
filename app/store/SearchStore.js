import { actionBound, computed, makeObservable, observable } from 'mobx'

import { buildSearchRows } from '../domain/rows/searchRows'
import { createSearchIndex } from '../domain/search/searchIndex'

/** The Search screen's state. It lives here so that it survives rotation and a change of layout. */
export class SearchStore {
  query = ''
  station = null
  groupId = null
  isItemListExpanded = false

  #catalog
  #settings
  #listOrder

  constructor({ catalog, settings, listOrder }) {
    this.#catalog = catalog
    this.#settings = settings
    this.#listOrder = listOrder
    makeObservable(this, {
      query: observable,
      station: observable,
      groupId: observable,
      isItemListExpanded: observable,
      searchIndex: computed({ keepAlive: true }),
      rows: computed,
      availableGroups: computed,
      setQuery: actionBound,
      selectStation: actionBound,
      toggleGroup: actionBound,
      expandItemList: actionBound,
      resetSearch: actionBound,
      clearFilters: actionBound,
    })
  }

  /** The index for the name language, shared by every feature that matches names. */
  get searchIndex() {
    return createSearchIndex(this.#catalog, this.#settings.nameLang)
  }

  get rows() {
    const { query, station, groupId, isItemListExpanded } = this
    const { pinnedRecipeIds } = this.#listOrder
    return buildSearchRows(this.searchIndex, { query, station, groupId, pinnedRecipeIds, isItemListExpanded })
  }

  /** The groups that have recipes at the selected station. */
  get availableGroups() {
    return this.#catalog.groups.filter(group => !this.station || group.stations.includes(this.station))
  }

  setQuery(query) {
    this.query = query
    this.isItemListExpanded = false
  }

  selectStation(station) {
    this.station = station
    if (!this.availableGroups.some(group => group.id === this.groupId)) this.groupId = null
  }

  toggleGroup(groupId) {
    this.groupId = this.groupId === groupId ? null : groupId
  }

  expandItemList() {
    this.isItemListExpanded = true
  }

  /** Clears both chips and sets the query. */
  resetSearch(query = '') {
    this.station = null
    this.groupId = null
    this.setQuery(query)
  }

  /** Clears both chips, and the query too if it matches nothing without them. */
  clearFilters() {
    this.resetSearch(this.query)
    if (this.rows.length === 0) this.setQuery('')
  }
}
