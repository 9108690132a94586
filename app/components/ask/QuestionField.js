import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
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
  const { isLargeText } = useLayout()
  const inputRef = useRef(null)
  const showsCounter = question.length >= MIN_COUNTED_LENGTH
  const showsClearButton = isQuestionTooLong || question === ask.answer?.question

  function submitQuestion() {
    if (question !== '' && !isQuestionTooLong) onAsk(draft)
  }

  function clearQuestion() {
    ask.clearQuestion()
    inputRef.current.focus()
  }

  function renderInput(inputProps) {
    return <TextInput {...inputProps} style={[inputProps.style, styles.input, showsCounter && styles.scrollingInput]} />
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        icon='chat-question-outline'
        label='Your question'
        placeholder={isLargeText ? 'Ask' : 'Ask about any item'}
        value={draft}
        onChangeText={ask.setDraft}
        onSubmitEditing={submitQuestion}
        multiline
        render={renderInput}
        submitBehavior='blurAndSubmit'
        // The earlier name of `submitBehavior`, which React Native Web still reads.
        blurOnSubmit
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
      {showsCounter && (
        <Text variant='caption' color={isQuestionTooLong ? 'error' : 'textSecondary'} style={styles.counter}>
          {`${formatNumber(question.length)} of ${MAX_QUESTION_LENGTH} characters`}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  input: { paddingTop: 14, paddingBottom: 14 },
  // Keeps the error and the counter in view.
  scrollingInput: { maxHeight: 160 },
  button: { margin: 4 },
  counter: { textAlign: 'right' },
})
