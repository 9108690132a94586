/** Bounds of a batch count or a plan quantity. The maximum is the game's largest stack. */
export const MIN_QUANTITY = 1
export const MAX_QUANTITY = 9999
/** A player can hold many stacks of a material. */
export const MAX_HELD_QUANTITY = 999_999

const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,.'’ ]\d{3})+)$/

/** Parses a typed whole number, with optional thousands separators. Returns null outside `min` to `max`. */
export function parseQuantity(text, min = MIN_QUANTITY, max = MAX_QUANTITY) {
  const normalizedText = text.normalize('NFKC').trim()
  if (!WHOLE_NUMBER_PATTERN.test(normalizedText)) return null
  const quantity = Number(normalizedText.replace(/\D/g, ''))
  return quantity >= min && quantity <= max ? quantity : null
}
