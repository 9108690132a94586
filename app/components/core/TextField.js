import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { useLayout } from '../../context/LayoutContext'
import { useAppColorScheme, useColors } from '../../context/ThemeContext'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { FieldError } from './FieldError'
import { Icon } from './Icon'

const MIN_HEIGHT = 48
const UNLIMITED_FONT_SCALE = 0

/** `label` is the accessible name, `trailing` is a control inside the field, and `error` appears below it. */
export function TextField({ label, icon, trailing, error, ...inputProps }) {
  const styles = useStyles()
  const colors = useColors()
  const colorScheme = useAppColorScheme()
  const { isLargeText } = useLayout()

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        {!isLargeText && <Icon name={icon} size={22} style={styles.icon} />}
        <TextInput
          dense
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={UNLIMITED_FONT_SCALE}
          underlineStyle={styles.underline}
          style={styles.input}
          contentStyle={styles.inputContent}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  container: { gap: SPACING.tight },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  icon: { marginLeft: SPACING.card },
  input: { flex: 1, minWidth: 0, backgroundColor: 'transparent' },
  // Paper fixes the height, which clips large text.
  inputContent: {
    height: 'auto',
    minHeight: MIN_HEIGHT,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.card,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.tight,
  },
  underline: { display: 'none' },
}))
