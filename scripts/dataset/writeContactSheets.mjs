// Renders every item tile with its name, at row and inline size, to build/contact-sheets/ for icon review.
import { mkdirSync, readFileSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import { launchChromium } from '../preview/chromium.mjs'
import { buildDirectory } from '../preview/paths.mjs'
import { GLYPH_FONT_MODULE, GLYPH_MAP, SYMBOL_FONT_MODULE } from './icons.js'
import { readDataset } from './readDataset.js'

const require = createRequire(import.meta.url)
// `import` would warn that package.json declares no module type.
const { getItemIcon } = require('../../app/domain/itemIcon')

const OUTPUT_DIRECTORY = path.join(buildDirectory, 'contact-sheets')
const COLUMN_COUNT = 8
const ROW_COUNT = 16
const ITEMS_PER_SHEET = COLUMN_COUNT * ROW_COUNT
const VIEWPORT = { width: 1440, height: 800 }

function renderFontFace(fontFamily, fontModule) {
  const fontData = readFileSync(require.resolve(fontModule), 'base64')
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${fontData}) }`
}

const STYLESHEET = `
  ${renderFontFace('Glyphs', GLYPH_FONT_MODULE)}
  ${renderFontFace('Symbols', SYMBOL_FONT_MODULE)}
  body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 3px; align-content: start }
  .item { display: flex; align-items: center; gap: 4px; font: 12px sans-serif }
  .tile { display: grid; place-content: center; position: relative; flex: none; width: 1em; height: 1em }
  .tile { border-radius: 0.24em; background: var(--color); color: contrast-color(var(--color)) }
  .glyph { font: 0.62em Glyphs }
  .symbol { font: min(0.55em, 1.3em / var(--length)) Symbols; font-variant-numeric: lining-nums }
  .corner-mark { position: absolute; top: 4%; right: 4%; font: 0.32em Glyphs }`

function renderGlyph(glyphName, className) {
  return `<span class="${className}">${String.fromCodePoint(GLYPH_MAP[glyphName])}</span>`
}

function renderIcon(item) {
  const { symbol, glyphName, cornerGlyphName } = getItemIcon(item)
  if (glyphName) return renderGlyph(glyphName, 'glyph')
  const cornerMark = cornerGlyphName ? renderGlyph(cornerGlyphName, 'corner-mark') : ''
  return `<span class="symbol" style="--length: ${symbol.length}">${symbol}</span>${cornerMark}`
}

function renderTile(item, size) {
  return `<div class="tile" style="--color: ${item.color}; font-size: ${size}px">${renderIcon(item)}</div>`
}

function renderSheet(items) {
  const cells = items.map(
    item => `<div class="item">${renderTile(item, 46)}${renderTile(item, 22)}${item.names.en}</div>`,
  )
  return `<!doctype html><style>${STYLESHEET}</style>${cells.join('')}`
}

const { items, groups } = readDataset()
const sortedItems = groups.flatMap(group => items.filter(item => item.group === group.id))

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

const browser = await launchChromium()
try {
  const page = await browser.newPage({ viewport: VIEWPORT })
  for (let offset = 0; offset < sortedItems.length; offset += ITEMS_PER_SHEET) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `sheet-${offset / ITEMS_PER_SHEET + 1}.png`)
    await page.setContent(renderSheet(sortedItems.slice(offset, offset + ITEMS_PER_SHEET)))
    await page.screenshot({ path: outputPath, fullPage: true })
    console.log(outputPath)
  }
} finally {
  await browser.close()
}
