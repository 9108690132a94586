import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useLayout } from '../../context/LayoutContext'
import { createStylesHook } from '../../style/createStylesHook'
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'text', plain: 'primary' }

/**
 * `variant` is `primary`, `secondary` or `plain`. This uses Paper's ripple and not its Button, whose label is limited
 * to one line and is truncated at large text sizes. At those sizes `icon` is omitted, so the label has the full width.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...rippleProps
}) {
  const styles = useStyles()
  const { isLargeText } = useLayout()

  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...rippleProps}
    >
      <View style={styles.content}>
        {icon && !isLargeText && <Icon name={icon} size={18} color={LABEL_COLORS[variant]} />}
        <Text
          variant='labelBold'
          color={LABEL_COLORS[variant]}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const useStyles = createStylesHook(colors => ({
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: RADII.control },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}))
