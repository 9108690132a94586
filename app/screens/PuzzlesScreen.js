import { ScrollScreen } from '../components/core/Screen'

export function PuzzlesScreen() {
  return <ScrollScreen title='Puzzles' />
}
