import { createContext, useContext } from 'react'

export const StoreContext = createContext(null)

/** Returns the `RootStore`. */
export function useStores() {
  return useContext(StoreContext)
}
