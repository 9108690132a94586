import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Icon } from '../core/Icon'
import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

export const RecentQuestions = observer(function RecentQuestions({ onReopen }) {
  const styles = useStyles()
  const { ask, toast } = useStores()
  const { isLargeText } = useLayout()
  if (ask.history.length === 0) return null

  function clearHistory() {
    const restoreHistory = ask.clearHistory()
    toast.show('Recent questions cleared', { label: 'Undo', onPress: restoreHistory })
  }

  return (
    <View>
      <SectionHeader title='Recent questions' icon='history'>
        <Button
          variant='plain'
          label='Clear'
          aria-label='Clear recent questions'
          onPress={clearHistory}
          style={styles.clearButton}
        />
      </SectionHeader>
      {ask.history.map(entry => (
        <Touchable key={entry.id} aria-label={entry.question} onPress={() => onReopen(entry)} style={styles.row}>
          <Text style={styles.question}>{entry.question}</Text>
          {!isLargeText && <Icon name='arrow-top-left' size={18} />}
        </Touchable>
      ))}
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  clearButton: { marginHorizontal: -SPACING.screen },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingVertical: SPACING.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  question: { flex: 1 },
}))
