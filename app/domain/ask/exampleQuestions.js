export const EXAMPLE_QUESTIONS = [
  { intent: 'make', question: 'I need 5 Warp Cells' },
  { intent: 'use', question: 'What is Pugneum for?' },
  { intent: 'combine', question: 'What do Gold and Silver make?' },
  { intent: 'value', question: 'What is 500 Chlorine worth?' },
  { intent: 'profit', question: 'Best way to make money' },
]
