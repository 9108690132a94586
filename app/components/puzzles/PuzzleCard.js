import { StyleSheet } from 'react-native'

import { getSpokenTerms } from '../../domain/puzzles/terms'
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Heading } from '../core/Text'
import { CodeSource } from './CodeSource'
import { TermTiles } from './TermTiles'

const QUESTIONS_BY_KIND = {
  sequence: 'Which number comes next?',
  pattern: 'Which row comes next?',
  missing: 'Which number is missing?',
}

export function PuzzleCard({ puzzle, isAnswered }) {
  const { kind, notation, prompt, options, answerIndex } = puzzle
  const question = QUESTIONS_BY_KIND[kind]
  useAnnouncement(isAnswered ? null : `${question} ${getSpokenTerms(prompt, notation)}`, ANNOUNCEMENT_DELAY_MS)

  return (
    <Card style={styles.card}>
      <CodeSource notation={notation} />
      <Heading style={styles.question}>{question}</Heading>
      <TermTiles terms={prompt} notation={notation} answer={isAnswered ? options[answerIndex] : null} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingVertical: SPACING.screen },
  question: { marginBottom: SPACING.tight, textAlign: 'center' },
})
