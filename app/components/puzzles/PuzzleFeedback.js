import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useMotion } from '../../hooks/useMotion'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Heading, Text } from '../core/Text'
import { CORRECT, INCORRECT } from './outcomes'

export function PuzzleFeedback({ isCorrect, explanation, onLayout }) {
  const { entering } = useMotion()
  const { icon, color, title } = isCorrect ? CORRECT : INCORRECT
  useAnnouncement(`${title}. ${explanation}`)

  return (
    <Animated.View entering={entering} onLayout={onLayout} style={styles.feedback}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={color} />
        <Heading variant='bodyBold' color={color}>
          {title}
        </Heading>
      </View>
      <Text>{explanation}</Text>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  feedback: { gap: 2, paddingVertical: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
})
