import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { NumberBadge } from '../core/NumberBadge'
import { RecipeRow } from '../recipe/RecipeRow'

/** One result of `describeSteps`. */
export function StepRow({ step: { number, recipe, batchCount, note } }) {
  const { isLargeText } = useLayout()

  return (
    <View style={isLargeText ? styles.stacked : styles.row}>
      <NumberBadge accessible role='img' aria-label={`Step ${number}`} number={number} style={styles.badge} />
      <View style={!isLargeText && styles.fill}>
        <RecipeRow recipe={recipe} batchCount={batchCount} note={note} />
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
