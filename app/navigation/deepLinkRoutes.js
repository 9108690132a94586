import * as Linking from 'expo-linking'

import { parseDeepLink } from '../domain/links/deepLinks'
import { getTabRouteName } from './routes'

const SEARCH_ROUTE = { name: 'Search' }

/** The stack that each link type opens. A page opens above Search, so that Back leads there. */
const ROUTE_BUILDERS = {
  recipe: ({ id }) => [SEARCH_ROUTE, { name: 'Recipe', params: { recipeId: id } }],
  item: ({ id }) => [SEARCH_ROUTE, { name: 'Item', params: { itemId: id } }],
  search: ({ query }) => [{ name: 'Search', params: { linkedQuery: query } }],
  ask: ({ query }) => [{ name: 'Ask', params: { linkedQuery: query } }],
  pinned: () => [{ name: 'Pinned' }],
  invalid: () => [SEARCH_ROUTE, { name: 'NotFound' }],
}

function openUrl(navigation, url) {
  const link = url && parseDeepLink(url)
  if (!link) return
  const routes = ROUTE_BUILDERS[link.type](link)
  navigation.navigate(getTabRouteName(routes[0].name), { state: { routes } })
}

/** Opens the URL, or the route from system search, an intent or a control, that launched the app. */
export async function openInitialLink(navigation, systemIntegration) {
  const [url, pendingRoute] = await Promise.all([Linking.getInitialURL(), systemIntegration.consumePendingRoute()])
  openUrl(navigation, pendingRoute ?? url)
}

/** Opens each URL and route that arrives while the app runs. Returns a function that unsubscribes. */
export function subscribeToLinks(navigation, systemIntegration) {
  const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(navigation, url))
  const unsubscribeFromRoutes = systemIntegration.subscribeToRoutes(async () => {
    openUrl(navigation, await systemIntegration.consumePendingRoute())
  })
  return () => {
    urlSubscription.remove()
    unsubscribeFromRoutes()
  }
}
