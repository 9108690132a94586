import { MenuList } from '../components/core/MenuList'
import { ScrollScreen } from '../components/core/Screen'
import { SectionHeader } from '../components/core/SectionHeader'
import { PageMenuRow } from '../components/navigation/PageMenuRow'

export function MoreScreen() {
  return (
    <ScrollScreen title='More'>
      <SectionHeader title='Tools' />
      <MenuList>
        <PageMenuRow
          screenName='Plan'
          icon='format-list-checks'
          title='Plan'
          description='What to gather, and in what order'
        />
        <PageMenuRow
          screenName='Combine'
          icon='set-center'
          title='Combine'
          description='What you can make from what you hold'
        />
        <PageMenuRow
          screenName='Puzzles'
          icon='radio-tower'
          title='Puzzles'
          description='Practise tower and observatory codes'
        />
        <PageMenuRow
          screenName='Solver'
          icon='key-variant'
          title='Code solver'
          description='The answer to the code in front of you'
        />
      </MenuList>
      <SectionHeader title='Starladle' />
      <MenuList>
        <PageMenuRow
          screenName='Settings'
          icon='cog-outline'
          title='Settings'
          description='Language, appearance and more'
        />
      </MenuList>
    </ScrollScreen>
  )
}
