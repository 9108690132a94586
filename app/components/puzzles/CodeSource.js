import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export const TOWER = { icon: 'radio-tower', title: 'Transmission tower' }
export const OBSERVATORY = { icon: 'telescope', title: 'Observatory' }

/** Names the building in the game that has codes in `notation`. */
export function CodeSource({ notation }) {
  const { icon, title } = notation === 'number' ? TOWER : OBSERVATORY

  return (
    <View style={styles.row}>
      <Icon name={icon} color='primary' />
      <Text variant='captionBold' color='primary' style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.tight,
  },
  title: { maxWidth: '100%', textAlign: 'center' },
})
