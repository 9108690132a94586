import { ScrollScreen } from '../components/core/Screen'

export function AboutScreen() {
  return <ScrollScreen title='About' />
}
