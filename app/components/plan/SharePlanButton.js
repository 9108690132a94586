import { Share } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { formatPlanText } from '../../domain/plan/planText'
import { IconButton } from '../core/IconButton'

export function SharePlanButton() {
  const { catalog, plan, settings, toast } = useStores()

  async function sharePlan() {
    const message = formatPlanText(catalog, plan.state, plan.result, settings.nameLang)
    try {
      await Share.share({ message })
    } catch {
      toast.show('Couldn’t share the plan. Try again.')
    }
  }

  return <IconButton icon='export-variant' label='Share plan' onPress={sharePlan} />
}
