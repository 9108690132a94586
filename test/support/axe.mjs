import axe from 'axe-core'

/** Runs in the page. */
async function runAxe() {
  // This rule expects all the text inside a control to be one contiguous part of its name. It therefore rejects a
  // recipe row that is read as a sentence, and any control with an element symbol in its decorative tile. Such a
  // control passes here only if its name has every word of its other text.
  const LABEL_IN_NAME_RULE = 'label-content-name-mismatch'

  const splitWords = text => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []

  function listVisibleWords(node) {
    if (node.nodeType === Node.TEXT_NODE) return splitWords(node.textContent)
    return node.ariaHidden === 'true' ? [] : [...node.childNodes].flatMap(listVisibleWords)
  }

  function hasAllWordsInName(element) {
    const nameWords = splitWords(element.ariaLabel)
    return listVisibleWords(element).every(word => nameWords.includes(word))
  }

  const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false, elementRef: true })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(node => id !== LABEL_IN_NAME_RULE || !hasAllWordsInName(node.element))
        .map(node => `${id}: ${node.html}`),
    )
}

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function listSeriousViolations(page) {
  await page.evaluate(axe.source)
  return page.evaluate(runAxe)
}
