import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { STATION_LABELS, STATIONS } from '../../domain/catalog/stations'
import { getName } from '../../domain/language/localizedText'
import { SPACING } from '../../style/tokens'
import { Chip, ChipRow } from '../core/Chip'
import { STATION_ICONS } from '../recipe/stationIcons'

export const SearchFilters = observer(function SearchFilters() {
  const { search, settings } = useStores()

  return (
    <View style={styles.filters}>
      <ChipRow>
        <Chip label='All' isSelected={search.station === null} onPress={() => search.selectStation(null)} />
        {STATIONS.map(station => (
          <Chip
            key={station}
            label={STATION_LABELS[station]}
            icon={STATION_ICONS[station]}
            isSelected={search.station === station}
            onPress={() => search.selectStation(station)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {search.availableGroups.map(group => (
          <Chip
            key={group.id}
            isOutlined
            label={getName(group, settings.nameLang)}
            langCode={settings.nameLang}
            isSelected={search.groupId === group.id}
            onPress={() => search.toggleGroup(group.id)}
          />
        ))}
      </ChipRow>
    </View>
  )
})

const styles = StyleSheet.create({
  filters: { gap: SPACING.tight },
})
