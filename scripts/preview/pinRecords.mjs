/** Returns the stored pins for `recipeIds`, in that order. */
export function createPinRecords(recipeIds) {
  const timestamp = new Date().toISOString()
  return recipeIds.map((recipeId, order) => ({
    recipeId,
    order,
    deleted: false,
    pinnedAt: timestamp,
    updatedAt: timestamp,
  }))
}
