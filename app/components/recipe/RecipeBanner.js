import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { getEquipmentLabel, MAX_REFINER_SIZE } from '../../domain/catalog/stations'
import { formatNumber } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { ItemBanner } from '../item/ItemBanner'
import { STATION_ICONS } from './stationIcons'

function describeEquipment(recipe) {
  if (recipe.station === 'crafting') return 'Crafting menu'
  if (recipe.station === 'cooking') return 'Nutrient Processor'
  return recipe.refinerSize < MAX_REFINER_SIZE ? `${getEquipmentLabel(recipe)} or larger` : getEquipmentLabel(recipe)
}

export function RecipeBanner({ recipe, batchCount }) {
  const { isLargeText } = useLayout()

  return (
    <ItemBanner itemId={recipe.output.itemId} quantity={formatNumber(recipe.output.qty * batchCount)}>
      <View style={styles.equipment}>
        {!isLargeText && <Icon name={STATION_ICONS[recipe.station]} size={16} />}
        <Text color='textSecondary' style={styles.equipmentText}>
          {describeEquipment(recipe)}
        </Text>
      </View>
    </ItemBanner>
  )
}

const styles = StyleSheet.create({
  equipment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  equipmentText: { flexShrink: 1 },
})
