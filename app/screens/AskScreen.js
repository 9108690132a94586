import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'

import { AnswerAnnouncement } from '../components/ask/AnswerAnnouncement'
import { AnswerSection } from '../components/ask/AnswerSection'
import { AskIntroduction } from '../components/ask/AskIntroduction'
import { ExampleQuestions } from '../components/ask/ExampleQuestions'
import { ModelProgress } from '../components/ask/ModelProgress'
import { QuestionField } from '../components/ask/QuestionField'
import { RecentQuestions } from '../components/ask/RecentQuestions'
import { UnknownItem } from '../components/ask/UnknownItem'
import { ScrollScreen } from '../components/core/Screen'
import { useStores } from '../context/StoreContext'
import { useIsScreenVisible } from '../hooks/useIsScreenVisible'
import { useLinkedQuery } from '../hooks/useLinkedQuery'
import { useMotion } from '../hooks/useMotion'
import { SPACING } from '../style/tokens'

export const AskScreen = observer(function AskScreen() {
  const { ask } = useStores()
  const { answer, history } = ask
  const scrollRef = useRef(null)
  const { entering } = useMotion()
  const isVisible = useIsScreenVisible()
  const shouldFocusField = useLinkedQuery(ask.askQuestion)

  useEffect(() => {
    if (isVisible) return ask.cancelModelAnswer
  }, [ask, isVisible])

  function revealAnswer() {
    Keyboard.dismiss()
    scrollRef.current.scrollTo({ y: 0, animated: false })
  }

  function askQuestion(question) {
    ask.askQuestion(question)
    revealAnswer()
  }

  function reopenEntry(entry) {
    ask.reopenEntry(entry)
    revealAnswer()
  }

  return (
    <ScrollScreen title='Ask' scrollRef={scrollRef}>
      <QuestionField autoFocus={shouldFocusField} onAsk={askQuestion} />
      <ModelProgress />
      <AnswerAnnouncement />
      {answer && (
        <Animated.View key={answer.question} entering={entering} style={styles.answer}>
          {answer.intent === 'unknown' ? (
            <UnknownItem answer={answer} onAsk={askQuestion} />
          ) : (
            <AnswerSection answer={answer} />
          )}
        </Animated.View>
      )}
      {!answer && history.length === 0 && <AskIntroduction />}
      <RecentQuestions onReopen={reopenEntry} />
      {!answer && <ExampleQuestions onAsk={askQuestion} />}
    </ScrollScreen>
  )
})

const styles = StyleSheet.create({
  answer: { gap: SPACING.gap },
})
