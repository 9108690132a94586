import { act } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { advanceTime } from './renderApp'

export const SHORT_SWIPE = 90
export const FULL_SWIPE = 250

/** Sends the events of a swipe to the left by `distance` points to the row of `recipeId`. */
export async function swipeRecipe(recipeId, distance) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe:${recipeId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ])
  })
  await advanceTime()
}
