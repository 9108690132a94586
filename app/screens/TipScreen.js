import { ScrollScreen } from '../components/core/Screen'

export function TipScreen() {
  return <ScrollScreen title='Tip' />
}
