import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { selectLocalizedText } from '../../domain/language/localizedText'
import { listAlternatives } from '../../domain/plan/alternatives'
import { ItemCounter } from '../../domain/plan/ItemCounter'
import { createChoice } from '../../domain/plan/production'
import { MAX_HELD_QUANTITY } from '../../domain/quantity'
import { formatNumber } from '../../domain/text/format'
import { formatPlainText } from '../../domain/text/itemLinks'
import { useItemName } from '../../hooks/useItemName'
import { useOpenPage } from '../../hooks/useOpenPage'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { Sheet } from '../core/Sheet'
import { Stepper } from '../core/Stepper'
import { Text } from '../core/Text'
import { OptionPicker } from './OptionPicker'
import { SourcePicker } from './SourcePicker'

const HeldQuantityCard = observer(function HeldQuantityCard({ itemId }) {
  const { plan } = useStores()
  const requiredQty = new ItemCounter(plan.result.demand).get(itemId)

  return (
    <Card style={styles.heldCard}>
      <View style={styles.heldText}>
        <Text variant='bodyBold'>You have</Text>
        <Text variant='caption' color='textSecondary'>
          Plan needs {formatNumber(requiredQty)}
        </Text>
      </View>
      <Stepper
        label='Amount you have'
        min={0}
        max={MAX_HELD_QUANTITY}
        value={plan.state.heldQuantities[itemId] ?? 0}
        onChange={qty => plan.setHeldQty(itemId, qty)}
      />
    </Card>
  )
})

/** Edits one item of the plan: the amount held, its recipe and the recipe's any-of options. */
export const PlanItemSheet = observer(function PlanItemSheet({ itemId, onClose }) {
  const { catalog, plan, settings } = useStores()
  const openPage = useOpenPage()
  const [editedInputIndex, setEditedInputIndex] = useState(null)
  const { name, langCode } = useItemName(itemId)
  const description = selectLocalizedText(catalog.itemsById.get(itemId).description, settings.nameLang)
  const { graph } = plan.result
  const production = graph.productions.get(itemId)
  const { alternatives, excludedCount } = listAlternatives(catalog, graph, itemId, plan.findTarget(itemId))
  const currentAlternative = alternatives.find(alternative => alternative.production === production)

  function selectOption(optionId) {
    const choice = createChoice(production)
    choice.optionIds[editedInputIndex] = optionId
    plan.setChoice(itemId, choice)
    setEditedInputIndex(null)
  }

  function openItemPage() {
    onClose()
    openPage('Item', { itemId })
  }

  if (editedInputIndex !== null) {
    return (
      <Sheet hasList title='Swap an ingredient' onBack={() => setEditedInputIndex(null)} onClose={onClose}>
        <OptionPicker
          optionIds={currentAlternative.optionIdsByInput[editedInputIndex]}
          selectedId={production.inputs[editedInputIndex].itemId}
          onSelect={selectOption}
        />
      </Sheet>
    )
  }

  return (
    <Sheet title={name} langCode={langCode} onClose={onClose}>
      <Text variant='label' color='textSecondary' langCode={description.langCode}>
        {formatPlainText(description.text, catalog, settings.nameLang)}
      </Text>
      <HeldQuantityCard itemId={itemId} />
      <SourcePicker
        itemId={itemId}
        currentProduction={production}
        alternatives={alternatives}
        excludedCount={excludedCount}
        onSelectInput={setEditedInputIndex}
      />
      <Button variant='plain' label='Open item page' onPress={openItemPage} />
    </Sheet>
  )
})

const styles = StyleSheet.create({
  heldCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
  },
  heldText: { maxWidth: '100%' },
})
