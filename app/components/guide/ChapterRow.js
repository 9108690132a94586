import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { LinkedText } from '../item/LinkedText'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { ItemTree } from '../plan/ItemTree'
import { RecipeRow } from '../recipe/RecipeRow'
import { RankingEntry } from './RankingEntry'
import { RefinerSizeFilter } from './RefinerSizeFilter'
import { SectionTitle } from './SectionTitle'

function GuideTree({ node, recipeId, inputChoices }) {
  return (
    <View style={styles.tree}>
      <ItemTree node={node} />
      <View style={styles.treeAction}>
        <AddToPlanButton
          itemId={node.itemId}
          qty={node.qty}
          recipeId={recipeId}
          inputChoices={inputChoices}
          variant='secondary'
        />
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
      return <RefinerSizeFilter {...rowProps} onSelect={onSelectRefinerSize} />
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
