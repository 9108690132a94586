import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { MarkBanner } from '../components/about/MarkBanner'
import { Notice } from '../components/about/Notice'
import { EmptyState } from '../components/core/EmptyState'
import { ScrollScreen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { TipTiers } from '../components/tips/TipTiers'
import { useStores } from '../context/StoreContext'
import { useAnnouncement } from '../hooks/useAnnouncement'

const INVITATION = {
  title: 'Leave a tip',
  message: 'Starladle is free, with no ads and no tracking. If it has saved you some time, you can say thanks here.',
}
const THANK_YOU = {
  title: 'Thank you!',
  message: 'Your tip helps keep the recipes up to date for everyone. Safe travels, and may your refiner never run dry.',
}
const UNAVAILABLE = {
  title: 'Can’t reach the store',
  message: 'Tips need a connection and a store account. Everything else in Starladle works without them.',
}

export const TipScreen = observer(function TipScreen() {
  const { productStatus, hasTipped, pendingProductIds, loadProducts } = useStores().tips
  const isUnavailable = productStatus === 'unavailable'
  useAnnouncement(isUnavailable ? UNAVAILABLE.title : null)

  useEffect(() => {
    loadProducts()
  }, [loadProducts])

  if (isUnavailable) {
    return (
      <ScrollScreen title='Tip'>
        <EmptyState {...UNAVAILABLE} action={{ label: 'Retry', icon: 'refresh', onPress: loadProducts }} />
      </ScrollScreen>
    )
  }

  return (
    <ScrollScreen title='Tip'>
      <MarkBanner {...(hasTipped ? THANK_YOU : INVITATION)} />
      <TipTiers />
      <Text variant='caption' color='textSecondary' style={styles.footnote}>
        Tips unlock nothing: every feature is already yours. Each tip is a one-off payment.
      </Text>
      {pendingProductIds.length > 0 && (
        <Notice
          icon='timer-sand'
          title='Waiting for approval'
          message='Your tip goes through once it’s approved. If it’s declined, nothing is charged.'
        />
      )}
    </ScrollScreen>
  )
})

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
})
