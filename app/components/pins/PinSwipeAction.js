import { StyleSheet, View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

export const ACTION_WIDTH = 84

/** The largest scale at which "Unpin" fits `ACTION_WIDTH`. */
const LABEL_MAX_FONT_SCALE = 1.8

/** The button behind a swiped recipe row. */
export function PinSwipeAction({ isPinned, onPress }) {
  const styles = useStyles()

  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon name={isPinned ? 'pin-off' : 'pin'} size={22} color='onPrimary' />
        <Text variant='labelBold' color='onPrimary' maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          {isPinned ? 'Unpin' : 'Pin'}
        </Text>
      </Touchable>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  // The left inset keeps the colour out of the row's anti-aliased leading corners.
  background: { left: RADII.card, alignItems: 'flex-end', backgroundColor: colors.primary },
  button: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}))
