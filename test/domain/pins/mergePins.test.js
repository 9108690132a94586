import * as fc from 'fast-check'

import { mergePins, TOMBSTONE_LIFETIME_MS } from '../../../app/domain/pins/mergePins'
import { createTestPin, NOW_MS } from '../../support/pins'

const mergeNow = (localPins, remotePins) => mergePins(localPins, remotePins, NOW_MS)

// The narrow ranges make ties frequent.
const arbitraryPins = fc.array(
  fc
    .record({
      recipeId: fc.constantFrom('a', 'b', 'c'),
      updatedAtMs: fc.constantFrom(NOW_MS - TOMBSTONE_LIFETIME_MS, NOW_MS - 1, NOW_MS),
      order: fc.nat(2),
      deleted: fc.boolean(),
      datasetVersion: fc.constantFrom('2027.01.08', '2027.06.01'),
    })
    .map(({ recipeId, ...fields }) => createTestPin(recipeId, fields)),
)

test('the later update wins', () => {
  const laterPin = createTestPin('a')

  expect(mergeNow([createTestPin('a', { deleted: true, updatedAtMs: NOW_MS - 1 })], [laterPin])).toEqual([laterPin])
})

test('updates are compared as instants, not as text', () => {
  const earlierPin = createTestPin('a', { updatedAt: '2027-01-08T01:00:00+02:00' })

  expect(mergeNow([earlierPin], [createTestPin('a')])).toEqual([createTestPin('a')])
})

test('a tombstone wins a tie', () => {
  const tombstone = createTestPin('a', { deleted: true })

  expect(mergeNow([createTestPin('a')], [tombstone])).toEqual([tombstone])
})

test.each([
  [TOMBSTONE_LIFETIME_MS, 1],
  [TOMBSTONE_LIFETIME_MS + 1, 0],
])('a tombstone aged %d ms leaves %d records', (ageMs, expectedCount) => {
  expect(mergeNow([createTestPin('a', { deleted: true, updatedAtMs: NOW_MS - ageMs })], [])).toHaveLength(expectedCount)
})

test('a pin does not expire', () => {
  expect(mergeNow([createTestPin('a', { updatedAtMs: 0 })], [])).toHaveLength(1)
})

test('a malformed remote value changes nothing', () => {
  const localPins = [createTestPin('a')]
  const malformedTombstones = fc.constant([{ ...createTestPin('a', { deleted: true }), updatedAt: 'never' }])
  fc.assert(
    fc.property(fc.oneof(fc.anything(), malformedTombstones), remoteValue => {
      expect(mergeNow(localPins, remoteValue)).toEqual(localPins)
    }),
  )
})

test('merging is commutative', () => {
  fc.assert(
    fc.property(arbitraryPins, arbitraryPins, (pinsA, pinsB) => {
      expect(mergeNow(pinsA, pinsB)).toEqual(mergeNow(pinsB, pinsA))
    }),
    { numRuns: 500 },
  )
})

test('merging is associative', () => {
  fc.assert(
    fc.property(arbitraryPins, arbitraryPins, arbitraryPins, (pinsA, pinsB, pinsC) => {
      expect(mergeNow(mergeNow(pinsA, pinsB), pinsC)).toEqual(mergeNow(pinsA, mergeNow(pinsB, pinsC)))
    }),
    { numRuns: 500 },
  )
})

test('merging is idempotent', () => {
  fc.assert(
    fc.property(arbitraryPins, arbitraryPins, (pinsA, pinsB) => {
      const mergedPins = mergeNow(pinsA, pinsB)
      expect(mergeNow(mergedPins, pinsB)).toEqual(mergedPins)
    }),
    { numRuns: 500 },
  )
})
