import { MAX_QUERY_LENGTH } from '../../domain/search/searchItems'
import { ClearableField } from '../core/ClearableField'

/** A field for an item name. */
export function SearchField({ label, value, ...fieldProps }) {
  return (
    <ClearableField
      role='searchbox'
      icon='magnify'
      label={label}
      clearLabel='Clear search'
      placeholder={label}
      value={value}
      enterKeyHint='search'
      error={value.length > MAX_QUERY_LENGTH ? `Shorten your search to ${MAX_QUERY_LENGTH} characters.` : null}
      {...fieldProps}
    />
  )
}
