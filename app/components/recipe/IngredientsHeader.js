import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Stepper } from '../core/Stepper'
import { Heading, Text } from '../core/Text'

/** The "Ingredients" heading and the batch stepper. The text stays level with the stepper when its error appears. */
export function IngredientsHeader({ batchCount, onChangeBatchCount }) {
  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.text}>
        <Heading>Ingredients</Heading>
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text aria-hidden variant='caption' color='textSecondary'>
            Batches
          </Text>
        </View>
        <Stepper label='Batches' value={batchCount} onChange={onChangeBatchCount} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.gap, maxWidth: '100%' },
  header: { justifyContent: 'space-between', rowGap: SPACING.tight, paddingTop: SPACING.tight },
  text: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
