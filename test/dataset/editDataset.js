import { dataset } from '../../app/dataset'
import { validateDataset } from '../../scripts/dataset/validateDataset'

/** Returns a copy of the bundled dataset in which `changes` are applied to one record of `dataset[fileName]`. */
export function editRecord(fileName, recordId, changes) {
  const records = dataset[fileName].map(record => (record.id === recordId ? { ...record, ...changes } : record))
  return { ...dataset, [fileName]: records }
}

export function validateEdit(fileName, recordId, changes) {
  return validateDataset(editRecord(fileName, recordId, changes))
}
