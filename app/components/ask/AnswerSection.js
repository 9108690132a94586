import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { useOpenPage } from '../../hooks/useOpenPage'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { ItemRow } from '../item/ItemRow'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { RecipeRow } from '../recipe/RecipeRow'
import { AnswerText } from './AnswerText'

const MAX_ITEM_ROW_COUNT = 3
const HEADERS_BY_SOURCE = {
  cookbook: { title: 'From the cookbook', icon: 'book-open-variant' },
  model: { title: 'Written on this device', icon: 'creation-outline' },
}

function AnswerActions({ itemId, planTarget }) {
  const openPage = useOpenPage()

  return (
    <View style={styles.actions}>
      {planTarget && <AddToPlanButton {...planTarget} variant='secondary' />}
      <Button
        variant='secondary'
        icon='format-list-bulleted'
        label='All recipes'
        onPress={() => openPage('Item', { itemId })}
      />
    </View>
  )
}

/** An answer's text, then its recipe cards, or its items if it cites no recipe. */
export function AnswerSection({ answer }) {
  const { catalog } = useStores()
  const { source, intent, text, citations, itemIds, planTarget } = answer
  const hasCitations = citations.length > 0
  const [firstRow, ...otherRows] = citations.map(({ recipeId, batchCount, note }) => (
    <RecipeRow
      key={recipeId}
      recipe={catalog.recipesById.get(recipeId)}
      batchCount={batchCount}
      preferredItemIds={itemIds}
      annotations={[note]}
    >
      {note && <Text variant='labelBold'>{note}</Text>}
    </RecipeRow>
  ))
  const actions = <AnswerActions itemId={itemIds[0]} planTarget={planTarget} />
  // "Add to plan" stays beside the recipe that it adds.
  const hasActionsUnderFirstRow = hasCitations && planTarget?.recipeId === citations[0].recipeId

  return (
    <>
      <SectionHeader {...HEADERS_BY_SOURCE[source]} />
      <AnswerText text={text} />
      {source === 'model' && (
        <Text variant='caption' color='textSecondary'>
          AI can make mistakes. Check the recipes below.
        </Text>
      )}
      {firstRow}
      {hasActionsUnderFirstRow && actions}
      {otherRows}
      {hasCitations && !hasActionsUnderFirstRow && ['make', 'use'].includes(intent) && actions}
      {!hasCitations && itemIds.slice(0, MAX_ITEM_ROW_COUNT).map(itemId => <ItemRow key={itemId} itemId={itemId} />)}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
})
