const STEP_COUNT = 12
const STEP_DURATION_MS = 20

/** Drags one finger from the centre of `locator` by `x` and `y` points, after holding it for `holdMs`. */
export async function dragFinger(locator, { x = 0, y = 0, holdMs = 0 }) {
  const page = locator.page()
  const box = await locator.boundingBox()
  // A horizontal drag is centred on the element, so that it stays inside the viewport.
  const start = { x: box.x + (box.width - x) / 2, y: box.y + box.height / 2 }
  const devTools = await page.context().newCDPSession(page)
  const dispatchTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints })

  await dispatchTouch('touchStart', [start])
  await page.waitForTimeout(holdMs)
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', [{ x: start.x + (x * step) / STEP_COUNT, y: start.y + (y * step) / STEP_COUNT }])
    await page.waitForTimeout(STEP_DURATION_MS)
  }
  await dispatchTouch('touchEnd', [])
}

/** Taps the first visible element with `role` and the accessible `name`, a substring or a RegExp. */
export function tapByRole(page, role, name) {
  return page.getByRole(role, { name }).first().tap()
}

/** Opens the More tab, then the row with each title in turn. */
export async function openMorePage(page, ...rowTitles) {
  await tapByRole(page, 'tab', 'More')
  for (const title of rowTitles) await tapByRole(page, 'button', new RegExp(`^${title},`))
}
