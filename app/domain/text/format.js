const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 })

export const NO_BREAK_SPACE = '\u00a0'

const SECONDS_PER_MINUTE = 60
const MINUTES_PER_HOUR = 60

/** 15600000 gives "15,600,000". */
export function formatNumber(value) {
  return numberFormat.format(value)
}

/** (2, "recipe") gives "2 recipes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

/** 205 gives "205 units". */
export function formatUnits(value) {
  return formatCount(value, 'unit')
}

/** 957 gives "Gains 957 units", and -3 gives "Loses 3 units". */
export function formatMargin(margin) {
  if (margin === 0) return 'Breaks even'
  return `${margin > 0 ? 'Gains' : 'Loses'} ${formatUnits(Math.abs(margin))}`
}

function formatTwoUnits(minorTotal, minorPerMajor, majorUnit, minorUnit) {
  const majorText = `${formatNumber(Math.floor(minorTotal / minorPerMajor))} ${majorUnit}`
  const remainder = minorTotal % minorPerMajor
  return remainder === 0 ? majorText : `${majorText} ${remainder} ${minorUnit}`
}

/** 0.36 gives "0.36 s", 90 gives "1 min 30 s", 5400 gives "1 h 30 min". */
export function formatDuration(durationSec) {
  if (durationSec < SECONDS_PER_MINUTE) return `${formatNumber(durationSec)} s`
  const wholeSeconds = Math.round(durationSec)
  if (wholeSeconds < SECONDS_PER_MINUTE * MINUTES_PER_HOUR) {
    return formatTwoUnits(wholeSeconds, SECONDS_PER_MINUTE, 'min', 's')
  }
  return formatTwoUnits(Math.round(durationSec / SECONDS_PER_MINUTE), MINUTES_PER_HOUR, 'h', 'min')
}

/** ["a", "b", "c"] gives "a, b and c". */
export function formatList(phrases, conjunction = 'and') {
  if (phrases.length < 2) return phrases.join('')
  return `${phrases.slice(0, -1).join(', ')} ${conjunction} ${phrases[phrases.length - 1]}`
}

/** Replaces each space of `text` with a no-break space, so that it stays on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE)
}

/** Trims `text` and replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim()
}
