import { Component } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { SPACING } from '../../style/tokens'
import { EmptyState } from './EmptyState'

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
    if (!this.state.hasError) return this.props.children

    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            title='Something went wrong'
            message='That screen could not be shown, but your pins and your plan are safe.'
            action={{ label: 'Back to Search', icon: 'magnify', onPress: this.resetError }}
          />
        </ScrollView>
      </SafeAreaView>
    )
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.screen },
})
