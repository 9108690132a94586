import { useRef } from 'react'

import { IconButton } from './IconButton'
import { TextField } from './TextField'

/** A `TextField` without autocorrection, with a button named `clearLabel` that empties and focuses it. */
export function ClearableField({ clearLabel, value, onChangeText, ...fieldProps }) {
  const inputRef = useRef(null)

  function clearText() {
    onChangeText('')
    inputRef.current.focus()
  }

  return (
    <TextField
      ref={inputRef}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton icon='close' size={20} color='textSecondary' label={clearLabel} onPress={clearText} />
        )
      }
      {...fieldProps}
    />
  )
}
