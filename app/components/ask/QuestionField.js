import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { MAX_QUESTION_LENGTH } from '../../domain/question/parseQuestion'
import { formatNumber } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { TextField } from '../core/TextField'

const MIN_COUNTED_LENGTH = 250

/** The field has no `maxLength`, which would silently cut pasted text. */
export const QuestionField = observer(function QuestionField({ autoFocus, onAsk }) {
  const { ask } = useStores()
  const { draft, question, isQuestionTooLong } = ask
  const inputRef = useRef(null)
  const showsClearButton = isQuestionTooLong || question === ask.answer?.question

  function submitQuestion() {
    if (question !== '' && !isQuestionTooLong) onAsk(draft)
  }

  function clearQuestion() {
    ask.clearQuestion()
    inputRef.current.focus()
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        icon='chat-question-outline'
        label='Your question'
        placeholder='Your question'
        value={draft}
        onChangeText={ask.setDraft}
        onSubmitEditing={submitQuestion}
        submitBehavior='submit'
        enterKeyHint='send'
        autoFocus={autoFocus}
        autoComplete='off'
        autoCorrect={false}
        error={isQuestionTooLong ? `Shorten your question to ${MAX_QUESTION_LENGTH} characters.` : null}
        trailing={
          showsClearButton ? (
            <IconButton
              icon='close'
              size={20}
              color='textSecondary'
              label='Clear question'
              onPress={clearQuestion}
              style={styles.button}
            />
          ) : (
            <IconButton
              isFilled
              icon='arrow-up'
              size={22}
              label='Ask'
              disabled={question === ''}
              onPress={submitQuestion}
              style={styles.button}
            />
          )
        }
      />
      {question.length >= MIN_COUNTED_LENGTH && (
        <Text variant='caption' color={isQuestionTooLong ? 'error' : 'textSecondary'} style={styles.counter}>
          {`${formatNumber(question.length)} of ${MAX_QUESTION_LENGTH} characters`}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  button: { margin: 4 },
  counter: { textAlign: 'right' },
})
