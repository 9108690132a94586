import { getRecipeTables } from './catalog/recipeTables'
import { getLexicon } from './question/lexicon'
import { getNameStartIndex } from './question/similarNames'
import { getSortedRecipesByStation } from './rows/searchRows'
import { getEntries, getSyllableEntries, getWordEntries } from './search/nameEntries'
import { getStartIndex } from './search/typoMatches'

function listTypoTableBuilders(field) {
  const entryTableBuilders = [getEntries, getWordEntries].flatMap(getFieldEntries => [
    () => getFieldEntries(field),
    () => getStartIndex(getFieldEntries(field), 1),
    () => getStartIndex(getFieldEntries(field), 2),
  ])
  return [...entryTableBuilders, () => getSyllableEntries(field)]
}

/**
 * Returns one function for each large table that Search and Ask build on first use, most urgent first. Calling them in
 * advance changes no result, and spares the first keystroke, typo and question the delay.
 */
export function listTableBuilders(searchIndex) {
  const { catalog, nameFields } = searchIndex
  return [
    () => getRecipeTables(catalog),
    () => getSortedRecipesByStation(searchIndex),
    ...nameFields.flatMap(listTypoTableBuilders),
    () => getLexicon(searchIndex),
    ...nameFields.map(field => () => getNameStartIndex(field)),
  ]
}
