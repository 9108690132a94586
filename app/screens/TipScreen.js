import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { EmptyState } from '../components/core/EmptyState'
import { MarkBanner } from '../components/core/MarkBanner'
import { ScrollScreen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { TipTiers } from '../components/tips/TipTiers'
import { useStores } from '../context/StoreContext'
import { useAnnouncement } from '../hooks/useAnnouncement'

const INVITATION = {
  title: 'Leave a tip',
  message: 'Starladle is free and has no ads. Tips unlock nothing, but they make our day.',
}
const BANNERS_BY_PURCHASE_STATE = {
  pending: {
    title: 'Almost there',
    message: 'Your tip goes through once it’s approved. If it’s declined, nothing is charged.',
  },
  purchased: {
    title: 'Thank you!',
    message: 'Your tip helps keep the recipes up to date. May your refiner never run dry.',
  },
}
const UNAVAILABLE = {
  title: 'Can’t reach the store',
  message: 'Tips need a connection and a store account.',
}

export const TipScreen = observer(function TipScreen() {
  const { productStatus, purchases, loadProducts } = useStores().tips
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
      <MarkBanner {...(BANNERS_BY_PURCHASE_STATE[purchases.at(-1)?.state] ?? INVITATION)} />
      <TipTiers />
      <Text variant='caption' color='textSecondary' style={styles.footnote}>
        Each tip is paid once and unlocks nothing.
      </Text>
    </ScrollScreen>
  )
})

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
})
