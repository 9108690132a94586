import { FlashList } from '@shopify/flash-list'
import { useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { KeepAwake } from '../components/core/KeepAwake'
import { PanelRow } from '../components/core/PanelRow'
import { Screen } from '../components/core/Screen'
import { SectionHeader } from '../components/core/SectionHeader'
import { ItemRow } from '../components/item/ItemRow'
import { ROW_LIST_PROPS } from '../components/list/RowList'
import { PinButton } from '../components/pins/PinButton'
import { AddToPlanButton } from '../components/plan/AddToPlanButton'
import { AnyOfIngredientRow, ItemIngredientRow, OptionRow } from '../components/recipe/IngredientRows'
import { IngredientsHeader } from '../components/recipe/IngredientsHeader'
import { RecipeBanner } from '../components/recipe/RecipeBanner'
import { RecipeFigures } from '../components/recipe/RecipeFigures'
import { useStores } from '../context/StoreContext'
import { STATION_LABELS } from '../domain/catalog/stations'
import { toggleValue } from '../domain/collections'
import { MAX_QUANTITY } from '../domain/quantity'
import { buildIngredientRows } from '../domain/rows/ingredientRows'
import { formatNumber } from '../domain/text/format'
import { useNextFrameValue } from '../hooks/useNextFrameValue'
import { useScrollProps } from '../hooks/useScrollProps'
import { SPACING } from '../style/tokens'
import { NotFoundScreen } from './NotFoundScreen'

function RecipePage({ recipe, initialBatchCount }) {
  const listRef = useRef(null)
  const scrollProps = useScrollProps(listRef)
  const [batchCount, setBatchCount] = useState(initialBatchCount)
  const [expandedIndexes, setExpandedIndexes] = useState([])
  // The pressed row changes first, and its options follow in the next frame.
  const listedIndexes = useNextFrameValue(expandedIndexes)
  const rows = useMemo(() => buildIngredientRows(recipe, listedIndexes), [recipe, listedIndexes])

  function renderRowContent(row) {
    if (row.type === 'option') return <OptionRow itemId={row.itemId} isFirst={row.isFirst} isLast={row.isLast} />
    const quantity = formatNumber(row.ingredient.qty * batchCount)
    if (row.type === 'item') return <ItemIngredientRow itemId={row.ingredient.itemId} quantity={quantity} />
    return (
      <AnyOfIngredientRow
        ingredient={row.ingredient}
        quantity={quantity}
        isExpanded={expandedIndexes.includes(row.inputIndex)}
        onPress={() => setExpandedIndexes(toggleValue(expandedIndexes, row.inputIndex))}
      />
    )
  }

  function renderRow({ item: row, index }) {
    return (
      <PanelRow isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRowContent(row)}
      </PanelRow>
    )
  }

  const header = (
    <View style={styles.header}>
      <RecipeBanner recipe={recipe} batchCount={batchCount} />
      <IngredientsHeader batchCount={batchCount} onChangeBatchCount={setBatchCount} />
    </View>
  )

  const footer = (
    <View style={styles.footer}>
      <RecipeFigures recipe={recipe} batchCount={batchCount} />
      <AddToPlanButton itemId={recipe.output.itemId} qty={recipe.output.qty * batchCount} recipeId={recipe.id} />
      <SectionHeader title='Makes' />
      <ItemRow itemId={recipe.output.itemId} />
    </View>
  )

  return (
    <Screen title={`${STATION_LABELS[recipe.station]} recipe`} headerActions={<PinButton recipeId={recipe.id} />}>
      <KeepAwake />
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        {...ROW_LIST_PROPS}
        {...scrollProps}
      />
    </Screen>
  )
}

export function RecipeScreen({ route }) {
  const { recipeId, batchCount = 1 } = route.params
  const recipe = useStores().catalog.recipesById.get(recipeId)
  if (!recipe) return <NotFoundScreen subject='Recipe' />
  return <RecipePage recipe={recipe} initialBatchCount={Math.min(batchCount, MAX_QUANTITY)} />
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingTop: SPACING.screen, paddingBottom: SPACING.gap },
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap },
})
