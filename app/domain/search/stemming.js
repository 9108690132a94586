// Plural and case endings of nouns and adjectives, in folded spelling.
const ENDINGS_BY_LANGUAGE = {
  en: 'es?|(?<![su])s',
  de: '(?:e[mr]?|n|s){1,3}',
  fr: 'aux?|al(?:es?)?|e{0,2}s|ee?|x',
  it: 'h?[aeio]{1,2}',
  es: 'ces?|z|es?|s',
  pt: '[ao]es|aos?|[ae](?:is|l)|ns|m|es?|s',
  nl: 'eren|s?(?:e[ns]?|s)',
  pl: 'i?(?:ami|ach|owi|ow|om|ego|emu|em|ej|[aeou])|[iy](?:ch|mi?)?',
  ru: '[иь]?(?:[аяыи](?:ми?|х)|[ое](?:го|му|[виме])|ая|яя|ую|юю|[ыи][еи]|[аяоеуюыиь])',
}

// Spellings of one stem: berry and berries, doughnut and donut, cel and cellen, plaat and platen.
const RESPELLINGS = {
  en: [
    [/([a-z]{2})ies?\b/g, '$1y'],
    [/doughnut/g, 'donut'],
  ],
  nl: [[/([a-z])\1/g, '$1']],
}

const MIN_STEM_LENGTH = 3
// Frequent nouns with a shorter stem: Ei and Eier, pez and peces, pão and pães.
const SHORT_STEMS = { de: ['ei'], nl: ['ei'], es: ['pe'], pt: ['p(?=a)'] }

function createEndingPattern(language) {
  const stems = [...(SHORT_STEMS[language] ?? []).map(stem => `\\b${stem}`), `[^ \\n]{${MIN_STEM_LENGTH}}`]
  return new RegExp(`(${stems.join('|')})(?:${ENDINGS_BY_LANGUAGE[language]})(?![^ \\n])`, 'g')
}

const ENDING_PATTERNS = new Map(
  Object.keys(ENDINGS_BY_LANGUAGE).map(language => [language, createEndingPattern(language)]),
)

/** "pt-BR" gives "pt". */
export function getBaseLanguage(langCode) {
  return langCode.slice(0, 2)
}

/** Removes the inflectional ending of each word of `foldedText`, so that singular and plural compare equal. */
export function stemWords(foldedText, langCode) {
  const language = getBaseLanguage(langCode)
  if (!ENDING_PATTERNS.has(language)) return foldedText
  let text = foldedText
  for (const [pattern, replacement] of RESPELLINGS[language] ?? []) text = text.replace(pattern, replacement)
  return text.replace(ENDING_PATTERNS.get(language), '$1')
}
