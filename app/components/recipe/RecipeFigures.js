import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { hasAnyOfInput } from '../../domain/catalog/ingredients'
import { listRecipeFigures } from '../../domain/catalog/recipeFigures'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

/** The time and values of `batchCount` batches. */
export function RecipeFigures({ recipe, batchCount }) {
  const { catalog } = useStores()
  const { isLargeText } = useLayout()
  const notes = [
    recipe.timeSec !== null && 'Time is for Normal mode.',
    hasAnyOfInput(recipe) && 'An “any of” ingredient is priced by its first option.',
  ].filter(Boolean)

  return (
    <>
      <View style={styles.figures}>
        {listRecipeFigures(catalog, recipe, batchCount).map(({ label, text }) => (
          <Card key={label} accessible style={isLargeText ? styles.fullWidth : styles.halfWidth}>
            <Text variant='caption' color='textSecondary'>
              {label}
            </Text>
            <Text variant='heading'>{text}</Text>
          </Card>
        ))}
      </View>
      {notes.length > 0 && (
        <Text variant='caption' color='textSecondary'>
          {notes.join(' ')}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
})
