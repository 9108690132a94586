import { STATIONS } from '../../app/domain/catalog/stations'
import { CHAPTERS } from '../../app/domain/guide/chapters'
import { ITEM_FIGURES, RECIPE_FIGURES } from '../../app/domain/guide/figures'
import { RANKINGS } from '../../app/domain/guide/rankingRows'
import { LANG_CODES } from '../../app/domain/language/languages'
import { SUBJECT_BY_FIGURE_NAME } from '../../scripts/dataset/checkFigures'
import * as validatorConstants from '../../scripts/dataset/constants'

test('the validators accept the stations of the app, in the same order', () => {
  expect(validatorConstants.STATIONS).toEqual(STATIONS)
})

test('the validators accept the languages of the app', () => {
  expect(validatorConstants.LANG_CODES).toEqual(LANG_CODES)
})

test('the validators accept the guide chapters of the app', () => {
  expect(validatorConstants.CHAPTER_IDS).toEqual(CHAPTERS.map(chapter => chapter.id))
})

test('the validators accept the rankings of the app', () => {
  expect(validatorConstants.RANKING_IDS).toEqual(Object.keys(RANKINGS))
})

test('the validators accept the guide figures of the app', () => {
  expect([...SUBJECT_BY_FIGURE_NAME.keys()]).toEqual(Object.keys({ ...ITEM_FIGURES, ...RECIPE_FIGURES }))
})
