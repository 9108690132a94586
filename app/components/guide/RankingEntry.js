import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { RecipeRow } from '../recipe/RecipeRow'

/** Keeps the bar of a tiny score visible. */
const MIN_FRACTION = 0.02

/** A recipe with its score as a bar and as text. `batchText` may be null. */
export function RankingEntry({ recipe, fraction, scoreText, scoreLabel, batchText }) {
  return (
    <RecipeRow recipe={recipe} annotations={[`${scoreText} ${scoreLabel}`, batchText]}>
      <View style={styles.score}>
        <ProgressBar fraction={Math.max(fraction, MIN_FRACTION)} />
        <View>
          <Text variant='label' color='textSecondary'>
            <Text variant='labelBold'>{scoreText}</Text> {scoreLabel}
          </Text>
          {batchText && (
            <Text variant='caption' color='textSecondary'>
              {batchText}
            </Text>
          )}
        </View>
      </View>
    </RecipeRow>
  )
}

const styles = StyleSheet.create({
  score: { gap: SPACING.tight, paddingTop: 3 },
})
