import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'

import { EmptyDetailPane } from '../components/navigation/EmptyDetailPane'
import { useLayout } from '../context/LayoutContext'
import { MOTION_DURATION_MS } from '../style/tokens'
import { PaneLayout } from './PaneLayout'
import { PAGES } from './routes'

const Stack = createNativeStackNavigator()

/**
 * One tab's stack. The navigation state is the same in both layouts, so rotation keeps the open page. In the split
 * layout `PaneLayout` draws the root screen beside the stack, and the stack's own root shows a hint.
 */
export function TabStack({ name, RootScreen, detailHint }) {
  const { isSplit } = useLayout()
  const animation = useReducedMotion() || isSplit ? 'fade' : 'default'

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, animationDuration: MOTION_DURATION_MS }}
      layout={layoutProps => <PaneLayout isSplit={isSplit} RootScreen={RootScreen} {...layoutProps} />}
    >
      <Stack.Screen name={name}>
        {() => (isSplit ? <EmptyDetailPane hint={detailHint} /> : <RootScreen />)}
      </Stack.Screen>
      {Object.entries(PAGES).map(([pageName, PageScreen]) => (
        <Stack.Screen key={pageName} name={pageName} component={PageScreen} />
      ))}
    </Stack.Navigator>
  )
}
