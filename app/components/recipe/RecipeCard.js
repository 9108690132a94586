import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { formatRecipeLabel, summarizeRecipe } from '../../domain/catalog/recipeSummary'
import { formatCount, NO_BREAK_SPACE, preventLineBreaks } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { StretchedCard } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { ItemName } from '../item/ItemName'
import { AnyOfTile, ItemTile, TILE_SIZES } from '../item/ItemTile'

function PinnedLabel() {
  return (
    <View style={styles.pinnedLabel}>
      <Icon name='pin' size={14} color='primary' />
      <Text variant='caption' color='primary'>
        Pinned
      </Text>
    </View>
  )
}

function InputTile({ input, size }) {
  return input.itemId ? <ItemTile itemId={input.itemId} size={size} /> : <AnyOfTile size={size} />
}

function RecipeInput({ input, nameLang }) {
  return (
    <View style={styles.input}>
      <InputTile input={input} size={TILE_SIZES.inline} />
      <Text variant='label' langCode={nameLang} style={styles.inputText}>
        <Text variant='labelBold'>{input.quantity}</Text> {input.label}
      </Text>
    </View>
  )
}

/** A label that does not fit beside the tile and the quantity moves below them, where it has the card's full width. */
function LargeRecipeInput({ input, nameLang }) {
  return (
    <View style={[styles.input, styles.largeInput]}>
      <InputTile input={input} size={TILE_SIZES.medium} />
      <Text variant='labelBold'>{input.quantity}</Text>
      <Text variant='label' langCode={nameLang} style={styles.inputText}>
        {input.label}
      </Text>
    </View>
  )
}

/** Keeps each figure on one line. At large text a figure can be wider than the card, so each part has its own line. */
function formatCaption(equipment, figures, note, isLargeText) {
  if (isLargeText) return [equipment, ...figures, note].filter(Boolean).join('\n')
  const unbrokenFigures = figures.filter(Boolean).map(preventLineBreaks)
  return [equipment, ...unbrokenFigures, note].filter(Boolean).join(`${NO_BREAK_SPACE}· `)
}

/**
 * A whole recipe on one card, scaled to `batchCount`, which the screen reader reads as one sentence. `note` is text
 * for the end of the last line, `trailing` is a decoration at the trailing edge, and `children` go below the text.
 * `annotations` are the phrases that `children` show, for the screen reader.
 * Lists use `RecipeRow`, which adds navigation and pinning.
 */
export const RecipeCard = observer(function RecipeCard({
  recipe,
  batchCount = 1,
  preferredItemIds,
  isPinned = false,
  note,
  annotations = [],
  trailing,
  children,
  ...cardProps
}) {
  const { catalog, settings } = useStores()
  const { isLargeText } = useLayout()
  const summary = summarizeRecipe(catalog, recipe, settings.nameLang, { batchCount, preferredItemIds })
  const batchText = batchCount > 1 && formatCount(batchCount, 'batch', 'batches')
  const outputTile = <ItemTile itemId={recipe.output.itemId} size={TILE_SIZES.row} />
  const pinnedLabel = isPinned && <PinnedLabel />
  const Input = isLargeText ? LargeRecipeInput : RecipeInput

  return (
    <StretchedCard
      aria-label={[formatRecipeLabel(summary), batchText, note, ...annotations, isPinned && 'Pinned']
        .filter(Boolean)
        .join(', ')}
      accessibilityLanguage={settings.nameLang}
      contentStyle={isLargeText ? styles.stacked : styles.row}
      {...cardProps}
    >
      {isLargeText ? (
        <View style={styles.stackedTop}>
          {outputTile}
          {pinnedLabel}
          {trailing}
        </View>
      ) : (
        outputTile
      )}
      <View style={[styles.body, !isLargeText && styles.fill]}>
        <View style={styles.titleRow}>
          <ItemName itemId={recipe.output.itemId} variant='bodyBold' style={styles.fill}>
            <Text variant='bodyBold' color='primary'>{` ×${summary.outputQuantity}`}</Text>
          </ItemName>
          {!isLargeText && pinnedLabel}
        </View>
        <View style={styles.inputs}>
          {summary.inputs.map((input, index) => (
            <Input key={index} input={input} nameLang={settings.nameLang} />
          ))}
        </View>
        <Text variant='caption' color='textSecondary'>
          {formatCaption(summary.equipment, [batchText, summary.duration], note, isLargeText)}
        </Text>
        {children}
      </View>
      {!isLargeText && trailing}
    </StretchedCard>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.card },
  stacked: { gap: SPACING.tight },
  stackedTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { gap: 5 },
  fill: { flex: 1, minWidth: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tight },
  pinnedLabel: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: 2 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.card, rowGap: 5 },
  input: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, maxWidth: '100%' },
  largeInput: { flexWrap: 'wrap', width: '100%', columnGap: SPACING.gap, rowGap: 0 },
  inputText: { flexShrink: 1, minWidth: 0 },
})
