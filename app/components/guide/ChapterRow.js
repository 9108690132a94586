import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { SegmentedControl } from '../core/SegmentedControl'
import { LinkedText } from '../item/LinkedText'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { ItemTree } from '../plan/ItemTree'
import { RecipeRow } from '../recipe/RecipeRow'
import { RankingEntry } from './RankingEntry'
import { SectionTitle } from './SectionTitle'

const REFINER_SIZE_OPTIONS = [
  { value: 1, label: 'Portable' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Large' },
]

function GuideTree({ node, recipeId }) {
  return (
    <View style={styles.tree}>
      <ItemTree node={node} />
      <View style={styles.treeAction}>
        <AddToPlanButton itemId={node.itemId} qty={node.qty} recipeId={recipeId} variant='secondary' />
      </View>
    </View>
  )
}

function renderContent({ type, key, ...rowProps }, { onSelectRefinerSize, onExpandRanking }) {
  switch (type) {
    case 'title':
      return <SectionTitle {...rowProps} />
    case 'text':
      return <LinkedText {...rowProps} style={styles.paragraph} />
    case 'tree':
      return <GuideTree key={key} {...rowProps} />
    case 'recipe':
      return <RecipeRow {...rowProps} />
    case 'rankingEntry':
      return <RankingEntry {...rowProps} />
    case 'refinerFilter':
      return (
        <SegmentedControl
          label='Refiner size'
          options={REFINER_SIZE_OPTIONS}
          value={rowProps.refinerSize}
          onChange={onSelectRefinerSize}
        />
      )
    case 'showMore':
      return (
        <Button
          variant='plain'
          icon='chevron-down'
          label={`Show ${rowProps.hiddenCount} more`}
          onPress={() => onExpandRanking(rowProps.rankingId)}
        />
      )
  }
}

/** One `row` of `buildChapterRows`. `handlers` are `onSelectRefinerSize(refinerSize)` and `onExpandRanking(rankingId)`. */
export function ChapterRow({ row, ...handlers }) {
  return <View style={styles.row}>{renderContent(row, handlers)}</View>
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap },
  paragraph: { paddingVertical: 2 },
  tree: { gap: SPACING.gap },
  treeAction: { flexDirection: 'row' },
})
