import { StyleSheet, View } from 'react-native'

import { HEADER_MAX_FONT_SCALE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export function Streak({ count }) {
  const isActive = count > 0

  return (
    <View style={styles.row}>
      <Icon name='fire' color={isActive ? 'primary' : 'textSecondary'} />
      <Text variant={isActive ? 'labelBold' : 'label'} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        Streak {count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: SPACING.gap },
})
