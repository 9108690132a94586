/** The chapters in reading order. `coverItemIds` is a production chain from the chapter, in order. */
export const CHAPTERS = [
  {
    id: 'refining',
    title: 'Refining for profit',
    summary: 'What to put in a refiner for units and nanites.',
    coverItemIds: ['di-hydrogen', 'salt', 'chlorine', 'nitrogen-salt'],
  },
  {
    id: 'crafting',
    title: 'Crafting tree',
    summary: 'From minerals, crops and gases to products worth millions.',
    coverItemIds: ['solanium', 'heat-capacitor', 'circuit-board', 'quantum-processor'],
  },
  {
    id: 'cooking',
    title: 'Cooking chain',
    summary: 'Five staples, and the dishes worth making from them.',
    coverItemIds: ['heptaploid-wheat', 'refined-flour', 'dough', 'bread'],
  },
]

export function getChapter(chapterId) {
  return CHAPTERS.find(chapter => chapter.id === chapterId)
}

/** Returns undefined for the last chapter. */
export function getNextChapter(chapterId) {
  return CHAPTERS[CHAPTERS.indexOf(getChapter(chapterId)) + 1]
}

/** Returns the chapter's sections of `guide` in reading order. */
export function listSections(guide, chapterId) {
  const sections = guide.filter(section => section.chapter === chapterId)
  return sections.sort((sectionA, sectionB) => sectionA.order - sectionB.order)
}
