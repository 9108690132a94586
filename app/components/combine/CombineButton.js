import { Button } from '../core/Button'

export function CombineButton({ itemId }) {
  return <Button variant='secondary' icon='set-center' label='Combine with…' onPress={() => itemId} />
}
