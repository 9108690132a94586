import { fireEvent, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { sortByKeys } from '../../app/domain/collections'
import { advanceTime } from './renderApp'

const RECIPE_ROW_PATTERN = / ×[\d,]+ from \d/
const ITEM_ROW_PATTERN = / · ([\d,]+ units?|Currency)$/

/** FlashList recycles its cells, so a row's position is the `top` of its cell and not its order in the tree. */
function getCellTop(element) {
  if (!element) return 0
  const { position, top, bottom } = StyleSheet.flatten(element.props.style) ?? {}
  // A stretched control is also absolute, and has a `bottom`.
  const isCell = position === 'absolute' && top !== undefined && bottom === undefined
  return isCell ? top : getCellTop(element.parent)
}

function listLabels(pattern, queries) {
  const elements = sortByKeys(queries.queryAllByLabelText(pattern), element => [getCellTop(element)])
  return elements.map(element => element.props.accessibilityLabel ?? element.props['aria-label'])
}

/** Returns the accessible names of the mounted recipe rows, from top to bottom. */
export function listRecipeRows(queries = screen) {
  return listLabels(RECIPE_ROW_PATTERN, queries)
}

/** Returns the accessible names of the mounted item rows, from top to bottom. */
export function listItemRows(queries = screen) {
  return listLabels(ITEM_ROW_PATTERN, queries)
}

/** Performs a screen reader action on the row whose accessible name matches `rowLabel`. */
export async function performRowAction(rowLabel, actionName, queries = screen) {
  fireEvent(queries.getByLabelText(rowLabel), 'accessibilityAction', { nativeEvent: { actionName } })
  await advanceTime()
}
