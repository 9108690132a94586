import { StyleSheet } from 'react-native'

import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** Five labels share one line. On iOS a long press shows the label in the large content viewer. */
const LABEL_MAX_FONT_SCALE = 1.15

export function TabButton({ label, icon, isSelected, onPress, style }) {
  return (
    <Touchable
      role='tab'
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <Icon name={icon} size={22} color={isSelected ? 'primary' : 'textSecondary'} />
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1 },
})
