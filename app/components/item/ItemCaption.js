import { observer } from 'mobx-react-lite'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { listGroupAndValue } from '../../domain/catalog/values'
import { preventLineBreaks } from '../../domain/text/format'
import { Text } from '../core/Text'

/** An item's group and value. When they need two lines, the number stays with its unit. */
export const ItemCaption = observer(function ItemCaption({ item, variant }) {
  const { catalog, settings } = useStores()
  const { isLargeText } = useLayout()
  const [groupName, valueText] = listGroupAndValue(catalog, item, settings.nameLang)

  // At large text sizes the value alone can exceed one line, and a no-break space would make it break inside a word.
  return (
    <Text variant={variant} color='textSecondary' langCode={settings.nameLang}>
      {isLargeText ? `${groupName}\n${valueText}` : `${groupName} · ${preventLineBreaks(valueText)}`}
    </Text>
  )
})
