import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { removeDuplicates } from '../../domain/collections'
import { matchItems } from '../../domain/search/searchItems'
import { formatCount } from '../../domain/text/format'
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { EmptyState } from '../core/EmptyState'
import { ItemRow } from '../item/ItemRow'
import { LIST_PROPS } from '../list/RowList'
import { SearchField } from '../search/SearchField'
import { getRadioIcon } from './radioIcon'

const MIN_SEARCHABLE_COUNT = 8

function filterOptionIds(searchIndex, optionIds, query) {
  if (query.trim() === '') return optionIds
  const allowedIds = new Set(optionIds)
  return matchItems(searchIndex, query, item => allowedIds.has(item.id)).items.map(item => item.id)
}

/** A searchable, virtualised list of the `optionIds` of an any-of, with `selectedId` first. */
export const OptionPicker = observer(function OptionPicker({ optionIds, selectedId, onSelect }) {
  const { searchIndex } = useStores().search
  const listRef = useRef(null)
  const [query, setQuery] = useState('')
  const matchingIds = filterOptionIds(searchIndex, removeDuplicates([selectedId, ...optionIds]), query)
  useAnnouncement(formatCount(matchingIds.length, 'option'), ANNOUNCEMENT_DELAY_MS)

  function changeQuery(text) {
    setQuery(text)
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }

  const renderOption = ({ item: itemId }) => (
    <View style={styles.option}>
      <ItemRow
        role='radio'
        aria-checked={itemId === selectedId}
        itemId={itemId}
        isSelected={itemId === selectedId}
        trailingIcon={getRadioIcon(itemId === selectedId)}
        onPress={() => onSelect(itemId)}
      />
    </View>
  )

  return (
    <>
      {optionIds.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.content}>
          <SearchField
            label={`Search ${formatCount(optionIds.length, 'option')}`}
            placeholder='Search'
            value={query}
            onChangeText={changeQuery}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={matchingIds}
        renderItem={renderOption}
        keyExtractor={itemId => itemId}
        {...LIST_PROPS}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            title='No options match'
            message='Nothing by that name can replace this ingredient.'
            action={{ label: 'Show all options', onPress: () => setQuery('') }}
          />
        }
      />
    </>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  option: { paddingBottom: SPACING.gap },
})
