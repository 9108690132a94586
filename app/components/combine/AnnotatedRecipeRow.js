import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoreContext'
import { formatRecipeSentence, summarizeRecipe } from '../../domain/catalog/recipeSummary'
import { RecipeRow } from '../recipe/RecipeRow'

/** A `RecipeRow` whose accessible name includes `annotations`, the phrases that its `children` show. */
export const AnnotatedRecipeRow = observer(function AnnotatedRecipeRow({ recipe, note, annotations, children }) {
  const { catalog, settings, pins } = useStores()
  const sentence = formatRecipeSentence(summarizeRecipe(catalog, recipe, settings.nameLang))
  const label = [sentence, note, ...annotations, pins.isPinned(recipe.id) && 'Pinned'].filter(Boolean).join(', ')

  return (
    <RecipeRow recipe={recipe} note={note} aria-label={label}>
      {children}
    </RecipeRow>
  )
})
