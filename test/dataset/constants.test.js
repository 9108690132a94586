import { ITEM_FIGURES, RECIPE_FIGURES } from '../../app/domain/guide/figures'
import { RANKINGS } from '../../app/domain/guide/rankingRows'
import { SUBJECT_BY_FIGURE_NAME } from '../../scripts/dataset/checkFigures'
import { RANKING_IDS } from '../../scripts/dataset/constants'

test('the validators accept the rankings of the app', () => {
  expect(RANKING_IDS).toEqual(Object.keys(RANKINGS))
})

test('the validators accept the guide figures of the app', () => {
  expect([...SUBJECT_BY_FIGURE_NAME.keys()]).toEqual(Object.keys({ ...ITEM_FIGURES, ...RECIPE_FIGURES }))
})
