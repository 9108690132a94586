import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'

import { useColors } from '../../context/ThemeContext'
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../style/tokens'
import { Icon } from './Icon'

/** `label` is the accessible name. `isFilled` draws the icon on a primary circle. */
export function IconButton({ icon, label, color = 'text', size = 24, isFilled = false, style, ...buttonProps }) {
  const colors = useColors()

  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={() => <Icon name={icon} size={size} color={isFilled ? 'onPrimary' : color} />}
      containerColor={isFilled ? colors.primary : undefined}
      hitSlop={0}
      style={[styles.button, buttonProps.disabled && styles.disabled, style]}
      {...buttonProps}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: MIN_TOUCH_SIZE / 2 },
  disabled: { opacity: DISABLED_OPACITY },
})
