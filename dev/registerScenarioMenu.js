import { registerDevMenuItems } from 'expo-dev-client'

/** Adds one developer menu item for each scenario of each fake, such as "tipStore: cancelled". */
export function registerScenarioMenu(fakesByServiceName) {
  const menuItems = Object.entries(fakesByServiceName).flatMap(([serviceName, fake]) =>
    fake.constructor.SCENARIOS.map(scenario => ({
      name: `${serviceName}: ${scenario}`,
      shouldCollapse: true,
      callback: () => {
        fake.scenario = scenario
      },
    })),
  )
  registerDevMenuItems(menuItems)
}
