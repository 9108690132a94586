import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Heading, Text } from '../core/Text'

/** A card with an icon, a title and a paragraph. */
export function Notice({ icon, title, message }) {
  const { isLargeText } = useLayout()

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Icon name={icon} size={22} color='primary' />
      <View style={styles.texts}>
        <Heading variant='bodyBold'>{title}</Heading>
        <Text variant='label' color='textSecondary'>
          {message}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { columnGap: SPACING.card, padding: 14 },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: 2 },
})
