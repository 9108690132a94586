import axe from 'axe-core'

/** Runs in the page. */
async function runAxe() {
  // During a fade, axe-core would measure the contrast of an intermediate colour. A spinner has no end to skip to.
  for (const animation of document.getAnimations()) {
    if (Number.isFinite(animation.effect.getComputedTiming().endTime)) animation.finish()
  }

  const { violations } = await window.axe.run()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function listSeriousViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source)
  return page.evaluate(runAxe)
}
