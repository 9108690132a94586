import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../style/tokens'

/**
 * A `Touchable` for content that its `aria-label` does not repeat verbatim, such as a tile's element symbol. The
 * control is stretched behind `children`, which take no touches and are hidden from the screen reader. The label must
 * start with the visible title and contain every word outside the tiles, so that voice control finds it.
 *
 * `style` positions the whole and must only affect layout, so that React Native flattens that view. `surfaceStyle`
 * paints the control, and `contentStyle` lays out `children`. `overlay` holds absolutely positioned controls, which
 * take their own touches.
 */
export function StretchedTouchable({
  role = 'button',
  style,
  surfaceStyle,
  contentStyle,
  overlay,
  children,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false)
  const pressedStyle = isPressed && styles.pressed

  return (
    <View style={style}>
      <Pressable
        role={role}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[StyleSheet.absoluteFill, surfaceStyle, pressedStyle]}
        {...pressableProps}
      />
      <View aria-hidden style={[styles.content, contentStyle, pressedStyle]}>
        {children}
      </View>
      {overlay}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, pointerEvents: 'none' },
  pressed: { opacity: PRESSED_OPACITY },
})
