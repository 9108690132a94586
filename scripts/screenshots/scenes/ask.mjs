import { tapByRole } from '../../preview/touch.mjs'

const RECENT_QUESTIONS = ['what is pugneum for', 'gold + silver', 'need 5 warp cells', 'best way to make money']
const LONG_QUESTION = 'how do I make a warp cell if I have no antimatter '

const askHistory = RECENT_QUESTIONS.map(question => ({
  id: crypto.randomUUID(),
  question,
  answer: '',
  source: 'cookbook',
  citedRecipeIds: [],
  createdAt: new Date().toISOString(),
}))

function createScene(name, question, { localModel = 'unavailable', prepare } = {}) {
  const path = `/ask?${new URLSearchParams({ q: question, localModel })}`
  return { name: `ask-${name}`, path, records: { askHistory }, prepare }
}

export const scenes = [
  { name: 'ask-empty', path: '/ask' },
  createScene('history', ''),
  createScene('make', 'How do I make a Stasis Device?'),
  createScene('make-scaled', 'I need 9999 runaway mould'),
  createScene('gathered', 'where do I get carbon'),
  createScene('chain', '100 nanites from residual goop'),
  createScene('use', 'what is pugneum for'),
  createScene('combine', 'gold + silver'),
  createScene('combine-none', 'bread + uranium'),
  createScene('value', 'how much is 9999 chlorine worth'),
  createScene('profit', 'best way to make money'),
  createScene('unknown', 'How do I make Zzqx?'),
  createScene('no-words', '???'),
  createScene('too-long', LONG_QUESTION.repeat(7)),
  createScene('history-cleared', '', { prepare: page => tapByRole(page, 'button', 'Clear recent questions') }),
  createScene('model-waiting', 'need 5 warp cells', { localModel: 'hanging' }),
  createScene('model-streaming', 'need 5 warp cells', {
    localModel: 'stalling',
    prepare: page => page.getByText(/^Your best option is \d+\s\S/).waitFor(),
  }),
  createScene('model-answer', 'need 5 warp cells', {
    localModel: 'streaming',
    prepare: page => page.getByRole('heading', { name: 'Written on this device' }).waitFor(),
  }),
]
