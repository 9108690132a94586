import { observer } from 'mobx-react-lite'

import { MenuList, MenuRow } from '../components/core/MenuList'
import { ScrollScreen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { useStores } from '../context/StoreContext'
import { LANG_CODES, LANGUAGE_NAMES } from '../domain/language/languages'

const LanguageRow = observer(function LanguageRow({ value, ...rowProps }) {
  const { settings } = useStores()
  const isSelected = settings.nameLangSetting === value

  return (
    <MenuRow
      role='radio'
      aria-checked={isSelected}
      isSelected={isSelected}
      trailingIcon={isSelected ? 'check' : null}
      onPress={() => settings.setNameLang(value)}
      {...rowProps}
    />
  )
})

export const LanguageScreen = observer(function LanguageScreen() {
  const { deviceLang } = useStores().settings

  return (
    <ScrollScreen title='Item names'>
      <Text color='textSecondary'>Choose the language you play in. Search always finds the English names too.</Text>
      <MenuList role='radiogroup' aria-label='Item name language'>
        <LanguageRow value='device' title='Device language' description={LANGUAGE_NAMES[deviceLang]} />
        {LANG_CODES.map(langCode => (
          <LanguageRow key={langCode} value={langCode} langCode={langCode} title={LANGUAGE_NAMES[langCode]} />
        ))}
      </MenuList>
    </ScrollScreen>
  )
})
