import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { formatCount } from '../../domain/text/format'
import { useOpenPage } from '../../hooks/useOpenPage'
import { createStylesHook } from '../../style/createStylesHook'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'

const BADGE_SIZE = 18

/** A header button with the number of targets as a badge. */
export const OpenPlanButton = observer(function OpenPlanButton() {
  const styles = useStyles()
  const { targetCount } = useStores().plan
  const openPage = useOpenPage()
  const label = targetCount > 0 ? `Open plan, ${formatCount(targetCount, 'item')}` : 'Open plan'

  return (
    <View>
      <IconButton icon='format-list-checks' label={label} onPress={() => openPage('Plan')} />
      {targetCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant='captionBold' color='onPrimary' maxFontSizeMultiplier={1}>
            {targetCount}
          </Text>
        </View>
      )}
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: 1,
    right: -1,
    alignItems: 'center',
    minWidth: BADGE_SIZE,
    paddingHorizontal: 4,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}))
