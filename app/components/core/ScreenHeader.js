import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayout } from '../../context/LayoutContext'
import { usePane } from '../../context/PaneContext'
import { createStylesHook } from '../../style/createStylesHook'
import { HEADER_MAX_FONT_SCALE, SPACING } from '../../style/tokens'
import { IconButton } from './IconButton'
import { Heading } from './Text'

const MIN_HEIGHT = 52

/** The first page of the detail pane has no Back button: its list is already beside it. */
function useHasBackButton() {
  const routeKey = useRoute().key
  const routeIndex = useNavigationState(state => state.routes.findIndex(route => route.key === routeKey))
  return routeIndex > (usePane().role === 'detail' ? 1 : 0)
}

export function ScreenHeader({ title, leading, actions }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { hasRail } = useLayout()
  const hasBackButton = useHasBackButton()

  return (
    <View style={[!hasRail && styles.filled, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {hasBackButton && (
          <IconButton icon='arrow-left' label='Back' onPress={() => navigation.goBack()} style={styles.backButton} />
        )}
        {leading}
        <Heading variant='title' maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} style={styles.title}>
          {title}
        </Heading>
        {actions}
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  // The border separates the header from the cards of the same colour that scroll under it.
  filled: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: MIN_HEIGHT,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tight,
  },
  backButton: { marginLeft: -SPACING.gap },
  title: { flex: 1 },
}))
