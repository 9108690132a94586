import { EXAMPLE_QUESTIONS } from '../../domain/ask/exampleQuestions'
import { MenuList, MenuRow } from '../core/MenuList'
import { SectionHeader } from '../core/SectionHeader'

const ICONS_BY_INTENT = {
  make: 'hammer-wrench',
  use: 'source-branch',
  combine: 'flask-outline',
  value: 'tag-outline',
  profit: 'trending-up',
}

export function ExampleQuestions({ onAsk }) {
  return (
    <>
      <SectionHeader title='Try asking' icon='lightbulb-outline' />
      <MenuList>
        {EXAMPLE_QUESTIONS.map(({ intent, question }) => (
          <MenuRow
            key={intent}
            title={question}
            icon={ICONS_BY_INTENT[intent]}
            trailingIcon='arrow-top-left'
            onPress={() => onAsk(question)}
          />
        ))}
      </MenuList>
    </>
  )
}
