import { View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'

const HEIGHT = 6

/** Draws `fraction` (0 to 1) as a bar. It is decoration: the caller shows the same value as text. */
export function ProgressBar({ fraction, style }) {
  const styles = useStyles()

  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  track: { height: HEIGHT, overflow: 'hidden', borderRadius: HEIGHT / 2, backgroundColor: colors.divider },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.accent },
}))
