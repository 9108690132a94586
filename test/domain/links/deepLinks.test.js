import * as fc from 'fast-check'

import { createItemUrl, createRecipeUrl, parseDeepLink } from '../../../app/domain/links/deepLinks'
import { catalog } from '../../support/catalog'

test.each([
  ['starladle://recipe/refiner-124', { type: 'recipe', id: 'refiner-124' }],
  ['STARLADLE:///Item/Salt/?source=widget#top', { type: 'item', id: 'salt' }],
  ['starladle://search?q=warp+cell', { type: 'search', query: 'warp cell' }],
  ['starladle://search?from=tile&q=Fe%2B%2B', { type: 'search', query: 'Fe++' }],
  ['starladle://search', { type: 'search', query: '' }],
  ['starladle://ask?q=what%20is%20salt?', { type: 'ask', query: 'what is salt?' }],
  ['starladle://pinned', { type: 'pinned' }],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink)
})

test.each(['recipe', 'recipe/a/b', 'unknown', 'constructor', 'item/%E0%A4%A', 'search?q=100%'])(
  'starladle://%s is invalid',
  location => {
    expect(parseDeepLink(`starladle://${location}`)).toEqual({ type: 'invalid' })
  },
)

test('a URL of 100,000 characters is invalid', () => {
  expect(parseDeepLink(`starladle://search?q=${'a'.repeat(100_000)}`)).toEqual({ type: 'invalid' })
})

test.each(['starladle://', 'starladle://expo-development-client/?url=x', 'other://recipe/refiner-1'])(
  '%s names no destination',
  url => {
    expect(parseDeepLink(url)).toBeNull()
  },
)

test('the URL of every recipe parses to its id', () => {
  for (const { id } of catalog.recipes) expect(parseDeepLink(createRecipeUrl(id))).toEqual({ type: 'recipe', id })
})

test('the URL of every item parses to its id', () => {
  for (const { id } of catalog.items) expect(parseDeepLink(createItemUrl(id))).toEqual({ type: 'item', id })
})

test('an encoded query arrives unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), query => {
      expect(parseDeepLink(`starladle://ask?q=${encodeURIComponent(query)}`)).toEqual({ type: 'ask', query })
    }),
  )
})

test('arbitrary text after a known host gives that link or an invalid one', () => {
  const prefixes = fc.constantFrom('recipe/', 'item/', 'search?q=', 'ask?q=')
  fc.assert(
    fc.property(prefixes, fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (prefix, text) => {
      expect([prefix.match(/^\w+/)[0], 'invalid']).toContain(parseDeepLink(`starladle://${prefix}${text}`).type)
    }),
    { numRuns: 2000 },
  )
})
