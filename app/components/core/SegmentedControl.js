import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Selects one of `options`, each `{ value, label, icon }`. `icon` is optional. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()

  return (
    <View role='radiogroup' aria-label={label} style={[styles.control, !isLargeText && styles.horizontal]}>
      {options.map(option => {
        const isSelected = option.value === value
        const color = isSelected ? 'background' : 'text'
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant={isSelected ? 'labelBold' : 'label'} color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  control: { overflow: 'hidden', borderRadius: RADII.control, backgroundColor: colors.surface },
  horizontal: { flexDirection: 'row' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    padding: SPACING.tight,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.textSecondary },
  label: { flexShrink: 1, textAlign: 'center' },
}))
