import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { formatMissingInputs } from '../../domain/combine/combineRows'
import { formatMargin } from '../../domain/text/format'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { RecipeRow } from '../recipe/RecipeRow'

/** A recipe with the items that it lacks and its margin per batch. `margin` may be null. */
export const MatchRow = observer(function MatchRow({ recipe, missingInputs, margin }) {
  const styles = useStyles()
  const { catalog, settings } = useStores()
  const missingText = formatMissingInputs(catalog, missingInputs, settings.nameLang)
  const marginText = margin === null ? null : formatMargin(margin)

  return (
    <RecipeRow recipe={recipe} annotations={[missingText, marginText]}>
      {(missingText || marginText) && (
        <View style={styles.footer}>
          {missingText && (
            <Text variant='labelBold' color='primary' langCode={settings.nameLang} style={styles.phrase}>
              {missingText}
            </Text>
          )}
          {marginText && (
            <Text variant='label' color={margin > 0 ? 'success' : 'textSecondary'} style={styles.phrase}>
              {marginText}
            </Text>
          )}
        </View>
      )}
    </RecipeRow>
  )
})

const useStyles = createStylesHook(colors => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginTop: 2,
    paddingTop: SPACING.tight,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  phrase: { maxWidth: '100%' },
}))
