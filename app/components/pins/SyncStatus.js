import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { FieldError } from '../core/FieldError'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

const SYNC_MODES = {
  live: {
    icon: 'cloud-sync-outline',
    title: 'Syncs through iCloud',
    message: 'Your pins appear on every iPhone and iPad that is signed in to the same iCloud account.',
  },
  backup: {
    icon: 'cloud-upload-outline',
    title: 'Included in device backup',
    message:
      'Android restores your pins when you reinstall or move to a new device. They don’t sync between two devices.',
  },
  none: {
    icon: 'cloud-off-outline',
    title: 'On this device only',
    message: 'Sync isn’t available here. Your pins still work, and will merge once it is.',
  },
}

/** Says what pin sync does on this device. */
export const SyncStatus = observer(function SyncStatus() {
  const { pinSync } = useStores()
  const { isLargeText } = useLayout()
  const { icon, title, message } = SYNC_MODES[pinSync.getSyncMode()]

  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleRow}>
        {!isLargeText && <Icon name={icon} size={22} />}
        <Text style={styles.title}>{title}</Text>
      </View>
      <Text variant='caption' color='textSecondary'>
        {message}
      </Text>
      <FieldError message={pinSync.hasFailed ? 'The last sync didn’t finish. Starladle will try again.' : null} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, padding: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screen },
  title: { flex: 1 },
})
