import { Button } from '../core/Button'

export function AddToPlanButton({ itemId, qty = 1, recipeId, ...buttonProps }) {
  return <Button icon='playlist-plus' label='Add to plan' onPress={() => [itemId, qty, recipeId]} {...buttonProps} />
}
