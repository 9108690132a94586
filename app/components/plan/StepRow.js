import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useOpenPage } from '../../hooks/useOpenPage'
import { SPACING } from '../../style/tokens'
import { NumberBadge } from '../core/NumberBadge'
import { RecipeCard } from '../recipe/RecipeCard'

/** One result of `describeSteps`. It opens the Recipe Page. */
export function StepRow({ step: { number, recipe, batchCount, note } }) {
  const { isLargeText } = useLayout()
  const openPage = useOpenPage()

  return (
    <View style={isLargeText ? styles.stacked : styles.row}>
      <NumberBadge accessible role='img' aria-label={`Step ${number}`} number={number} style={styles.badge} />
      <View style={!isLargeText && styles.fill}>
        <RecipeCard
          recipe={recipe}
          batchCount={batchCount}
          note={note}
          onPress={() => openPage('Recipe', { recipeId: recipe.id, batchCount })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stacked: { gap: SPACING.tight },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.gap },
  fill: { flex: 1 },
})
