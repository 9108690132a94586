import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { Button } from './Button'
import { Mark } from './Mark'
import { Heading, Text } from './Text'

/** At font scale 1. */
const TEXT_MAX_WIDTH = 420

/** An empty, error or not-found state. `action` holds the props of its Button: `{ label, icon, onPress }`. */
export function EmptyState({ title, message, action }) {
  const { isShort } = useLayout()
  const textStyle = [styles.text, { maxWidth: TEXT_MAX_WIDTH * useWindowDimensions().fontScale }]

  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <Mark width={isShort ? 72 : 144} />
      <Heading variant='title' style={[textStyle, !isShort && styles.title]}>
        {title}
      </Heading>
      <Text color='textSecondary' style={textStyle}>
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
  shortContainer: { paddingVertical: SPACING.gap },
  text: { width: '100%', textAlign: 'center' },
  title: { marginTop: SPACING.screen },
  button: { marginTop: SPACING.tight },
})
