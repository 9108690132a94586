import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({ message }) {
  useAnnouncement(message)
  if (!message) return null

  return (
    <View style={styles.row}>
      <Icon name='alert-circle-outline' size={16} color='error' />
      <Text variant='caption' color='error' style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, maxWidth: '100%' },
  message: { flexShrink: 1 },
})
