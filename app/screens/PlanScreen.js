import { ScrollScreen } from '../components/core/Screen'

export function PlanScreen() {
  return <ScrollScreen title='Plan' />
}
