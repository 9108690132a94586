import { MenuList, MenuRow } from '../core/MenuList'
import { SectionHeader } from '../core/SectionHeader'
import { OBSERVATORY, TOWER } from './CodeSource'

const EXAMPLES = [
  { ...TOWER, codeText: '1, 2, 6, 24, 120' },
  { ...OBSERVATORY, codeText: '9780, 7809, 8097' },
]

export function CodeExamples({ onSelect }) {
  return (
    <>
      <SectionHeader title='Try an example' />
      <MenuList>
        {EXAMPLES.map(({ icon, title, codeText }) => (
          <MenuRow
            key={title}
            icon={icon}
            title={codeText}
            description={title}
            trailingIcon='arrow-top-left'
            onPress={() => onSelect(codeText)}
          />
        ))}
      </MenuList>
    </>
  )
}
