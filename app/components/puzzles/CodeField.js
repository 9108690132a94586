import { observer } from 'mobx-react-lite'
import { Platform } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { ClearableField } from '../core/ClearableField'

// The number pads of iOS have no space or dash. Android's `numeric` pad has a dash and a full stop, and usually a space.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })

export const CodeField = observer(function CodeField() {
  const { codeText, codeResult, setCodeText } = useStores().puzzles

  return (
    <ClearableField
      icon='key-variant'
      label='Numbers on the terminal'
      placeholder='Your code'
      value={codeText}
      onChangeText={setCodeText}
      error={codeResult.error}
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint='done'
      autoFocus={codeText === ''}
      clearLabel='Clear code'
    />
  )
})
