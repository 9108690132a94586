// Usage, from the project root: node scripts/question/run.mjs generateStopWords <language>=<word list> ...
// A word list is a UTF-8 file with one word per line. Languages that are not given keep their stop words.
import { readFileSync, writeFileSync } from 'node:fs'

import { dataset } from '../../app/dataset'
import { createCatalog } from '../../app/domain/catalog/catalog'
import { removeDuplicates } from '../../app/domain/collections'
import { LANG_CODES } from '../../app/domain/language/languages'
import { countTypos, findNamesAtStart } from '../../app/domain/question/similarNames'
import { foldCharacters } from '../../app/domain/search/normalization'
import { createSearchIndex } from '../../app/domain/search/searchIndex'
import { getBaseLanguage, stemWords } from '../../app/domain/search/stemming'

const OUTPUT_PATH = 'app/domain/question/stopWordStems.json'
// Capitalised entries are proper names, except in German.
const WORD_PATTERN = /^\p{Ll}+$/gmu
const GERMAN_WORD_PATTERN = /^\p{L}+$/gmu

const catalog = createCatalog(dataset)

/** English questions are accepted with every name language, so English words are compared with all names. */
function listNameFields(language) {
  const langCodes = LANG_CODES.filter(
    langCode => language === 'en' || ['en', language].includes(getBaseLanguage(langCode)),
  )
  return langCodes.map(langCode => createSearchIndex(catalog, langCode).nameFields[0])
}

function resemblesName(field, word) {
  return findNamesAtStart(field, word).some(entry => countTypos(word, entry) !== Infinity)
}

function findStopWordStems(language, wordListPath) {
  const fields = listNameFields(language)
  const listedWords = readFileSync(wordListPath, 'utf8').match(language === 'de' ? GERMAN_WORD_PATTERN : WORD_PATTERN)
  const words = foldCharacters(listedWords.join(' ')).split(' ')
  const stopWords = words.filter(word => fields.some(field => resemblesName(field, word)))
  return removeDuplicates(stopWords.map(word => stemWords(word, language))).sort()
}

const stemsByLanguage = JSON.parse(readFileSync(OUTPUT_PATH, 'utf8'))
for (const argument of process.argv.slice(2)) {
  const [language, wordListPath] = argument.split('=')
  if (!wordListPath || !LANG_CODES.map(getBaseLanguage).includes(language)) {
    throw new Error(`argument is "${argument}", expected <two-letter language code>=<word list path>`)
  }
  const stems = findStopWordStems(language, wordListPath)
  stemsByLanguage[language] = ` ${stems.join(' ')} `
  console.log(`${language}: ${stems.length} stems, ${Buffer.byteLength(stemsByLanguage[language])} bytes`)
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(stemsByLanguage, null, 2)}\n`)
