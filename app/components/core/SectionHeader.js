import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Heading, Text } from './Text'

/** A section's heading, with an optional `icon` before it and a `caption` or `children` at the trailing edge. */
export function SectionHeader({ title, langCode, icon, caption, children }) {
  return (
    <View style={[styles.header, caption && styles.headerWithCaption]}>
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} />}
        <Heading langCode={langCode} style={styles.title}>
          {title}
        </Heading>
      </View>
      {caption && (
        <Text variant='caption' color='textSecondary'>
          {caption}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: SPACING.tight,
    paddingTop: SPACING.tight,
  },
  headerWithCaption: { columnGap: SPACING.section },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, maxWidth: '100%' },
  title: { flexShrink: 1 },
})
