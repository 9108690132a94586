import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Button } from './Button'
import { Mark } from './Mark'
import { Heading, Text } from './Text'

/** An empty, error or not-found state. `action` holds the props of its Button: `{ label, icon, onPress }`. */
export function EmptyState({ title, message, action }) {
  return (
    <View style={styles.container}>
      <Mark width={144} />
      <Heading variant='title' style={[styles.text, styles.title]}>
        {title}
      </Heading>
      <Text color='textSecondary' style={styles.text}>
        {message}
      </Text>
      <Button {...action} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  title: { marginTop: SPACING.screen },
  button: { marginTop: SPACING.tight },
})
