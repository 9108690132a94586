import { observer } from 'mobx-react-lite'
import { useCallback, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { useNextFrameValue } from '../../hooks/useNextFrameValue'
import { SPACING } from '../../style/tokens'
import { PanelRow } from '../core/PanelRow'
import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { RowList } from '../list/RowList'
import { EditItemButton } from './EditItemButton'
import { GatherProgress } from './GatherProgress'
import { ItemTreeRow } from './ItemTree'
import { PlanActions, TargetListToggle, ViewControl } from './PlanControls'
import { MaterialRow, StackRow } from './StackRows'
import { StepRow } from './StepRow'
import { TargetRow } from './TargetRow'

const PANEL_ROW_TYPES = ['material', 'stack', 'node']
const LIST_FOOTER = <PlanActions />

function renderRowContent(row, onEdit) {
  switch (row.type) {
    case 'target':
      // The key stops a recycled cell from showing the text that was typed for another target.
      return <TargetRow key={row.key} itemId={row.itemId} onEdit={onEdit} />
    case 'targetToggle':
      return <TargetListToggle />
    case 'viewControl':
      return <ViewControl />
    case 'progress':
      return <GatherProgress />
    case 'material':
      return <MaterialRow stack={row.stack} caption={row.caption} onEdit={onEdit} />
    case 'stack':
      return <StackRow stack={row.stack} onEdit={onEdit} />
    case 'step':
      return <StepRow step={row.step} />
    case 'node':
      return (
        <ItemTreeRow
          entry={row.entry}
          caption={row.caption}
          trailing={<EditItemButton itemId={row.entry.node.itemId} onEdit={onEdit} />}
        />
      )
    case 'heading':
      return <SectionHeader title={row.title} />
    case 'note':
      return <Text color='textSecondary'>{row.text}</Text>
  }
}

/** The targets and the selected view as one virtualised list. `onEdit(itemId)` must keep its identity. */
export const PlanList = observer(function PlanList({ onEdit }) {
  const listRef = useRef(null)
  // Each control reads the store and is drawn first. The rows follow in the next frame.
  const rows = useNextFrameValue(useStores().plan.rows)

  const renderRow = useCallback(
    ({ item: row }) =>
      PANEL_ROW_TYPES.includes(row.type) ? (
        <PanelRow
          isFirst={row.isFirst}
          isLast={row.isLast}
          style={[styles.panelRow, row.isFirst && styles.firstPanelRow]}
        >
          {renderRowContent(row, onEdit)}
        </PanelRow>
      ) : (
        <View style={styles.row}>{renderRowContent(row, onEdit)}</View>
      ),
    [onEdit],
  )

  return <RowList listRef={listRef} rows={rows} renderItem={renderRow} ListFooterComponent={LIST_FOOTER} />
})

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap },
  panelRow: { paddingRight: 2 },
  firstPanelRow: { marginTop: SPACING.gap },
})
