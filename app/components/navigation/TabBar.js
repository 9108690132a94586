import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayout } from '../../context/LayoutContext'
import { useTabBarOffset } from '../../hooks/useBottomInset'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { createStylesHook } from '../../style/createStylesHook'
import { FLOATING_MAX_WIDTH, FLOATING_SHADOW, RADII, RAIL_WIDTH, SPACING, TAB_BAR_HEIGHT } from '../../style/tokens'
import { Mark } from '../core/Mark'
import { TabButton } from './TabButton'

function TabButtons({ state, descriptors, navigation, style, selectedStyle }) {
  function pressTab(route, isSelected) {
    // The event lets the active tab pop its stack and scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (!isSelected) navigation.navigate(route.name)
  }

  return state.routes.map((route, index) => {
    const { title, tabIconName } = descriptors[route.key].options
    const isSelected = index === state.index
    return (
      <TabButton
        key={route.key}
        label={title}
        icon={tabIconName}
        isSelected={isSelected}
        onPress={() => pressTab(route, isSelected)}
        style={[style, isSelected && selectedStyle]}
      />
    )
  })
}

function FloatingTabBar(tabProps) {
  const styles = useStyles()
  const offset = useTabBarOffset()
  if (useKeyboardHeight() > 0) return null

  return (
    <View style={[styles.floatingContainer, { paddingBottom: offset }]}>
      <View style={[styles.mask, { height: offset + RADII.card }]} />
      <View role='tablist' style={styles.bar}>
        <TabButtons {...tabProps} style={styles.barTab} selectedStyle={styles.selectedBarTab} />
      </View>
    </View>
  )
}

function NavigationRail(tabProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.rail, { paddingTop: insets.top + SPACING.gap, paddingBottom: insets.bottom + SPACING.gap }]}>
      <Mark width={52} />
      <View role='tablist' aria-orientation='vertical' style={styles.railTabs}>
        <TabButtons {...tabProps} style={styles.railTab} selectedStyle={styles.selectedRailTab} />
      </View>
    </View>
  )
}

/** A floating bar on a phone and a rail on a tablet. */
export function TabBar(tabProps) {
  return useLayout().hasRail ? <NavigationRail {...tabProps} /> : <FloatingTabBar {...tabProps} />
}

const useStyles = createStylesHook(colors => ({
  floatingContainer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Hides the rows that scroll between the bar and the bottom of the window.
  mask: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: FLOATING_MAX_WIDTH,
    height: TAB_BAR_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  barTab: { flex: 1 },
  selectedBarTab: { backgroundColor: colors.surface },
  rail: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: SPACING.screen,
    paddingHorizontal: SPACING.gap,
    backgroundColor: colors.surface,
  },
  // The tabs shrink to fit the height of a phone in landscape.
  railTabs: { flexShrink: 1, alignSelf: 'stretch', gap: SPACING.tight },
  railTab: { flexShrink: 1, height: TAB_BAR_HEIGHT, borderRadius: RADII.card },
  selectedRailTab: { backgroundColor: colors.surfaceElevated },
}))
