import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { hasAnyOfInput } from '../../domain/catalog/ingredients'
import { listRecipeFigures } from '../../domain/catalog/recipeFigures'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

/** The mean width of a character in a figure, at font scale 1. */
const CHARACTER_WIDTH = 8.8

/** Returns the card width that fits the longest of `figures` on one line. */
function estimateCardWidth(figures, fontScale) {
  const characterCount = Math.max(...figures.map(figure => figure.text.length))
  return characterCount * CHARACTER_WIDTH * fontScale + 2 * SPACING.card
}

/** The time and values of `batchCount` batches, in two columns if every figure fits in one. */
export function RecipeFigures({ recipe, batchCount }) {
  const { catalog } = useStores()
  const { isLargeText } = useLayout()
  const { fontScale } = useWindowDimensions()
  const figures = listRecipeFigures(catalog, recipe, batchCount)
  const cardStyle = isLargeText
    ? styles.fullWidth
    : [styles.halfWidth, { minWidth: estimateCardWidth(figures, fontScale) }]
  const notes = [
    recipe.timeSec !== null && 'Time is for Normal mode.',
    hasAnyOfInput(recipe) && 'An “any of” ingredient is priced by its first option.',
  ].filter(Boolean)

  return (
    <>
      <View style={styles.figures}>
        {figures.map(({ label, text }) => (
          <Card key={label} accessible style={cardStyle}>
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
