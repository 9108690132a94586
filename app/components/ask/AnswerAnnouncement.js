import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoreContext'
import { formatPlainText } from '../../domain/text/itemLinks'
import { useAnnouncement } from '../../hooks/useAnnouncement'

/** Reads the answer to the screen reader once it is complete. Renders nothing. */
export const AnswerAnnouncement = observer(function AnswerAnnouncement() {
  const { ask, catalog, settings } = useStores()
  useAnnouncement(ask.status === 'complete' ? formatPlainText(ask.answer.text, catalog, settings.nameLang) : null)
  return null
})
