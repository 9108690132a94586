import { View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Touchable } from './Touchable'

const BORDER_WIDTH = 2

/** A flat card. With `onPress` it is a button. `isSelected` outlines the card whose page is in the detail pane. */
export function Card({ isSelected = false, style, ...viewProps }) {
  const styles = useStyles()
  const cardStyle = [styles.card, isSelected && styles.selected, style]

  if (!viewProps.onPress) return <View style={cardStyle} {...viewProps} />
  return <Touchable accessibilityState={{ selected: isSelected }} style={cardStyle} {...viewProps} />
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: SPACING.card - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}))
