import { dataset } from '../../app/dataset'
import { validateDataset } from '../../scripts/dataset/validateDataset'

function validateManifestEdit(changes) {
  return validateDataset({ ...dataset, manifest: { ...dataset.manifest, ...changes } })
}

test.each(['2027.1.8', '2027-01-08', '2027.13.01'])('rejects the dataset version %s', datasetVersion => {
  expect(validateManifestEdit({ datasetVersion })).toEqual([
    `manifest: datasetVersion is "${datasetVersion}", expected YYYY.MM.DD`,
  ])
})

test('rejects a numeric game version', () => {
  expect(validateManifestEdit({ gameVersion: 7.1 })).toEqual([
    'manifest: gameVersion is 7.1, expected a non-empty string',
  ])
})
