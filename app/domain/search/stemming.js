// Plural and case endings of nouns and adjectives, in folded spelling.
const ENDINGS_BY_LANGUAGE = {
  en: 'ies?|(?<=[clr]|it)y|es?|(?<![su])s',
  de: '(?:e[mr]?|n|s){1,3}',
  fr: 'aux?|al(?:es?)?|e{0,2}s|ee?|x',
  it: 'h?[aeio]{1,2}',
  es: 'ces?|z|es?|s',
  pt: '[ao]es|aos?|[ae](?:is|l)|ns|m|es?|s',
  nl: 'eren|ssen|(?<=l)len|(?<=b)ben|(?<=k)ken|(?<=t)ten|(?<=f)fen|en?|s',
  pl: 'i?(?:ami|ach|owi|ow|om|ego|emu|em|ej|[aeou])|[iy](?:ch|mi?)?',
  ru: '[иь]?(?:[аяыи](?:ми?|х)|[ое](?:го|му|[виме])|ая|яя|ую|юю|[ыи][еи]|[аяоеуюыиь])',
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
  const endingPattern = ENDING_PATTERNS.get(getBaseLanguage(langCode))
  return endingPattern ? foldedText.replace(endingPattern, '$1') : foldedText
}
