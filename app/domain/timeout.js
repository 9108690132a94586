/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timer
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`no result within timeoutMs ${timeoutMs}`)), timeoutMs)
  })
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer))
}
