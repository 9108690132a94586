import { actionBound, computed, makeObservable, observable } from 'mobx'
import * as v from 'valibot'

import { LANG_CODES } from '../domain/language/languages'

const SETTINGS_RECORD = {
  key: 'settings',
  schema: v.object({
    nameLang: v.picklist(['device', ...LANG_CODES]),
    appearance: v.picklist(['system', 'light', 'dark']),
    datasetVersion: v.string(),
  }),
  defaultValue: { nameLang: 'device', appearance: 'system' },
  migrations: [],
}

export class SettingsStore {
  /** A language code or `device`. `nameLang` is the resolved value. */
  nameLangSetting = SETTINGS_RECORD.defaultValue.nameLang
  appearance = SETTINGS_RECORD.defaultValue.appearance
  deviceLang

  #records
  #datasetVersion

  constructor({ records, datasetVersion, deviceLang }) {
    this.#records = records
    this.#datasetVersion = datasetVersion
    this.deviceLang = deviceLang
    makeObservable(this, {
      nameLangSetting: observable,
      appearance: observable,
      deviceLang: observable,
      nameLang: computed,
      applyRecord: actionBound,
      setDeviceLang: actionBound,
      setNameLang: actionBound,
      setAppearance: actionBound,
    })
  }

  get nameLang() {
    return this.nameLangSetting === 'device' ? this.deviceLang : this.nameLangSetting
  }

  async load() {
    this.applyRecord(await this.#records.load(SETTINGS_RECORD))
  }

  applyRecord({ nameLang, appearance }) {
    this.nameLangSetting = nameLang
    this.appearance = appearance
  }

  setDeviceLang(deviceLang) {
    this.deviceLang = deviceLang
  }

  setNameLang(nameLangSetting) {
    this.nameLangSetting = nameLangSetting
    this.#save()
  }

  setAppearance(appearance) {
    this.appearance = appearance
    this.#save()
  }

  #save() {
    this.#records.save(SETTINGS_RECORD, {
      nameLang: this.nameLangSetting,
      appearance: this.appearance,
      datasetVersion: this.#datasetVersion,
    })
  }
}
