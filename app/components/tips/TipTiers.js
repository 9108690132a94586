import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoreContext'
import { TIP_TIERS } from '../../domain/tips/tipTiers'
import { TipTierCard } from './TipTierCard'

/** The tiers are drawn before their prices load, so that the page does not move when they do. */
export const TipTiers = observer(function TipTiers() {
  const { pricedTiers, activeProductId, pendingProductIds, buyTip } = useStores().tips
  const isLoading = pricedTiers.length === 0

  function getStatusText(productId) {
    if (isLoading) return 'Getting the price…'
    if (productId === activeProductId) return 'In progress…'
    return pendingProductIds.includes(productId) ? 'Awaiting approval' : null
  }

  return (isLoading ? TIP_TIERS : pricedTiers).map(tier => (
    <TipTierCard
      key={tier.productId}
      tier={tier}
      statusText={getStatusText(tier.productId)}
      isBusy={isLoading || tier.productId === activeProductId}
      disabled={isLoading || activeProductId !== null}
      onPress={() => buyTip(tier.productId)}
    />
  ))
})
