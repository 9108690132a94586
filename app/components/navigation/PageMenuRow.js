import { useIsPageSelected } from '../../context/PaneContext'
import { useOpenPage } from '../../hooks/useOpenPage'
import { MenuRow } from '../core/MenuList'

/** A `MenuRow` that opens the page `screenName`. */
export function PageMenuRow({ screenName, ...rowProps }) {
  const openPage = useOpenPage()
  const isSelected = useIsPageSelected(screenName)
  return (
    <MenuRow
      isSelected={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => openPage(screenName)}
      {...rowProps}
    />
  )
}
