import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'

import { EmptyState } from '../components/core/EmptyState'
import { KeepAwake } from '../components/core/KeepAwake'
import { Screen, ScrollScreen } from '../components/core/Screen'
import { PlanItemSheet } from '../components/plan/PlanItemSheet'
import { PlanList } from '../components/plan/PlanList'
import { SharePlanButton } from '../components/plan/SharePlanButton'
import { useStores } from '../context/StoreContext'
import { useIsScreenVisible } from '../hooks/useIsScreenVisible'
import { useOpenSearch } from '../hooks/useOpenSearch'

export const PlanScreen = observer(function PlanScreen() {
  const { plan } = useStores()
  const openSearch = useOpenSearch()
  // A deep link can switch tabs while the sheet is open, and a modal would cover the linked page.
  const isVisible = useIsScreenVisible()
  const [editedItemId, setEditedItemId] = useState(null)

  const editItem = useCallback(itemId => {
    Keyboard.dismiss()
    setEditedItemId(itemId)
  }, [])

  // The plan can lose the item meanwhile, through the Plan page of another tab.
  if (editedItemId && !plan.result.graph.productions.has(editedItemId)) setEditedItemId(null)

  if (plan.targetCount === 0) {
    return (
      <ScrollScreen title='Plan'>
        <EmptyState
          title='Nothing planned yet'
          message='Tap “Add to plan” on any item to see what to gather and what to make first.'
          action={{ label: 'Find an item', icon: 'magnify', onPress: openSearch }}
        />
      </ScrollScreen>
    )
  }

  return (
    <Screen title='Plan' headerActions={<SharePlanButton />}>
      <KeepAwake />
      <PlanList onEdit={editItem} />
      {isVisible && editedItemId && <PlanItemSheet itemId={editedItemId} onClose={() => setEditedItemId(null)} />}
    </Screen>
  )
})
