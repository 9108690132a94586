import { View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { StretchedTouchable } from './StretchedTouchable'
import { Touchable } from './Touchable'

const BORDER_WIDTH = 2

/** A flat card. With `onPress` it is a button. `isSelected` outlines the card whose page is in the detail pane. */
export function Card({ isSelected = false, style, ...viewProps }) {
  const styles = useStyles()
  const cardStyle = [styles.surface, styles.padding, isSelected && styles.selected, style]

  if (!viewProps.onPress) return <View style={cardStyle} {...viewProps} />
  return <Touchable accessibilityState={{ selected: isSelected }} style={cardStyle} {...viewProps} />
}

/** A pressable `Card` that is a `StretchedTouchable`. */
export function StretchedCard({ isSelected = false, contentStyle, ...touchableProps }) {
  const styles = useStyles()

  return (
    <StretchedTouchable
      accessibilityState={{ selected: isSelected }}
      surfaceStyle={[styles.surface, isSelected && styles.selected]}
      contentStyle={[styles.stretchedContent, contentStyle]}
      {...touchableProps}
    />
  )
}

const useStyles = createStylesHook(colors => ({
  surface: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  padding: { padding: SPACING.card - BORDER_WIDTH },
  stretchedContent: { padding: SPACING.card },
}))
