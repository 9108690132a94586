import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { useOpenSearch } from '../../hooks/useOpenSearch'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { SegmentedControl } from '../core/SegmentedControl'
import { useUndoableRemoval } from './useUndoableRemoval'

const VIEW_OPTIONS = [
  { value: 'gather', label: 'Gather', icon: 'pickaxe' },
  { value: 'steps', label: 'Steps', icon: 'format-list-numbered' },
  { value: 'tree', label: 'Tree', icon: 'file-tree-outline' },
]

export const ViewControl = observer(function ViewControl() {
  const { view, selectView } = useStores().plan

  return (
    <View style={styles.viewControl}>
      <SegmentedControl label='Plan view' options={VIEW_OPTIONS} value={view} onChange={selectView} />
    </View>
  )
})

export const TargetListToggle = observer(function TargetListToggle() {
  const { isTargetListExpanded, targetCount, toggleTargetList } = useStores().plan

  return (
    <Button
      variant='plain'
      icon={isTargetListExpanded ? 'chevron-up' : 'chevron-down'}
      label={isTargetListExpanded ? 'Show fewer' : `Show all ${targetCount}`}
      aria-expanded={isTargetListExpanded}
      onPress={toggleTargetList}
      style={styles.toggle}
    />
  )
})

export const PlanActions = observer(function PlanActions() {
  const { plan } = useStores()
  const openSearch = useOpenSearch()
  const removeWithUndo = useUndoableRemoval()
  const actions = [
    { label: 'Add an item', icon: 'plus', onPress: openSearch },
    plan.hasChoices && {
      label: 'Reset choices',
      icon: 'restore',
      onPress: () => removeWithUndo('Recipes and amounts reset', plan.resetChoices),
    },
    { label: 'Clear plan', icon: 'trash-can-outline', onPress: () => removeWithUndo('Plan cleared', plan.clearPlan) },
  ].filter(Boolean)

  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button key={action.label} variant='secondary' style={styles.action} {...action} />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  viewControl: { paddingVertical: SPACING.tight },
  toggle: { marginVertical: -SPACING.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, paddingTop: SPACING.section },
  action: { flexGrow: 1 },
})
