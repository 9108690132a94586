import { startTransition, useOptimistic } from 'react'

import { SegmentedControl } from '../core/SegmentedControl'

const REFINER_SIZE_OPTIONS = [
  { value: 1, label: 'Portable' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Large' },
]

/** Shows a selection at once. `onSelect(refinerSize)` runs in a transition, so the ranking follows. */
export function RefinerSizeFilter({ refinerSize, onSelect }) {
  const [selectedSize, setSelectedSize] = useOptimistic(refinerSize)

  function selectSize(size) {
    startTransition(() => {
      setSelectedSize(size)
      onSelect(size)
    })
  }

  return (
    <SegmentedControl label='Refiner size' options={REFINER_SIZE_OPTIONS} value={selectedSize} onChange={selectSize} />
  )
}
