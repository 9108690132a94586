import { observer } from 'mobx-react-lite'

import { useItemName } from '../../hooks/useItemName'
import { Text } from '../core/Text'

/** An item's name in the name language, with "EN" after an English fallback. `children` follow in the same line. */
export const ItemName = observer(function ItemName({ itemId, children, ...textProps }) {
  const { name, langCode, isFallback } = useItemName(itemId)

  return (
    <Text langCode={langCode} {...textProps}>
      {name}
      {isFallback && (
        <Text variant='captionBold' color='textSecondary'>
          {' EN'}
        </Text>
      )}
      {children}
    </Text>
  )
})
