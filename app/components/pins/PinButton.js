import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoreContext'
import { useTogglePin } from '../../hooks/useTogglePin'
import { IconButton } from '../core/IconButton'

export const PinButton = observer(function PinButton({ recipeId }) {
  const isPinned = useStores().pins.isPinned(recipeId)
  const togglePin = useTogglePin(recipeId)

  if (isPinned) return <IconButton icon='pin' color='primary' label='Unpin recipe' onPress={togglePin} />
  return <IconButton icon='pin-outline' label='Pin recipe' onPress={togglePin} />
})
