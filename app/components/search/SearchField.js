import { useRef } from 'react'

import { MAX_QUERY_LENGTH } from '../../domain/search/searchItems'
import { IconButton } from '../core/IconButton'
import { TextField } from '../core/TextField'

/** A field for an item name, with a Clear button. */
export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const inputRef = useRef(null)

  function clearText() {
    onChangeText('')
    inputRef.current.focus()
  }

  return (
    <TextField
      ref={inputRef}
      role='searchbox'
      icon='magnify'
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      enterKeyHint='search'
      error={value.length > MAX_QUERY_LENGTH ? `Shorten your search to ${MAX_QUERY_LENGTH} characters.` : null}
      trailing={
        value !== '' && (
          <IconButton icon='close' size={20} color='textSecondary' label='Clear search' onPress={clearText} />
        )
      }
      {...fieldProps}
    />
  )
}
