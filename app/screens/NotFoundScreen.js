import { EmptyState } from '../components/core/EmptyState'
import { ScrollScreen } from '../components/core/Screen'
import { useOpenSearch } from '../hooks/useOpenSearch'

/** `subject` is what the link asked for: `Item`, `Recipe` or, for a malformed link, `Page`. */
export function NotFoundScreen({ subject = 'Page' }) {
  const openSearch = useOpenSearch()

  return (
    <ScrollScreen title={subject}>
      <EmptyState
        title={`${subject} not found`}
        message='The link may be incomplete, or from a newer version of Starladle.'
        action={{ label: 'Go to Search', icon: 'magnify', onPress: openSearch }}
      />
    </ScrollScreen>
  )
}
