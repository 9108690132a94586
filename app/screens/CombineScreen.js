import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { CombineResults } from '../components/combine/CombineResults'
import { IngredientPicker } from '../components/combine/IngredientPicker'
import { Screen } from '../components/core/Screen'
import { SearchField } from '../components/search/SearchField'
import { useStores } from '../context/StoreContext'
import { searchIngredients } from '../domain/combine/suggestItems'
import { useNextFrameValue } from '../hooks/useNextFrameValue'
import { CombineStore } from '../store/CombineStore'
import { SPACING } from '../style/tokens'

/** A page opened for `itemId` has its own store, so it changes no other page. More reopens the app's shared one. */
function useCombineStore(itemId) {
  const { catalog, combine } = useStores()
  const [store] = useState(() => (itemId ? new CombineStore({ catalog, heldItemIds: [itemId] }) : combine))
  return store
}

const IngredientField = observer(function IngredientField({ combine }) {
  const { search } = useStores()

  function addBestMatch() {
    if (!combine.hasQuery) return
    const [item] = searchIngredients(search.searchIndex, combine.query).items
    if (item) combine.addItem(item.id)
  }

  return (
    <View style={styles.field}>
      <SearchField
        label='Add item'
        value={combine.query}
        onChangeText={combine.setQuery}
        enterKeyHint='done'
        onSubmitEditing={addBestMatch}
      />
    </View>
  )
})

const CombineList = observer(function CombineList({ combine }) {
  // The field is drawn first. The list follows in the next frame.
  const query = useNextFrameValue(combine.hasQuery ? combine.query : null)
  return query ? <IngredientPicker combine={combine} query={query} /> : <CombineResults combine={combine} />
})

export function CombineScreen({ route }) {
  const combine = useCombineStore(route.params?.itemId)

  return (
    <Screen title='Combine'>
      <IngredientField combine={combine} />
      <CombineList combine={combine} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
})
