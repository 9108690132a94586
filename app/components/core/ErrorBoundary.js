import { Component } from 'react'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { EmptyState } from './EmptyState'

function ErrorState({ onReset }) {
  const styles = useStyles()

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title='Something went wrong'
          message='That screen couldn’t be shown, but your pins and your plan are safe.'
          action={{ label: 'Back to Search', icon: 'magnify', onPress: onReset }}
        />
      </ScrollView>
    </SafeAreaView>
  )
}

/** Replaces children that throw during render with an error state. Its action calls `onReset` and mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  componentDidCatch() {
    this.props.onError()
  }

  resetError = () => {
    this.props.onReset()
    this.setState({ hasError: false })
  }

  render() {
    return this.state.hasError ? <ErrorState onReset={this.resetError} /> : this.props.children
  }
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.screen },
}))
