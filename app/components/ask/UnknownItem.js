import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { ItemRow } from '../item/ItemRow'
import { ExampleQuestions } from './ExampleQuestions'

/** The answer to a question that names no item: the nearest names, or examples if it has no word to compare. */
export function UnknownItem({ answer: { text, suggestedItemIds }, onAsk }) {
  const hasSuggestions = suggestedItemIds.length > 0

  return (
    <>
      <SectionHeader title={text} icon='help-circle-outline' />
      <Text color='textSecondary'>
        {hasSuggestions ? 'Did you mean one of these?' : 'Put the name of an item in your question.'}
      </Text>
      {suggestedItemIds.map(itemId => (
        <ItemRow key={itemId} itemId={itemId} />
      ))}
      {!hasSuggestions && <ExampleQuestions onAsk={onAsk} />}
    </>
  )
}
