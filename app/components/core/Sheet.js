import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { createStylesHook } from '../../style/createStylesHook'
import { HEADER_MAX_FONT_SCALE, MOTION_DURATION_MS, PROSE_MAX_WIDTH, RADII, SPACING } from '../../style/tokens'
import { IconButton } from './IconButton'
import { Heading } from './Text'

const DISMISS_DISTANCE = 80

/**
 * A modal bottom card, visible while mounted. Its children scroll. With `hasList` the sheet has its full height and
 * the child is a list that scrolls by itself. `onBack` adds a Back button for a second page, and handles Android Back.
 */
export function Sheet({ title, langCode, onClose, onBack, hasList = false, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const dragOffset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))

  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose)
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }))
    })

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onBack ?? onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior='padding'
          style={[styles.container, { paddingTop: insets.top + SPACING.section }]}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            onAccessibilityEscape={onBack ?? onClose}
            style={[styles.card, hasList && styles.fullHeight, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  {onBack && <IconButton icon='arrow-left' label='Back' onPress={onBack} style={styles.backButton} />}
                  <Heading
                    variant='title'
                    langCode={langCode}
                    maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </Heading>
                  <IconButton icon='close' label='Close' color='textSecondary' onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {hasList ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createStylesHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PROSE_MAX_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.gap,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: SPACING.tight, paddingLeft: SPACING.screen },
  backButton: { marginLeft: -SPACING.gap },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
}))
