import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { assertValidDataset } from '../../scripts/dataset/assertValidDataset'
import { editRecord } from './editDataset'

const CHECK_SCRIPT_PATH = require.resolve('../../scripts/dataset/check.js')

const invalidDataset = editRecord('items', 'salt', { color: 'green', baseValue: -1 })
let invalidDatasetDirectory

beforeEach(() => {
  invalidDatasetDirectory = mkdtempSync(path.join(tmpdir(), 'starladle-dataset-'))
  for (const [fileName, content] of Object.entries(invalidDataset)) {
    writeFileSync(path.join(invalidDatasetDirectory, `${fileName}.json`), JSON.stringify(content))
  }
})

afterEach(() => rmSync(invalidDatasetDirectory, { recursive: true }))

test('accepts the bundled dataset', () => {
  expect(() => assertValidDataset()).not.toThrow()
})

test('throws with every error', () => {
  expect(() => assertValidDataset(invalidDatasetDirectory)).toThrow(
    /item "salt": color is .*\n.*item "salt": baseValue is/,
  )
})

test('names a file that is not valid JSON', () => {
  writeFileSync(path.join(invalidDatasetDirectory, 'groups.json'), '[{')
  expect(() => assertValidDataset(invalidDatasetDirectory)).toThrow(/cannot read .*groups\.json/)
})

// Jest transforms the validators with Babel, but Expo's config files load them and their modules in app/ without it.
test('Node loads the validators without an error or a warning', () => {
  expect(spawnSync(process.execPath, [CHECK_SCRIPT_PATH], { encoding: 'utf8' })).toMatchObject({
    status: 0,
    stderr: '',
  })
})

test('check.js exits with status 1 on an invalid dataset', () => {
  expect(spawnSync(process.execPath, [CHECK_SCRIPT_PATH, invalidDatasetDirectory], { encoding: 'utf8' })).toMatchObject(
    {
      status: 1,
      stderr: expect.stringContaining('item "salt": color is "green"'),
    },
  )
})

test('the Metro config fails to load with an invalid dataset', () => {
  jest.resetModules()
  jest.doMock('expo/metro-config', () => ({ getDefaultConfig: () => ({}) }))
  jest.doMock('../../scripts/dataset/readDataset', () => ({ readDataset: () => invalidDataset }))
  expect(() => require('../../metro.config')).toThrow('item "salt": color is "green"')
})
