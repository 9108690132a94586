// Draws the app icon, the adaptive icon and the splash image in assets/images/ from the mark's geometry.
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { launchChromium } from './preview/chromium.mjs'
import { projectDirectory } from './preview/paths.mjs'

const IMAGE_SIZE = 1024

// Android crops the adaptive icon to its central two thirds.
const IMAGES = [
  { fileName: 'icon.png', markWidth: 780, color: '#eb9575', background: '#282521' },
  { fileName: 'adaptive-icon.png', markWidth: 520, color: '#eb9575', background: 'transparent' },
  { fileName: 'splash.png', markWidth: 720, color: '#d97757', background: 'transparent' },
]

const mark = JSON.parse(readFileSync(path.join(projectDirectory, 'app/style/markGeometry.json'), 'utf8'))

function createHtml({ markWidth, color, background }) {
  const stars = mark.stars.map(star => `<circle cx="${star.x}" cy="${star.y}" r="${star.radius}" />`)
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${markWidth}" viewBox="0 0 ${mark.width} ${mark.height}" fill="${color}">
      <g stroke="${color}" stroke-width="2.6" stroke-opacity="0.75" stroke-linejoin="round">
        <path d="${mark.handlePath}" fill="none" /><path d="${mark.bowlPath}" fill-opacity="0.2" />
      </g>${stars.join('')}
    </svg></body>`
}

const browser = await launchChromium()
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
for (const image of IMAGES) {
  await page.setContent(createHtml(image))
  await page.screenshot({ path: path.join(projectDirectory, 'assets/images', image.fileName), omitBackground: true })
}
await browser.close()
