import { observer } from 'mobx-react-lite'

import { useIsPageSelected } from '../../context/PaneContext'
import { useStores } from '../../context/StoreContext'
import { useOpenPage } from '../../hooks/useOpenPage'
import { useTogglePin } from '../../hooks/useTogglePin'
import { PinSwipeable } from '../pins/PinSwipeable'
import { RecipeCard } from './RecipeCard'

/**
 * A `RecipeCard` that opens the Recipe Page and is swiped to pin. `actions` are more screen reader actions, each
 * `{ name, label, onAction }`.
 */
export const RecipeRow = observer(function RecipeRow({ recipe, actions = [], ...cardProps }) {
  const isPinned = useStores().pins.isPinned(recipe.id)
  const isSelected = useIsPageSelected('Recipe', { recipeId: recipe.id })
  const openPage = useOpenPage()
  const togglePin = useTogglePin(recipe.id)
  const allActions = [{ name: 'togglePin', label: isPinned ? 'Unpin' : 'Pin', onAction: togglePin }, ...actions]

  return (
    <PinSwipeable recipeId={recipe.id} isPinned={isPinned} onToggle={togglePin}>
      <RecipeCard
        recipe={recipe}
        isPinned={isPinned}
        isSelected={isSelected}
        onPress={() => openPage('Recipe', { recipeId: recipe.id, batchCount: cardProps.batchCount })}
        accessibilityActions={allActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={event =>
          allActions.find(({ name }) => name === event.nativeEvent.actionName)?.onAction()
        }
        {...cardProps}
      />
    </PinSwipeable>
  )
})
