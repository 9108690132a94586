import { useRef } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useLayout } from '../../context/LayoutContext'
import { useScrollProps } from '../../hooks/useScrollProps'
import { PROSE_MAX_WIDTH, SPACING } from '../../style/tokens'
import { ScreenHeader } from './ScreenHeader'

const SCROLL_EVENT_INTERVAL_MS = 16

/**
 * A header above content that stays clear of the keyboard. On a tablet the content is at most `maxWidth` wide.
 * Use it directly around a FlashList with `useScrollProps`; otherwise use `ScrollScreen`.
 */
export function Screen({ title, headerLeading, headerActions, maxWidth = PROSE_MAX_WIDTH, children }) {
  const { hasRail } = useLayout()

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior='padding'
      style={[styles.screen, hasRail && { maxWidth: maxWidth + 2 * SPACING.screen }]}
    >
      <ScreenHeader title={title} leading={headerLeading} actions={headerActions} />
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  )
}

/** A `Screen` whose children scroll, with the standard gap between them. `scrollRef` and `onScroll` are optional. */
export function ScrollScreen({ scrollRef, onScroll, children, ...screenProps }) {
  const ownRef = useRef(null)
  const ref = scrollRef ?? ownRef
  const scrollProps = useScrollProps(ref)

  return (
    <Screen {...screenProps}>
      <Animated.ScrollView
        ref={ref}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.scrollContent]}
      >
        {children}
      </Animated.ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', alignSelf: 'center' },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.screen },
})
