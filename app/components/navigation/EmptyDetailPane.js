import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Mark } from '../core/Mark'
import { Text } from '../core/Text'

export function EmptyDetailPane({ hint }) {
  return (
    <View style={styles.pane}>
      <Mark width={180} />
      <Text color='textSecondary' style={styles.hint}>
        {hint}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.section, padding: SPACING.section },
  hint: { textAlign: 'center' },
})
