import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Mark } from '../core/Mark'
import { Heading, Text } from '../core/Text'

export function AskIntroduction() {
  return (
    <View style={styles.container}>
      <Mark width={112} />
      <Heading variant='title' style={styles.text}>
        Ask in your own words
      </Heading>
      <Text color='textSecondary' style={styles.text}>
        How to make an item, what it’s for or what it’s worth. Your questions stay on this device.
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.screen },
  text: { width: '100%', textAlign: 'center' },
})
