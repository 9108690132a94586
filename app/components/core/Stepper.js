import { useRef, useState } from 'react'
import { TextInput, useWindowDimensions, View } from 'react-native'

import { useAppColorScheme } from '../../context/ThemeContext'
import { MAX_QUANTITY, MIN_QUANTITY, parseQuantity } from '../../domain/quantity'
import { formatNumber } from '../../domain/text/format'
import { createStylesHook } from '../../style/createStylesHook'
import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '../../style/tokens'
import { FieldError } from './FieldError'
import { IconButton } from './IconButton'

/** At font scale 1. */
const CHARACTER_WIDTH = 10

/** A whole number from `min` to `max`, stepped or typed. `onChange` receives valid values only. */
export function Stepper({ label, value, onChange, min = MIN_QUANTITY, max = MAX_QUANTITY }) {
  const styles = useStyles()
  const colorScheme = useAppColorScheme()
  const { fontScale } = useWindowDimensions()
  const [typedText, setTypedText] = useState(null)
  const valueBeforeTyping = useRef(value)
  const isInvalid = Boolean(typedText) && parseQuantity(typedText, min, max) === null

  function changeText(text) {
    if (typedText === null) valueBeforeTyping.current = value
    setTypedText(text)
    const quantity = parseQuantity(text, min, max)
    if (quantity !== null) onChange(quantity)
    // Typing 20000 passes through the valid 2000, which must not remain as the value.
    else if (text !== '') onChange(valueBeforeTyping.current)
  }

  function stepBy(difference) {
    setTypedText(null)
    onChange(value + difference)
  }

  return (
    <View style={styles.container}>
      <View style={[styles.stepper, isInvalid && styles.invalid]}>
        <IconButton
          icon='minus'
          size={20}
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => stepBy(-1)}
        />
        <TextInput
          aria-label={label}
          value={typedText ?? formatNumber(value)}
          inputMode='numeric'
          enterKeyHint='done'
          keyboardAppearance={colorScheme}
          selectTextOnFocus
          onChangeText={changeText}
          onBlur={() => setTypedText(null)}
          style={[styles.input, { width: formatNumber(max).length * CHARACTER_WIDTH * fontScale }]}
        />
        <IconButton
          icon='plus'
          size={20}
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
      <FieldError message={isInvalid ? `Enter ${formatNumber(min)} to ${formatNumber(max)}` : null} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  container: { alignItems: 'flex-start', gap: SPACING.tight, maxWidth: '100%' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceElevated,
  },
  invalid: { borderColor: colors.error },
  input: {
    flexShrink: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.bodyBold.fontFamily,
    fontSize: TEXT_STYLES.bodyBold.fontSize,
    color: colors.text,
  },
}))
