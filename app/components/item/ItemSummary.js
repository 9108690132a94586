import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { formatGroupAndValue } from '../../domain/catalog/values'
import { getName, selectLocalizedText } from '../../domain/language/localizedText'
import { PROSE_MAX_WIDTH, SPACING } from '../../style/tokens'
import { CombineButton } from '../combine/CombineButton'
import { FallbackLabel } from '../core/FallbackLabel'
import { Text } from '../core/Text'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { ItemBanner } from './ItemBanner'
import { LinkedText } from './LinkedText'

/** The Item Page above its recipe lists. */
export const ItemSummary = observer(function ItemSummary({ item }) {
  const { catalog, settings } = useStores()
  const { nameLang } = settings
  const description = selectLocalizedText(item.description, nameLang)

  return (
    <View style={styles.summary}>
      <ItemBanner itemId={item.id}>
        {getName(item, nameLang) !== item.names.en && <Text langCode='en'>{item.names.en}</Text>}
        <Text color='textSecondary' langCode={nameLang}>
          {formatGroupAndValue(catalog, item, nameLang)}
        </Text>
      </ItemBanner>
      <View style={styles.description}>
        {description.isFallback && <FallbackLabel />}
        <LinkedText text={description.text} langCode={description.langCode} />
      </View>
      <View style={styles.actions}>
        <AddToPlanButton itemId={item.id} />
        <CombineButton itemId={item.id} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  summary: { gap: SPACING.card, paddingTop: SPACING.screen, paddingBottom: SPACING.tight },
  description: { gap: SPACING.tight, maxWidth: PROSE_MAX_WIDTH },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
})
