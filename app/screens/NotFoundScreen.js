import { EmptyState } from '../components/core/EmptyState'
import { ScrollScreen } from '../components/core/Screen'
import { useOpenSearch } from '../hooks/useOpenSearch'

/** `subject` is what the link asked for: `Item` or `Recipe`. A malformed link has none. */
export function NotFoundScreen({ subject }) {
  const openSearch = useOpenSearch()

  return (
    <ScrollScreen title={subject ?? 'Link'}>
      <EmptyState
        title={`${subject ?? 'Page'} not found`}
        message='The link may be incomplete, or from a newer version of Starladle.'
        action={{ label: 'Go to Search', icon: 'magnify', onPress: openSearch }}
      />
    </ScrollScreen>
  )
}
