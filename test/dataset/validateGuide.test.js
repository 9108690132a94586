import { dataset } from '../../app/dataset'
import { validateDataset } from '../../scripts/dataset/validateDataset'
import { validateEdit } from './editDataset'

const createText = en => ({ kind: 'text', text: { en } })
const createNode = (itemId, ...children) => ({ itemId, children })
const createTree = (...nodeArguments) => ({ kind: 'tree', ...createNode(...nodeArguments) })

test.each([
  ['an unknown chapter', { chapter: 'fishing' }, 'chapter is "fishing", expected one of refining, crafting, cooking'],
  ['a repeated order', { order: 1 }, 'order is 1, expected an integer that is unique in its chapter'],
  ['no English title', { title: { de: 'Legierungen' } }, 'title.en is undefined, expected a non-empty string'],
  ['no body', { body: undefined }, 'body.length is 0, expected at least 1'],
])('rejects a section with %s', (_, changes, expectedError) => {
  expect(validateEdit('guide', 'alloys', changes)).toContain(`guide section "alloys": ${expectedError}`)
})

test.each([
  ['a null block', null, '.kind is undefined, expected one of text, tree, recipe, ranking'],
  ['a link to an unknown item', createText('Mine [[zzqx]].'), '.text.en links to the unknown item "zzqx"'],
  ['an unknown figure', createText('{{constructor:salt}}'), '.text.en has the unknown figure "constructor"'],
  ['an unclosed figure', createText('{{value:salt}'), '.text.en has a malformed figure'],
  [
    'a figure of an unknown recipe',
    createText('{{inputs:salt}}'),
    '.text.en has {{inputs:salt}}, expected the id of a recipe',
  ],
  ['the value of a currency', createText('{{value:nanite-cluster}}'), '.text.en has {{value:nanite-cluster}}'],
  ['the margin of a recipe for a currency', createText('{{margin:refiner-52}}'), '.text.en has {{margin:refiner-52}}'],
  ['the materials of a gathered item', createText('{{materials:copper}}'), '.text.en has {{materials:copper}}'],
  [
    'an hourly figure outside the refiner',
    createText('{{outputPerHour:cooking-65}}'),
    '.text.en has {{outputPerHour:cooking-65}}',
  ],
  ['an unknown recipe', { kind: 'recipe', recipeId: 'zzqx' }, '.recipeId is "zzqx", expected the id of a recipe'],
  ['an unknown ranking', { kind: 'ranking', rankingId: 'zzqx' }, '.rankingId is "zzqx", expected one of'],
  ['a tree of one node', createTree('bread'), '.children.length is 0, expected at least 1'],
  [
    'a tree edge that no recipe has',
    createTree('bread', createNode('salt')),
    '.children is ["salt"], expected the inputs of a recipe for "bread"',
  ],
  [
    'a nested node that omits an input',
    createTree('bread', createNode('dough', createNode('refined-flour'))),
    '.children[0].children is ["refined-flour"], expected the inputs of a recipe for "dough"',
  ],
  [
    'a leaf without a children list',
    createTree('bread', { itemId: 'dough' }),
    '.children[0].children is undefined, expected an array',
  ],
])('rejects %s', (_, block, expectedError) => {
  expect(validateEdit('guide', 'alloys', { body: [block] })).toEqual([
    expect.stringContaining(`guide section "alloys": body[0]${expectedError}`),
  ])
})

test('rejects a tree whose recipe has changed', () => {
  const inputs = [{ kind: 'item', itemId: 'refined-flour', qty: 1 }]
  expect(validateEdit('recipes', 'cooking-65', { inputs })).toEqual([
    expect.stringContaining('guide section "flour-and-dough": body[1].children is ["dough"]'),
  ])
})

test('rejects a chapter without sections', () => {
  const guide = dataset.guide.filter(section => section.chapter !== 'cooking')
  expect(validateDataset({ ...dataset, guide })).toEqual(['guide chapter "cooking": has no sections'])
})
