import { useStores } from '../../context/StoreContext'

/** Returns `removeWithUndo(message, removeFromPlan)`, which runs the removal and shows a toast that can undo it. */
export function useUndoableRemoval() {
  const { plan, toast } = useStores()

  return function removeWithUndo(message, removeFromPlan) {
    const previousState = plan.state
    removeFromPlan()
    toast.show(message, { label: 'Undo', onPress: () => plan.restoreRemoved(previousState) })
  }
}
