import { useLayout } from '../../context/LayoutContext'
import { NO_BREAK_SPACE } from '../../domain/text/format'
import { LinkedText } from '../item/LinkedText'

const QUANTITY_BEFORE_LINK_PATTERN = /(\d) (?=\[\[)/g

/** Linked text in which a no-break space keeps each quantity on the same line as its item. */
export function AnswerText({ text }) {
  // At large sizes a quantity and a long word do not fit on one line together.
  if (useLayout().isLargeText) return <LinkedText text={text} />
  return <LinkedText text={text.replace(QUANTITY_BEFORE_LINK_PATTERN, `$1${NO_BREAK_SPACE}`)} />
}
