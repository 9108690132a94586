import { StyleSheet } from 'react-native'

import { describeCodeResult } from '../../domain/puzzles/describeCodeResult'
import { getSpokenTerm, UNKNOWN_TERM } from '../../domain/puzzles/terms'
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Heading, Text } from '../core/Text'
import { TermTiles } from './TermTiles'

/** A longer answer would wrap on a small phone at the enlarged size. */
const MAX_ENLARGED_ANSWER_LENGTH = 6
const PROMINENT_MAX_FONT_SCALE = 1.4
/** Keeps an alternative answer larger than its explanation at the largest text size. */
const ALTERNATIVE_MAX_FONT_SCALE = 2

function Solution({ caption, solution, isProminent, children }) {
  const { answer, notation, explanation } = solution

  return (
    <Card style={styles.card}>
      <Text aria-hidden variant='captionBold' color='textSecondary' style={styles.centered}>
        {caption}
      </Text>
      <Heading
        aria-label={`${caption}: ${getSpokenTerm(answer, notation)}`}
        variant='display'
        color={isProminent ? 'primary' : 'text'}
        maxFontSizeMultiplier={isProminent ? PROMINENT_MAX_FONT_SCALE : ALTERNATIVE_MAX_FONT_SCALE}
        style={[styles.centered, isProminent && answer.length <= MAX_ENLARGED_ANSWER_LENGTH && styles.enlarged]}
      >
        {answer}
      </Heading>
      <Text style={[styles.centered, children && styles.aboveTiles]}>{explanation}</Text>
      {children}
    </Card>
  )
}

/** The answers for `terms`, or the reason why there is none. The tiles show how the typed text was read. */
export function CodeResult({ terms, solutions }) {
  const { title, message, announcement } = describeCodeResult(terms, solutions)
  const [bestSolution, ...otherSolutions] = solutions
  const tiles = <TermTiles terms={[...terms, UNKNOWN_TERM]} notation='number' answer={bestSolution?.answer} />
  useAnnouncement(announcement, ANNOUNCEMENT_DELAY_MS)

  if (!bestSolution) {
    return (
      <Card style={styles.card}>
        <Heading style={styles.centered}>{title}</Heading>
        <Text color='textSecondary' style={[styles.centered, styles.aboveTiles]}>
          {message}
        </Text>
        {tiles}
      </Card>
    )
  }

  return (
    <>
      {message && (
        <Text variant='label' color='textSecondary'>
          {message}
        </Text>
      )}
      <Solution isProminent caption={title} solution={bestSolution}>
        {otherSolutions.length === 0 && tiles}
      </Solution>
      {otherSolutions.map(solution => (
        <Solution key={solution.answer} caption='Also possible' solution={solution} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.card },
  centered: { textAlign: 'center' },
  enlarged: { fontSize: 64, lineHeight: 72 },
  aboveTiles: { marginBottom: SPACING.card },
})
