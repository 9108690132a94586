import { selectLocalizedText } from '../language/localizedText'
import { resolveFigures } from './figures'
import { buildRankingRows } from './rankingRows'
import { addTreeQuantities, collectInputChoices, findNodeRecipe } from './trees'

function createTreeRow(catalog, block) {
  return {
    type: 'tree',
    node: addTreeQuantities(catalog, block),
    recipeId: findNodeRecipe(catalog, block).id,
    inputChoices: collectInputChoices(catalog, block),
  }
}

function buildBlockRows(catalog, block, options) {
  switch (block.kind) {
    case 'text': {
      const { text, langCode } = selectLocalizedText(block.text, options.nameLang)
      return [{ type: 'text', text: resolveFigures(catalog, text), langCode }]
    }
    case 'tree':
      return [createTreeRow(catalog, block)]
    case 'recipe':
      return [{ type: 'recipe', recipe: catalog.recipesById.get(block.recipeId) }]
    case 'ranking':
      return buildRankingRows(catalog, block.rankingId, options)
  }
}

/** `isFallback` is true if the title or any paragraph of the section is shown in English instead of `nameLang`. */
function createTitleRow(section, number, nameLang) {
  const { text, langCode } = selectLocalizedText(section.title, nameLang)
  const paragraphs = section.body.filter(block => block.kind === 'text').map(block => block.text)
  const isFallback = [section.title, ...paragraphs].some(texts => selectLocalizedText(texts, nameLang).isFallback)
  return { type: 'title', key: section.id, number, title: text, langCode, isFallback }
}

/**
 * Returns a chapter's `sections` as a flat list of rows, so that it can be virtualised. The key of a section's first
 * row is its id. `options` is `{ nameLang, refinerSize, expandedRankingIds }`.
 */
export function buildChapterRows(catalog, sections, options) {
  return sections.flatMap((section, sectionIndex) => [
    createTitleRow(section, sectionIndex + 1, options.nameLang),
    ...section.body.flatMap((block, blockIndex) =>
      buildBlockRows(catalog, block, options).map((row, rowIndex) => ({
        ...row,
        key: `${section.id}:${blockIndex}:${rowIndex}`,
      })),
    ),
  ])
}
