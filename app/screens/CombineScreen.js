import { ScrollScreen } from '../components/core/Screen'

export function CombineScreen() {
  return <ScrollScreen title='Combine' />
}
