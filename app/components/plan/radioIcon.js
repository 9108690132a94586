export function getRadioIcon(isSelected) {
  return isSelected ? 'radiobox-marked' : 'radiobox-blank'
}
