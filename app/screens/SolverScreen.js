import { ScrollScreen } from '../components/core/Screen'

export function SolverScreen() {
  return <ScrollScreen title='Solver' />
}
