import { observer } from 'mobx-react-lite'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useMotion } from '../../hooks/useMotion'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING, TEXT_STYLES } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { AnswerText } from './AnswerText'

const STATUS_TEXT = 'Writing on this device…'
const PLACEHOLDER_LINE_WIDTHS = ['100%', '92%', '56%']

/** The model's text as it arrives. The card reserves three lines, so the cookbook answer below it seldom moves. */
export const ModelProgress = observer(function ModelProgress() {
  const styles = useStyles()
  const { streamedText, cancelModelAnswer } = useStores().ask
  const { isLargeText } = useLayout()
  const { entering } = useMotion()
  useAnnouncement(streamedText === null ? null : STATUS_TEXT)
  if (streamedText === null) return null

  return (
    <Animated.View entering={entering} style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <Icon name='creation-outline' size={18} color='primary' />}
        <Text variant='labelBold' color='primary' style={styles.status}>
          {STATUS_TEXT}
        </Text>
        <IconButton icon='stop-circle-outline' color='textSecondary' label='Stop writing' onPress={cancelModelAnswer} />
      </View>
      <View style={styles.body}>
        {streamedText === '' ? (
          PLACEHOLDER_LINE_WIDTHS.map(width => <View key={width} style={[styles.placeholderLine, { width }]} />)
        ) : (
          <AnswerText text={streamedText} />
        )}
      </View>
    </Animated.View>
  )
})

const useStyles = createStylesHook(colors => ({
  card: {
    paddingLeft: SPACING.card,
    paddingBottom: SPACING.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, paddingRight: 5 },
  status: { flex: 1, paddingVertical: SPACING.gap },
  body: { minHeight: PLACEHOLDER_LINE_WIDTHS.length * TEXT_STYLES.body.lineHeight, paddingRight: SPACING.card },
  placeholderLine: {
    height: TEXT_STYLES.body.lineHeight - 2 * SPACING.tight,
    marginVertical: SPACING.tight,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}))
