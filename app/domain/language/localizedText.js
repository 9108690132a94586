/** Returns the name of an item, group or category in `nameLang`, or in English if that translation is missing. */
export function getName(record, nameLang) {
  return record.names[nameLang] || record.names.en
}

/** Selects the `nameLang` entry of `textByLangCode`. `isFallback` is true if English replaces a missing entry. */
export function selectLocalizedText(textByLangCode, nameLang) {
  const langCode = textByLangCode[nameLang] ? nameLang : 'en'
  return { text: textByLangCode[langCode], langCode, isFallback: langCode !== nameLang }
}
