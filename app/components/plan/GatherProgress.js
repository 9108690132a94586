import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'

const COMPLETE_MESSAGE = 'Everything gathered'

export const GatherProgress = observer(function GatherProgress() {
  const { checkedCount, result } = useStores().plan
  const materialCount = result.materials.length
  const isComplete = checkedCount === materialCount
  useAnnouncement(isComplete ? COMPLETE_MESSAGE : null)

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        {isComplete && <Icon name='check-all' color='success' />}
        <Text color={isComplete ? 'success' : 'textSecondary'} style={styles.text}>
          {isComplete ? COMPLETE_MESSAGE : `${checkedCount} of ${materialCount} gathered`}
        </Text>
      </View>
      <ProgressBar fraction={isComplete ? 1 : checkedCount / materialCount} />
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  text: { flexShrink: 1 },
})
