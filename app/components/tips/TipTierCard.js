import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useColors } from '../../context/ThemeContext'
import { createStylesHook } from '../../style/createStylesHook'
import { DISABLED_OPACITY, RADII, SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

/** `statusText` replaces the tier's description. While `isBusy` a spinner replaces its price. */
export function TipTierCard({ tier, statusText, isBusy, disabled, onPress }) {
  const styles = useStyles()
  const colors = useColors()
  const { isLargeText } = useLayout()
  const caption = statusText ?? tier.description

  return (
    <Card
      aria-label={[tier.title, caption, tier.displayPrice].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.row, disabled && !isBusy && styles.disabled]}
    >
      <View style={styles.iconTile}>
        <Icon name={tier.icon} size={26} color='primary' />
      </View>
      <View style={!isLargeText && styles.texts}>
        <Text variant='bodyBold'>{tier.title}</Text>
        <Text variant='caption' color='textSecondary'>
          {caption}
        </Text>
      </View>
      <View aria-hidden style={[styles.price, !isBusy && styles.filledPrice]}>
        {/* The blank line keeps the height of the card at every text size. */}
        <Text variant='labelBold' color='onPrimary'>
          {isBusy ? ' ' : tier.displayPrice}
        </Text>
        {isBusy && (
          <ActivityIndicator
            size={isLargeText ? 'large' : 'small'}
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Card>
  )
}

const useStyles = createStylesHook(colors => ({
  card: { gap: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  price: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    padding: SPACING.gap,
    borderRadius: RADII.control,
  },
  filledPrice: { backgroundColor: colors.primary },
}))
