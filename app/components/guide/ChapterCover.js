import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { SPACING } from '../../style/tokens'
import { StretchedCard } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'

/** A card that opens `chapter`, with its production chain as a picture. `caption` is the line above the title. */
export function ChapterCover({ chapter, caption, ...cardProps }) {
  const { isLargeText } = useLayout()

  return (
    <StretchedCard
      aria-label={`${caption}: ${chapter.title}. ${chapter.summary}`}
      contentStyle={styles.content}
      {...cardProps}
    >
      <View style={styles.chain}>
        {chapter.coverItemIds.map((itemId, index) => (
          <Fragment key={itemId}>
            {index > 0 && !isLargeText && <Icon name='arrow-right' size={16} color='accent' />}
            <ItemTile itemId={itemId} size={TILE_SIZES.row} />
          </Fragment>
        ))}
      </View>
      <Text variant='captionBold' color='primary'>
        {caption}
      </Text>
      <Text variant='display'>{chapter.title}</Text>
      <Text color='textSecondary'>{chapter.summary}</Text>
    </StretchedCard>
  )
}

const styles = StyleSheet.create({
  content: { gap: 2, padding: SPACING.screen },
  chain: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: SPACING.card },
})
