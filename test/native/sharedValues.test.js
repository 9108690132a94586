import { getProducingRecipes } from '../../app/domain/catalog/catalog'
import { parseDeepLink } from '../../app/domain/links/deepLinks'
import { createWidgetSnapshot } from '../../app/domain/system/widgetSnapshot'
import { encodeWidgetSnapshot } from '../../app/domain/system/encodeWidgetSnapshot'
import markGeometry from '../../app/style/markGeometry.json'
import { COLORS } from '../../app/style/tokens'
import { GLYPH_MAP } from '../../scripts/dataset/icons'
import { listCaptures, listSourcePaths, readSources } from '../../scripts/native/sourceFiles'
import { catalog } from '../support/catalog'

const MAX_PHRASE_COUNT = 1000
const WIDGET_COLOR_TOKENS = ['background', 'text', 'textSecondary', 'primary', 'accent']

test('the URLs in native code are deep links to Ask, Pinned and Search', () => {
  const source = ['.swift', '.kt', '.xml'].map(suffix => readSources(suffix)).join('\n')
  const links = listCaptures(source, /"(starladle:[\w/]+)/g).map(parseDeepLink)
  expect(links).toEqual([{ type: 'ask', query: '' }, { type: 'pinned' }, { type: 'search', query: '' }])
})

test('the app delegate subscriber observes the notification that intents post', () => {
  const [notificationName] = listCaptures(readSources('AppRoute.swift'), /(Notification\.Name\("\w+"\))/g)
  expect(readSources('RoutesAppDelegateSubscriber.swift')).toContain(notificationName)
})

test('the widget extension reads the file that the app writes', () => {
  const [fileName] = listCaptures(readSources('WidgetModule.swift'), /("[\w-]+\.json")/g)
  expect(readSources('SnapshotProvider.swift')).toContain(fileName)
})

test('Kotlin decodes the fields that the snapshot has', () => {
  const snapshot = createWidgetSnapshot(catalog, catalog.recipes, 'en')
  const [pin] = JSON.parse(encodeWidgetSnapshot(snapshot, GLYPH_MAP)).pins
  const decodedFields = listCaptures(readSources('WidgetSnapshot.kt'), /json\.\w+\("(\w+)"\)/g)
  expect(decodedFields).toEqual([...Object.keys(pin), ...Object.keys(pin.tile)].sort())
})

test('the preview of the Android widget shows a recipe of the dataset', () => {
  const [pin] = createWidgetSnapshot(catalog, [catalog.recipesById.get('refiner-124')], 'en').pins
  const expectedTexts = [pin.inputs.join('\\n'), `${pin.outputName} ×${pin.outputQuantity}`, pin.tile.symbol]
  expect(listCaptures(readSources('strings.xml'), /"widget_preview_\w+">(.+)</g)).toEqual(expectedTexts)
})

test('the App Shortcuts stay within the phrase limit', () => {
  const suggestedItemCount = catalog.items.filter(item => getProducingRecipes(catalog, item.id).length > 0).length
  const phrases = listCaptures(readSources('StarladleShortcuts.swift'), /"(.*\.applicationName.*)"/g)
  const phraseCount = phrases.reduce((count, phrase) => count + (phrase.includes('$item') ? suggestedItemCount : 1), 0)
  expect(phraseCount).toBeGreaterThan(suggestedItemCount)
  expect(phraseCount).toBeLessThanOrEqual(MAX_PHRASE_COUNT)
})

test('every Android resource reference has a definition', () => {
  const xmlSource = readSources('.xml')
  const definitions = [
    ...listCaptures(listSourcePaths('.xml').join('\n'), /\/res\/(\w+\/\w+)\.xml/g),
    ...listCaptures(xmlSource, /"@\+(id\/\w+)"/g),
    ...[...xmlSource.matchAll(/(color|string|array) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`),
  ]
  const references = [
    ...listCaptures(xmlSource, /"@(\w+\/\w+)"/g),
    ...listCaptures(readSources('.kt'), /[( ]R\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/')),
  ]
  expect(references).toContain('id/widget_pin')
  expect(references.filter(reference => !definitions.includes(reference))).toEqual([])
})

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s colours', (colorScheme, valuesDirectory) => {
  const expectedColors = WIDGET_COLOR_TOKENS.map(token => COLORS[colorScheme][token])

  test('of the iOS widget are the tokens', () => {
    const [palette] = readSources('Theme.swift').match(new RegExp(`let ${colorScheme} = Palette\\(.+?\\n  \\)`, 's'))
    expect(palette.match(/#\w{6}/g)).toEqual(expectedColors)
  })

  test('of the Android widget are the tokens', () => {
    expect(readSources(`${valuesDirectory}/colors.xml`).match(/#\w{6}/g)).toEqual(expectedColors)
  })
})

test.each(markGeometry.stars)('both widgets draw the star $name of the mark', ({ x, y, radius }) => {
  expect(readSources('MarkView.swift')).toContain(`(${x}, ${y}, ${radius})`)
  expect(readSources('widget_mark.xml')).toContain(`M${x},${y} m-${radius},0`)
})
