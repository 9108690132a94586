import { Pressable, StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../style/tokens'

/** A pressable area of at least the minimum touch size that dims while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
})
