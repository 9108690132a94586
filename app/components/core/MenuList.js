import { Children, Fragment } from 'react'
import { View } from 'react-native'
import { Divider, List } from 'react-native-paper'

import { useLayout } from '../../context/LayoutContext'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** A card of `MenuRow`s with dividers between them. */
export function MenuList({ children, ...viewProps }) {
  const styles = useStyles()

  return (
    <View style={styles.list} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

/**
 * `trailingIcon` may be null. `isSelected` marks the current choice, or the row whose page is in the detail pane. At
 * large text the title takes the width of the icons, except for a selected row's `trailingIcon`.
 */
export function MenuRow({
  title,
  langCode,
  description,
  icon,
  trailingIcon = 'chevron-right',
  isSelected = false,
  ...itemProps
}) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const iconColor = isSelected ? 'primary' : 'textSecondary'

  const showsTrailingIcon = trailingIcon && (isSelected || !isLargeText)

  const renderTitle = () => (
    <Text variant={isSelected ? 'bodyBold' : 'body'} color={isSelected ? 'primary' : 'text'} langCode={langCode}>
      {title}
    </Text>
  )
  const renderDescription = () => (
    <Text variant='caption' color='textSecondary'>
      {description}
    </Text>
  )

  return (
    <List.Item
      role='button'
      aria-label={description ? `${title}, ${description}` : title}
      accessibilityLanguage={langCode}
      title={renderTitle}
      description={description && renderDescription}
      left={() => icon && !isLargeText && <Icon name={icon} size={22} color={iconColor} style={styles.leadingIcon} />}
      right={() => showsTrailingIcon && <Icon name={trailingIcon} color={iconColor} style={styles.trailingIcon} />}
      style={styles.row}
      {...itemProps}
    />
  )
}

const useStyles = createStylesHook(colors => ({
  list: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  row: { paddingRight: SPACING.card },
  leadingIcon: { alignSelf: 'center', marginLeft: SPACING.screen },
  trailingIcon: { alignSelf: 'center', marginLeft: SPACING.tight },
}))
