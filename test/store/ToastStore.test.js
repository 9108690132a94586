import { ToastStore } from '../../app/store/ToastStore'

test('dismissing a replaced toast keeps the current one', () => {
  const toast = new ToastStore()
  toast.show('First')
  const firstToast = toast.current
  toast.show('Second')

  toast.dismiss(firstToast)

  expect(toast.current.message).toBe('Second')
})
