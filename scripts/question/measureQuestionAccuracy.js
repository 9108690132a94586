// Usage: node scripts/question/run.mjs measureQuestionAccuracy <labelled questions file> ...
import { evaluateLabelledQuestions } from '../../test/fixtures/labelledQuestions'
import { formatShare } from './formatShare'

for (const filePath of process.argv.slice(2)) {
  const results = evaluateLabelledQuestions(filePath)
  const subjectShare = formatShare(results, result => result.isSubjectCorrect)
  const correctShare = formatShare(results, result => result.isCorrect)
  console.log(`${filePath}: ${results.length} questions, subject ${subjectShare}, all fields ${correctShare}`)
  for (const { line, actualLabel } of results.filter(result => !result.isCorrect)) {
    console.log(`  ${line}  (parsed as ${actualLabel})`)
  }
}
