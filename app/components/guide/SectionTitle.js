import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { FallbackLabel } from '../core/FallbackLabel'
import { NumberBadge } from '../core/NumberBadge'
import { Heading } from '../core/Text'

export function SectionTitle({ number, title, langCode, isFallback }) {
  const { isLargeText } = useLayout()

  return (
    <View style={[styles.container, isLargeText ? styles.stacked : styles.row]}>
      <NumberBadge aria-hidden number={number} />
      <Heading variant='title' langCode={langCode} style={isLargeText ? styles.stackedTitle : styles.title}>
        {title}
      </Heading>
      {isFallback && (
        <View>
          <FallbackLabel />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingTop: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  title: { flex: 1 },
  stackedTitle: { alignSelf: 'stretch' },
})
