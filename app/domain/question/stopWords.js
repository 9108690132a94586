import { getBaseLanguage, stemWords } from '../search/stemming'
import STOP_WORD_STEMS from './stopWordStems.json'

/** True if `foldedWord` is an everyday word of `langCode` that resembles an item name, as "class" resembles Glass. */
export function isStopWord(foldedWord, langCode) {
  return STOP_WORD_STEMS[getBaseLanguage(langCode)]?.includes(` ${stemWords(foldedWord, langCode)} `) ?? false
}
