import { observer } from 'mobx-react-lite'
import { Fragment, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { getItemName } from '../../domain/catalog/itemNames'
import { sortByKeys } from '../../domain/collections'
import { createChoice, getResolvedRecipe } from '../../domain/plan/production'
import { formatCount } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { MenuList, MenuRow } from '../core/MenuList'
import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { RecipeCard } from '../recipe/RecipeCard'
import { getRadioIcon } from './radioIcon'

const TITLE = 'How to get it'

/**
 * One row for each input of `production` that has several options. Renders nothing if there is none. At large text
 * sizes it has no indent or chevron, so the name keeps the full width.
 */
const AnyOfMenu = observer(function AnyOfMenu({ production, optionIdsByInput, onSelectInput }) {
  const { catalog, settings } = useStores()
  const { isLargeText } = useLayout()
  if (optionIdsByInput.every(optionIds => optionIds.length === 1)) return null

  return (
    <View style={!isLargeText && styles.menu}>
      <MenuList>
        {optionIdsByInput.map(
          (optionIds, inputIndex) =>
            optionIds.length > 1 && (
              <MenuRow
                key={inputIndex}
                icon='swap-horizontal'
                title={getItemName(catalog, production.inputs[inputIndex].itemId, settings.nameLang)}
                langCode={settings.nameLang}
                description={`Swap: ${formatCount(optionIds.length, 'option')}`}
                onPress={() => onSelectInput(inputIndex)}
              />
            ),
        )}
      </MenuList>
    </View>
  )
})

/** Selects gathering or one of the `alternatives` of `listAlternatives`. `currentProduction` is null if gathered. */
export function SourcePicker({ itemId, currentProduction, alternatives, excludedCount, onSelectInput }) {
  const { plan } = useStores()
  // The recipe in use at mount stays first, so a selection does not reorder the cards.
  const [firstRecipe] = useState(currentProduction?.recipe)
  const sortedAlternatives = sortByKeys(alternatives, ({ recipe }) => [recipe !== firstRecipe])

  const getRadioProps = production => ({
    role: 'radio',
    'aria-checked': production === currentProduction,
    isSelected: production === currentProduction,
    onPress: () => plan.setChoice(itemId, createChoice(production)),
  })

  function renderRadioIcon(production) {
    const isSelected = production === currentProduction
    return <Icon name={getRadioIcon(isSelected)} color={isSelected ? 'primary' : 'textSecondary'} />
  }

  return (
    <>
      <SectionHeader title={TITLE} />
      <View role='radiogroup' aria-label={TITLE} style={styles.group}>
        <Card aria-label='Gather or buy it' style={styles.gatherCard} {...getRadioProps(null)}>
          <Text variant='bodyBold' style={styles.fill}>
            Gather or buy it
          </Text>
          {renderRadioIcon(null)}
        </Card>
        {sortedAlternatives.map(({ recipe, production, optionIdsByInput }) => (
          <Fragment key={recipe.id}>
            <RecipeCard
              recipe={production === currentProduction ? getResolvedRecipe(production) : recipe}
              preferredItemIds={createChoice(production).optionIds}
              trailing={renderRadioIcon(production)}
              {...getRadioProps(production)}
            />
            {production === currentProduction && (
              <AnyOfMenu production={production} optionIdsByInput={optionIdsByInput} onSelectInput={onSelectInput} />
            )}
          </Fragment>
        ))}
      </View>
      {excludedCount > 0 && (
        <Text variant='caption' color='textSecondary'>
          Not shown: {formatCount(excludedCount, 'recipe')} that would need something this plan makes from this item.
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACING.gap },
  gatherCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, paddingVertical: SPACING.card },
  menu: { paddingLeft: SPACING.section },
  fill: { flex: 1 },
})
