import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { STATION_LABELS, STATIONS } from '../../domain/catalog/stations'
import { getName } from '../../domain/language/localizedText'
import { SPACING } from '../../style/tokens'
import { Chip, ChipRow } from '../core/Chip'
import { STATION_ICONS } from '../recipe/stationIcons'

const StationChip = memo(function StationChip({ station, isSelected }) {
  const { search } = useStores()
  return (
    <Chip
      label={station ? STATION_LABELS[station] : 'All'}
      icon={STATION_ICONS[station]}
      isSelected={isSelected}
      onPress={() => search.selectStation(station)}
    />
  )
})

const GroupChip = observer(function GroupChip({ group, isSelected }) {
  const { search, settings } = useStores()
  return (
    <Chip
      isOutlined
      label={getName(group, settings.nameLang)}
      langCode={settings.nameLang}
      isSelected={isSelected}
      onPress={() => search.toggleGroup(group.id)}
    />
  )
})

export const SearchFilters = observer(function SearchFilters() {
  const { search } = useStores()

  return (
    <View style={styles.filters}>
      <ChipRow>
        {[null, ...STATIONS].map(station => (
          <StationChip key={station ?? 'all'} station={station} isSelected={search.station === station} />
        ))}
      </ChipRow>
      <ChipRow>
        {search.availableGroups.map(group => (
          <GroupChip key={group.id} group={group} isSelected={search.groupId === group.id} />
        ))}
      </ChipRow>
    </View>
  )
})

const styles = StyleSheet.create({
  filters: { gap: SPACING.tight },
})
