import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Mark } from './Mark'
import { Heading, Text } from './Text'

/** The app's mark above a title and a short message, at the top of a page about the app itself. */
export function MarkBanner({ title, message }) {
  return (
    <View style={styles.banner}>
      <Mark width={120} />
      <Heading variant='display' style={styles.text}>
        {title}
      </Heading>
      <Text color='textSecondary' style={styles.text}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: SPACING.tight, paddingVertical: SPACING.gap },
  text: { alignSelf: 'stretch', textAlign: 'center' },
})
