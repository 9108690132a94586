import { LinkedText } from '../item/LinkedText'

const QUANTITY_BEFORE_LINK_PATTERN = /(\d) (?=\[\[)/g

/** Linked text in which a no-break space keeps each quantity on the same line as its item. */
export function AnswerText({ text }) {
  return <LinkedText text={text.replace(QUANTITY_BEFORE_LINK_PATTERN, '$1\u00a0')} />
}
