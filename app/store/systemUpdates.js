import { autorun } from 'mobx'

import { createWidgetSnapshot } from '../domain/system/widgetSnapshot'
import { startSystemSearchIndexing } from './systemSearchIndexing'

/** Keeps the widget, system search and the native appearance up to date. Returns a function that stops the updates. */
export function startSystemUpdates({ catalog, dataset, records, settings, pins, systemIntegration }) {
  function updateWidget() {
    const pinnedRecipes = pins.sections.flatMap(section => section.recipes)
    // After a failure the widget keeps its previous snapshot until the next change or launch.
    systemIntegration.updateWidget(createWidgetSnapshot(catalog, pinnedRecipes, settings.nameLang)).catch(console.warn)
  }

  const disposers = [
    autorun(updateWidget),
    autorun(() => systemIntegration.setAppearance(settings.appearance)),
    startSystemSearchIndexing({ catalog, dataset, records, settings, systemIntegration }),
  ]
  return () => disposers.forEach(dispose => dispose())
}
