import { useStores } from '../../context/StoreContext'
import { parseItemLinks } from '../../domain/text/itemLinks'
import { useOpenPage } from '../../hooks/useOpenPage'
import { createStylesHook } from '../../style/createStylesHook'
import { Text } from '../core/Text'
import { ItemName } from './ItemName'

/** An underlined item name inside a `Text`. It opens the Item Page. */
function ItemLink({ itemId, variant }) {
  const styles = useLinkStyles()
  const openPage = useOpenPage()

  return (
    <ItemName
      itemId={itemId}
      variant={variant}
      role='link'
      onPress={() => openPage('Item', { itemId })}
      style={styles.link}
    />
  )
}

/**
 * A paragraph in which each `[[item-id]]` is a link. Keep it outside pressable ancestors, which hide nested links
 * from the screen reader.
 */
export function LinkedText({ text, variant, ...textProps }) {
  const { catalog } = useStores()

  return (
    <Text variant={variant} {...textProps}>
      {parseItemLinks(text).map((segment, index) =>
        catalog.itemsById.has(segment.itemId) ? (
          <ItemLink key={index} itemId={segment.itemId} variant={variant} />
        ) : (
          (segment.text ?? segment.itemId)
        ),
      )}
    </Text>
  )
}

export const useLinkStyles = createStylesHook(colors => ({
  link: { textDecorationLine: 'underline', textDecorationColor: colors.accent },
}))
