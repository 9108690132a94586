import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { getName, selectLocalizedText } from '../../domain/language/localizedText'
import { PROSE_MAX_WIDTH, SPACING } from '../../style/tokens'
import { CombineButton } from '../combine/CombineButton'
import { FallbackLabel } from '../core/FallbackLabel'
import { Text } from '../core/Text'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { ItemBanner } from './ItemBanner'
import { ItemCaption } from './ItemCaption'
import { LinkedText } from './LinkedText'

/** A narrower window has no room for both buttons in one row. */
const ACTION_ROW_MIN_WIDTH = 340

/** The Item Page above its recipe lists. */
export const ItemSummary = observer(function ItemSummary({ item }) {
  const { nameLang } = useStores().settings
  const { isLargeText } = useLayout()
  const { width } = useWindowDimensions()
  const hasActionRow = !isLargeText && width >= ACTION_ROW_MIN_WIDTH
  const description = selectLocalizedText(item.description, nameLang)

  return (
    <View style={styles.summary}>
      <ItemBanner itemId={item.id}>
        {getName(item, nameLang) !== item.names.en && <Text langCode='en'>{item.names.en}</Text>}
        <ItemCaption item={item} variant='body' />
      </ItemBanner>
      <View style={styles.description}>
        {description.isFallback && <FallbackLabel />}
        <LinkedText text={description.text} langCode={description.langCode} />
      </View>
      <View style={[styles.actions, hasActionRow && styles.actionRow]}>
        <AddToPlanButton itemId={item.id} />
        <CombineButton itemId={item.id} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  summary: { gap: SPACING.card, paddingTop: SPACING.screen, paddingBottom: SPACING.tight },
  description: { gap: SPACING.tight, maxWidth: PROSE_MAX_WIDTH },
  actions: { gap: SPACING.gap, maxWidth: PROSE_MAX_WIDTH },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
})
