import { useState } from 'react'

import { SegmentedControl } from '../core/SegmentedControl'

const REFINER_SIZE_OPTIONS = [
  { value: 1, label: 'Portable' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Large' },
]

/** Shows a selection at once. `refinerSize` is that of the listed ranking, which follows a frame later. */
export function RefinerSizeFilter({ refinerSize, onSelect }) {
  const [selectedSize, setSelectedSize] = useState(refinerSize)

  function selectSize(size) {
    setSelectedSize(size)
    onSelect(size)
  }

  return (
    <SegmentedControl label='Refiner size' options={REFINER_SIZE_OPTIONS} value={selectedSize} onChange={selectSize} />
  )
}
