import { useStores } from '../../context/StoreContext'
import { isIngredient } from '../../domain/combine/suggestItems'
import { useOpenPage } from '../../hooks/useOpenPage'
import { Button } from '../core/Button'

/** Opens Combine with `itemId` held. It renders nothing for an item that no recipe takes. */
export function CombineButton({ itemId }) {
  const { catalog } = useStores()
  const openPage = useOpenPage()

  if (!isIngredient(catalog, itemId)) return null
  return (
    <Button
      variant='secondary'
      icon='set-center'
      label='Combine with…'
      onPress={() => openPage('Combine', { itemId })}
    />
  )
}
