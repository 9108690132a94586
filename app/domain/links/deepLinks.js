const URL_PREFIX = 'starladle://'
const MAX_URL_LENGTH = 8192
const INVALID_LINK = { type: 'invalid' }

/** Hosts that only launch the app. A development build is launched through its own host on the app's scheme. */
const LAUNCH_HOSTS = ['', 'expo-development-client']

export function createRecipeUrl(recipeId) {
  return `${URL_PREFIX}recipe/${encodeURIComponent(recipeId)}`
}

export function createItemUrl(itemId) {
  return `${URL_PREFIX}item/${encodeURIComponent(itemId)}`
}

function readQuery(queryString) {
  const parameter = queryString.split('&').find(pair => pair.startsWith('q='))
  return parameter ? decodeURIComponent(parameter.slice('q='.length).replaceAll('+', ' ')) : ''
}

function parseLocation(location) {
  const [, path, queryString = ''] = location.match(/^([^?#]*)(?:\?([^#]*))?/)
  const [type = '', ...ids] = path.toLowerCase().split('/').filter(Boolean)

  if (LAUNCH_HOSTS.includes(type)) return null
  if ((type === 'recipe' || type === 'item') && ids.length === 1) return { type, id: decodeURIComponent(ids[0]) }
  if ((type === 'search' || type === 'ask') && ids.length === 0) return { type, query: readQuery(queryString) }
  if (type === 'pinned' && ids.length === 0) return { type }
  return INVALID_LINK
}

/**
 * Returns `{ type: 'recipe' | 'item', id }`, `{ type: 'search' | 'ask', query }`, `{ type: 'pinned' }` or
 * `{ type: 'invalid' }`. Returns null if `url` has another scheme or names no destination.
 */
export function parseDeepLink(url) {
  if (url.slice(0, URL_PREFIX.length).toLowerCase() !== URL_PREFIX) return null
  if (url.length > MAX_URL_LENGTH) return INVALID_LINK
  try {
    return parseLocation(url.slice(URL_PREFIX.length))
  } catch (error) {
    if (error instanceof URIError) return INVALID_LINK
    throw error
  }
}
