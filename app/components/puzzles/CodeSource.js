import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export const TOWER = { icon: 'radio-tower', title: 'Transmission tower' }
export const OBSERVATORY = { icon: 'telescope', title: 'Observatory' }

/** Names the building in the game that has codes in `notation`. */
export function CodeSource({ notation }) {
  const { isLargeText } = useLayout()
  const { icon, title } = notation === 'number' ? TOWER : OBSERVATORY

  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} color='primary' />}
      <Text variant='captionBold' color='primary' style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: SPACING.tight },
  title: { flexShrink: 1, textAlign: 'center' },
})
