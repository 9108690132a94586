import { ScrollScreen } from '../components/core/Screen'

export function GuideScreen() {
  return <ScrollScreen title='Guide' />
}
