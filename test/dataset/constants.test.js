import { STATIONS } from '../../app/domain/catalog/stations'
import { LANG_CODES } from '../../app/domain/language/languages'
import * as validatorConstants from '../../scripts/dataset/constants'

test('the validators accept the stations of the app, in the same order', () => {
  expect(validatorConstants.STATIONS).toEqual(STATIONS)
})

test('the validators accept the languages of the app', () => {
  expect(validatorConstants.LANG_CODES).toEqual(LANG_CODES)
})
