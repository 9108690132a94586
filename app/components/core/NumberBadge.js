import { useWindowDimensions, View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { Text } from './Text'

const DIAMETER = 26
const MAX_FONT_SCALE = 2

/** The numbered circle of a step or a section. `viewProps` can label it or hide it from the screen reader. */
export function NumberBadge({ number, style, ...viewProps }) {
  const styles = useStyles()
  const diameter = DIAMETER * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)

  return (
    <View
      style={[styles.badge, { minWidth: diameter, height: diameter, borderRadius: diameter / 2 }, style]}
      {...viewProps}
    >
      <Text variant='labelBold' color='onPrimary' maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {number}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3, backgroundColor: colors.primary },
}))
