import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer } from '@react-navigation/native'

import { TabBar } from '../components/navigation/TabBar'
import { useLayout } from '../context/LayoutContext'
import { useAppColorScheme } from '../context/ThemeContext'
import { NAVIGATION_THEMES } from '../style/libraryThemes'
import { getTabRouteName, TABS } from './routes'
import { TabStack } from './TabStack'

const Tabs = createBottomTabNavigator()

export function AppNavigator({ navigationRef, onReady }) {
  const colorScheme = useAppColorScheme()
  const { hasRail } = useLayout()

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEMES[colorScheme]} onReady={onReady}>
      <Tabs.Navigator
        tabBar={tabProps => <TabBar {...tabProps} />}
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      >
        {TABS.map(tab => (
          <Tabs.Screen
            key={tab.name}
            name={getTabRouteName(tab.name)}
            options={{ title: tab.name, tabIconName: tab.icon }}
          >
            {() => <TabStack {...tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  )
}
