import { dataset } from '../../app/dataset'

/** Returns the bundled dataset. With `?corruptItem=<id>` in the address, that item's page throws during render. */
export function getPreviewDataset() {
  const corruptItemId = new URLSearchParams(window.location.search).get('corruptItem')
  const items = dataset.items.map(item => (item.id === corruptItemId ? { ...item, description: null } : item))
  return { ...dataset, items }
}
