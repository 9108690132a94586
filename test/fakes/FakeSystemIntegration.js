/** Records what the app gives to the system, and delivers routes as system search, an intent or a control would. */
export class FakeSystemIntegration {
  widgetSnapshot = null
  searchEntries = null
  appearance = null

  #pendingRoute = null
  #routeListeners = new Set()

  async updateWidget(snapshot) {
    this.widgetSnapshot = snapshot
  }

  async indexItems(searchEntries) {
    this.searchEntries = searchEntries
  }

  setAppearance(appearance) {
    this.appearance = appearance
  }

  async consumePendingRoute() {
    const url = this.#pendingRoute
    this.#pendingRoute = null
    return url
  }

  subscribeToRoutes(listener) {
    this.#routeListeners.add(listener)
    return () => this.#routeListeners.delete(listener)
  }

  deliverRoute(url) {
    this.#pendingRoute = url
    this.#routeListeners.forEach(listener => listener())
  }
}
