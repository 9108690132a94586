import { useKeepAwake } from 'expo-keep-awake'

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible'

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

/** Keeps the display on while the containing screen is visible: the phone lies beside the controller. */
export function KeepAwake() {
  return useIsScreenVisible() ? <WakeLock /> : null
}
