import { observer } from 'mobx-react-lite'

import { MenuList } from '../components/core/MenuList'
import { ScrollScreen } from '../components/core/Screen'
import { SectionHeader } from '../components/core/SectionHeader'
import { SegmentedControl } from '../components/core/SegmentedControl'
import { PageMenuRow } from '../components/navigation/PageMenuRow'
import { SyncStatus } from '../components/pins/SyncStatus'
import { useStores } from '../context/StoreContext'
import { LANGUAGE_NAMES } from '../domain/language/languages'

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
]

export const SettingsScreen = observer(function SettingsScreen() {
  const { settings } = useStores()
  const languageName = LANGUAGE_NAMES[settings.nameLang]

  return (
    <ScrollScreen title='Settings'>
      <SectionHeader title='Language' />
      <MenuList>
        <PageMenuRow
          screenName='Language'
          icon='translate'
          title='Item name language'
          description={settings.nameLangSetting === 'device' ? `Device language: ${languageName}` : languageName}
        />
      </MenuList>
      <SectionHeader title='Appearance' />
      <SegmentedControl
        label='Appearance'
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={settings.setAppearance}
      />
      <SectionHeader title='Pin sync' />
      <SyncStatus />
      <SectionHeader title='Starladle' />
      <MenuList>
        <PageMenuRow
          screenName='Tip'
          icon='hand-heart-outline'
          title='Tip'
          description='Optional, and it unlocks nothing'
        />
        <PageMenuRow
          screenName='About'
          icon='information-outline'
          title='About'
          description='Versions, privacy and credits'
        />
      </MenuList>
    </ScrollScreen>
  )
})
