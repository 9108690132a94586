import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { Platform } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { IconButton } from '../core/IconButton'
import { TextField } from '../core/TextField'

// The number pads of iOS have no space or dash. Android's `numeric` pad has a dash and a full stop, and usually a space.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })

export const CodeField = observer(function CodeField() {
  const { codeText, codeResult, setCodeText } = useStores().puzzles
  const inputRef = useRef(null)

  function startNewCode() {
    setCodeText('')
    inputRef.current.focus()
  }

  return (
    <TextField
      ref={inputRef}
      icon='key-variant'
      label='Numbers on the terminal'
      placeholder='Your code'
      value={codeText}
      onChangeText={setCodeText}
      error={codeResult.error}
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint='done'
      autoFocus={codeText === ''}
      autoComplete='off'
      autoCorrect={false}
      trailing={
        codeText !== '' && (
          <IconButton icon='close' size={20} color='textSecondary' label='Clear code' onPress={startNewCode} />
        )
      }
    />
  )
})
