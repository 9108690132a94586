import { reaction } from 'mobx'

import { listTableBuilders } from '../domain/tableBuilders'

/** The time from launch, or from a change of language, to the first table. The screen is drawn in this time. */
export const BUILD_DELAY_MS = 500
/** One frame, so that input is handled between two tables. */
export const BUILD_INTERVAL_MS = 16

/** Builds the tables of the current search index in the background. Returns a function that stops it. */
export function startTableBuilding(search) {
  let timer

  function scheduleBuilders([buildTable, ...remainingBuilders], delayMs) {
    clearTimeout(timer)
    if (!buildTable) return
    timer = setTimeout(() => {
      buildTable()
      scheduleBuilders(remainingBuilders, BUILD_INTERVAL_MS)
    }, delayMs)
  }

  const disposeReaction = reaction(
    () => search.searchIndex,
    searchIndex => scheduleBuilders(listTableBuilders(searchIndex), BUILD_DELAY_MS),
    { fireImmediately: true },
  )
  return () => {
    disposeReaction()
    clearTimeout(timer)
  }
}
