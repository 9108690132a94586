import { createStylesHook } from '../../style/createStylesHook'
import { RADII } from '../../style/tokens'
import { Text } from './Text'

export const FALLBACK_DESCRIPTION = 'Shown in English'

/** Marks text that is shown in English because it has no translation in the name language. */
export function FallbackLabel() {
  const styles = useStyles()

  return (
    <Text role='img' aria-label={FALLBACK_DESCRIPTION} variant='captionBold' color='textSecondary' style={styles.label}>
      EN
    </Text>
  )
}

const useStyles = createStylesHook(colors => ({
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
  },
}))
