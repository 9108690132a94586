import * as v from 'valibot'

import { RecordStorage } from '../../app/store/RecordStorage'
import { FakeStorage } from '../fakes/FakeStorage'

const COUNT_RECORD = { key: 'count', schema: v.number(), defaultValue: 0, migrations: [] }

function createRecords(text) {
  const storage = new FakeStorage(text === undefined ? {} : { count: text })
  const onSaveError = jest.fn()
  return { storage, onSaveError, records: new RecordStorage({ storage, onSaveError }) }
}

test('an absent record loads as its default', async () => {
  expect(await createRecords().records.load(COUNT_RECORD)).toBe(0)
})

test('the last of several saves is stored', async () => {
  const { records } = createRecords()

  await Promise.all([1, 2, 3].map(count => records.save(COUNT_RECORD, count)))

  expect(await records.load(COUNT_RECORD)).toBe(3)
})

test('only the migrations after the stored version run, in order', async () => {
  const { records } = createRecords('{"version":2,"value":5}')
  const migrations = [count => count + 100, count => count + 1, count => count * 2]

  expect(await records.load({ ...COUNT_RECORD, migrations })).toBe(12)
})

describe.each([
  ['invalid JSON', '{"version":1,'],
  ['no envelope', '5'],
  ['a value of the wrong type', '{"version":1,"value":"five"}'],
  ['a later version', '{"version":2,"value":5}'],
])('a record with %s', (description, text) => {
  test('loads as its default', async () => {
    expect(await createRecords(text).records.load(COUNT_RECORD)).toBe(0)
  })

  test('is copied to a backup key before a save replaces it', async () => {
    const { records, storage } = createRecords(text)
    await records.load(COUNT_RECORD)

    await records.save(COUNT_RECORD, 1)

    expect(await storage.getItem(`count.unreadable.${Date.now()}`)).toBe(text)
  })
})

test('a record that storage cannot read is not overwritten', async () => {
  const text = '{"version":1,"value":5}'
  const { records, storage } = createRecords(text)
  storage.readError = new Error('database is locked')
  await records.load(COUNT_RECORD)

  await records.save(COUNT_RECORD, 1)

  expect(storage.textByKey.get('count')).toBe(text)
})

test('a failed write is reported', async () => {
  const { records, storage, onSaveError } = createRecords()
  storage.writeError = new Error('disk is full')

  await records.save(COUNT_RECORD, 1)

  expect(onSaveError).toHaveBeenCalledWith(storage.writeError)
})

test('a failed write of a cache record is not reported', async () => {
  const { records, storage, onSaveError } = createRecords()
  storage.writeError = new Error('disk is full')

  await records.save({ ...COUNT_RECORD, isCache: true }, 1)

  expect(onSaveError).not.toHaveBeenCalled()
})

test('a write succeeds after a failed one', async () => {
  const { records, storage } = createRecords()
  storage.writeError = new Error('disk is full')
  await records.save(COUNT_RECORD, 1)
  storage.writeError = null

  await records.save(COUNT_RECORD, 2)

  expect(await records.load(COUNT_RECORD)).toBe(2)
})
