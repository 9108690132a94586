import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useItemName } from '../../hooks/useItemName'
import { IconButton } from '../core/IconButton'

/** The trailing button of a row. At large text sizes it moves to the corner, so the name keeps the full width. */
export const EditItemButton = observer(function EditItemButton({ itemId, onEdit }) {
  const { name } = useItemName(itemId)
  const { isLargeText } = useLayout()

  return (
    <IconButton
      icon='tune-variant'
      size={18}
      color='textSecondary'
      label={`Change ${name}`}
      onPress={() => onEdit(itemId)}
      style={isLargeText ? styles.corner : styles.centered}
    />
  )
})

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  corner: { position: 'absolute', top: 0, right: 0 },
})
