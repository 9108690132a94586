import { autorun } from 'mobx'

import { createWidgetSnapshot } from '../domain/pins/widgetSnapshot'

/** Keeps the widget and the native appearance in step with the stores. Returns a function that stops the updates. */
export function startSystemUpdates({ catalog, settings, pins, systemIntegration }) {
  function updateWidget() {
    const pinnedRecipes = pins.sections.flatMap(section => section.recipes)
    // After a failure the widget keeps its previous snapshot until the next change or launch.
    systemIntegration.updateWidget(createWidgetSnapshot(catalog, pinnedRecipes, settings.nameLang)).catch(console.warn)
  }

  const disposers = [autorun(updateWidget), autorun(() => systemIntegration.setAppearance(settings.appearance))]
  return () => disposers.forEach(dispose => dispose())
}
