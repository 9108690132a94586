import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext } from 'react'

import { useStores } from '../../context/StoreContext'
import { getItemName } from '../../domain/catalog/itemNames'
import { formatAddedMessage } from '../../domain/plan/planText'
import { playHaptic } from '../../haptics'
import { Button } from '../core/Button'

/** Adds `qty` of `itemId` to the plan. The optional `recipeId` and `inputChoices` replace the default recipes. */
export function AddToPlanButton({ itemId, qty = 1, recipeId, inputChoices, ...buttonProps }) {
  const { catalog, plan, settings, toast } = useStores()
  // The toast outlives this screen and its tab, so its action navigates from the root, in whichever stack has focus.
  const rootNavigation = useContext(NavigationContainerRefContext)

  function addToPlan() {
    const previousQty = plan.findTarget(itemId)?.qty ?? 0
    playHaptic()
    plan.addTarget({ itemId, qty, recipeId }, inputChoices)
    toast.show(formatAddedMessage(getItemName(catalog, itemId, settings.nameLang), previousQty, qty), {
      label: 'View plan',
      onPress: () => rootNavigation.navigate('Plan', undefined, { pop: true }),
    })
  }

  return <Button icon='playlist-plus' label='Add to plan' onPress={addToPlan} {...buttonProps} />
}
