import { ScrollView } from 'react-native'
import { Chip as PaperChip } from 'react-native-paper'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** A filter chip. A check mark replaces `icon` while it is selected, so the state does not depend on colour. */
export function Chip({ label, langCode, icon, isSelected, isOutlined = false, onPress }) {
  const styles = useStyles()
  const iconName = isSelected ? 'check' : icon
  const restingColor = isOutlined ? 'textSecondary' : 'text'
  const color = isSelected ? 'background' : restingColor

  return (
    <PaperChip
      compact
      accessibilityLabel={label}
      selected={isSelected}
      icon={iconName && (() => <Icon name={iconName} size={16} color={color} />)}
      onPress={onPress}
      style={[styles.chip, isOutlined && styles.outlined, isSelected && styles.selected]}
      textStyle={styles.label}
    >
      <Text variant={isSelected ? 'labelBold' : 'label'} color={color} langCode={langCode}>
        {label}
      </Text>
    </PaperChip>
  )
}

/** One line of chips that scrolls sideways, through the screen's padding to its edges. */
export function ChipRow({ children }) {
  const styles = useStyles()

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStylesHook(colors => ({
  chip: { borderRadius: RADII.control, borderColor: colors.surface, backgroundColor: colors.surface },
  outlined: { borderColor: colors.divider, backgroundColor: colors.background },
  selected: { borderColor: colors.textSecondary, backgroundColor: colors.textSecondary },
  label: { marginVertical: SPACING.card, marginRight: SPACING.gap },
  row: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  rowContent: { gap: SPACING.tight, paddingHorizontal: SPACING.screen },
}))
