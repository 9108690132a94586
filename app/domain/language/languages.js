/** The game's languages, each with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español (España)',
  'es-419': 'Español (Latinoamérica)',
  pt: 'Português (Portugal)',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
}

export const LANG_CODES = Object.keys(LANGUAGE_NAMES)

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO']
const AMERICAN_SPANISH_REGIONS = '419 AR BO BR BZ CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE'.split(' ')

function getLangCode({ languageCode, languageScriptCode, languageRegionCode }) {
  switch (languageCode) {
    case 'zh':
      if (languageScriptCode) return `zh-${languageScriptCode}`
      return TRADITIONAL_CHINESE_REGIONS.includes(languageRegionCode) ? 'zh-Hant' : 'zh-Hans'
    case 'es':
      return AMERICAN_SPANISH_REGIONS.includes(languageRegionCode) ? 'es-419' : 'es'
    case 'pt':
      return languageRegionCode === 'BR' ? 'pt-BR' : 'pt'
    default:
      return languageCode
  }
}

/** Returns the first supported language in `locales` (the result of expo-localization's `getLocales`), or `en`. */
export function resolveDeviceLanguage(locales) {
  return locales.map(getLangCode).find(langCode => LANG_CODES.includes(langCode)) ?? 'en'
}
