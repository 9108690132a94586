import { ScrollScreen } from '../components/core/Screen'

export function AskScreen() {
  return <ScrollScreen title='Ask' />
}
