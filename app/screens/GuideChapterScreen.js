import { ScrollScreen } from '../components/core/Screen'

export function GuideChapterScreen() {
  return <ScrollScreen title='GuideChapter' />
}
