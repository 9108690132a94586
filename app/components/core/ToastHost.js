import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { useBottomInset, useTabBarOffset } from '../../hooks/useBottomInset'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { useMotion } from '../../hooks/useMotion'
import { createStylesHook } from '../../style/createStylesHook'
import { FLOATING_MAX_WIDTH, FLOATING_SHADOW, RADII, RAIL_WIDTH, SPACING } from '../../style/tokens'
import { Button } from './Button'
import { Text } from './Text'

const TOAST_DURATION_MS = 3000
/** For a toast with an action to reach, or with more than `SHORT_MESSAGE_LENGTH` characters to read. */
const LONG_TOAST_DURATION_MS = 6000
const SHORT_MESSAGE_LENGTH = 50
/** A toast covers the screen and does not scroll, so its text stops at the 200% that WCAG requires. */
const MAX_FONT_SCALE = 2

/** Shows and announces the current toast, above the tab bar or the keyboard. */
export const ToastHost = observer(function ToastHost() {
  const styles = useStyles()
  const { current, dismiss } = useStores().toast
  const { entering, exiting } = useMotion()
  const { hasRail, isLargeText } = useLayout()
  const bottomInset = useBottomInset()
  const keyboardInset = useKeyboardHeight() + useTabBarOffset()

  useEffect(() => {
    if (!current) return
    AccessibilityInfo.announceForAccessibility(current.message)
    const isLong = current.action || current.message.length > SHORT_MESSAGE_LENGTH
    const timer = setTimeout(() => dismiss(current), isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [current, dismiss])

  function runAction() {
    dismiss()
    current.action.onPress()
  }

  const position = {
    left: hasRail ? RAIL_WIDTH : 0,
    bottom: Math.max(bottomInset, keyboardInset) + SPACING.gap,
  }

  return (
    <View style={[styles.container, position]}>
      {current && (
        <Animated.View entering={entering} exiting={exiting} style={styles.toast}>
          <Text
            variant='label'
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.message, isLargeText ? styles.wrapsAction : styles.besideAction]}
          >
            {current.message}
          </Text>
          {current.action && (
            <Button
              variant='plain'
              label={current.action.label}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              onPress={runAction}
            />
          )}
        </Animated.View>
      )}
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    paddingVertical: SPACING.tight,
    maxWidth: FLOATING_MAX_WIDTH,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  message: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  besideAction: { flex: 1 },
  wrapsAction: { flexGrow: 1, maxWidth: '100%' },
}))
