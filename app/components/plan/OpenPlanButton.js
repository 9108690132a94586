import { useOpenPage } from '../../hooks/useOpenPage'
import { IconButton } from '../core/IconButton'

export function OpenPlanButton() {
  const openPage = useOpenPage()
  return <IconButton icon='format-list-checks' label='Open plan' onPress={() => openPage('Plan')} />
}
