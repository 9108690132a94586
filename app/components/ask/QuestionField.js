import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { MAX_QUESTION_LENGTH } from '../../domain/question/parseQuestion'
import { formatNumber } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { TextField } from '../core/TextField'

const MIN_COUNTED_LENGTH = 250
const INPUT_INSET = 14
const SCROLLING_LINE_HEIGHT = 20
/** Keep the field above the keyboard, without and with the error and the counter. */
const MAX_HEIGHT = 260
const MAX_HEIGHT_WITH_COUNTER = 140

/** Rounds `height` down to whole lines at `fontScale`. */
function roundToLines(height, fontScale) {
  const lineHeight = SCROLLING_LINE_HEIGHT * fontScale
  return Math.floor(height / lineHeight) * lineHeight
}

function formatCounter(characterCount) {
  const excessCount = characterCount - MAX_QUESTION_LENGTH
  if (excessCount > 0) return `${formatNumber(excessCount)} too many`
  return `${characterCount} of ${MAX_QUESTION_LENGTH} characters`
}

/** The field has no `maxLength`, which would silently cut pasted text. */
export const QuestionField = observer(function QuestionField({ autoFocus, onAsk }) {
  const { ask } = useStores()
  const { draft, question, isQuestionTooLong } = ask
  const { isLargeText } = useLayout()
  const { fontScale } = useWindowDimensions()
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
    // The height of wrapped text grows with the square of the font scale.
    const canScroll = showsCounter || question.length * fontScale ** 2 >= MIN_COUNTED_LENGTH
    const maxHeight = roundToLines(showsCounter ? MAX_HEIGHT_WITH_COUNTER : MAX_HEIGHT, fontScale)
    const scrollingStyle = canScroll && [styles.scrollingInput, { maxHeight }]
    return <TextInput {...inputProps} style={[inputProps.style, styles.input, scrollingStyle]} />
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        icon='chat-question-outline'
        label='Your question'
        placeholder={isLargeText ? 'Question' : 'Ask about any item'}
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
          {formatCounter(question.length)}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  input: { paddingTop: INPUT_INSET, paddingBottom: INPUT_INSET },
  // The inset is a margin because text scrolls through padding.
  scrollingInput: { lineHeight: SCROLLING_LINE_HEIGHT, marginVertical: INPUT_INSET, paddingTop: 0, paddingBottom: 0 },
  button: { margin: 4 },
  counter: { textAlign: 'right' },
})
