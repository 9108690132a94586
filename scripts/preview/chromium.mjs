import { chromium } from 'playwright-core'
import which from 'which'

/** Launches `CHROMIUM_PATH`, or `chromium` from PATH. */
export function launchChromium() {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') })
}
