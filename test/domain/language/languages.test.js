import { resolveDeviceLanguage } from '../../../app/domain/language/languages'

function createLocale(languageTag) {
  const { language, script = null, region = null } = new Intl.Locale(languageTag)
  return { languageCode: language, languageScriptCode: script, languageRegionCode: region }
}

test.each([
  ['de-AT', 'de'],
  ['es', 'es'],
  ['es-ES', 'es'],
  ['es-MX', 'es-419'],
  ['es-419', 'es-419'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt'],
  ['zh-CN', 'zh-Hans'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['sv-SE', 'en'],
])('the device language %s gives %s', (languageTag, expectedLangCode) => {
  expect(resolveDeviceLanguage([createLocale(languageTag)])).toBe(expectedLangCode)
})

test('the first supported language of several is used', () => {
  expect(resolveDeviceLanguage(['ca-ES', 'es-ES', 'fr-FR'].map(createLocale))).toBe('es')
})

test('an empty locale list gives English', () => {
  expect(resolveDeviceLanguage([])).toBe('en')
})
