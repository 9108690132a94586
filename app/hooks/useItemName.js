import { useStores } from '../context/StoreContext'
import { getItemName } from '../domain/catalog/itemNames'
import { selectLocalizedText } from '../domain/language/localizedText'

/** Returns `{ name, langCode, isFallback }` in the name language. The calling component must be an `observer`. */
export function useItemName(itemId) {
  const { catalog, settings } = useStores()
  const { langCode, isFallback } = selectLocalizedText(catalog.itemsById.get(itemId).names, settings.nameLang)
  return { name: getItemName(catalog, itemId, settings.nameLang), langCode, isFallback }
}
