import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { FallbackLabel } from '../core/FallbackLabel'
import { NumberBadge } from '../core/NumberBadge'
import { Heading } from '../core/Text'

export function SectionTitle({ number, title, langCode, isFallback }) {
  const { isLargeText } = useLayout()
  const heading = (
    <Heading variant='title' langCode={langCode} style={!isLargeText && styles.fill}>
      {title}
    </Heading>
  )

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <NumberBadge aria-hidden number={number} />
        {!isLargeText && heading}
        {isFallback && (
          <View>
            <FallbackLabel />
          </View>
        )}
      </View>
      {isLargeText && heading}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingTop: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.gap },
  fill: { flex: 1 },
})
