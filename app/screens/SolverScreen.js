import { observer } from 'mobx-react-lite'

import { ScrollScreen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { CodeExamples } from '../components/puzzles/CodeExamples'
import { CodeField } from '../components/puzzles/CodeField'
import { CodeResult } from '../components/puzzles/CodeResult'
import { useStores } from '../context/StoreContext'

export const SolverScreen = observer(function SolverScreen() {
  const { codeResult, setCodeText } = useStores().puzzles
  const { error, terms, solutions } = codeResult

  return (
    <ScrollScreen title='Code solver'>
      <CodeField />
      {terms.length === 0 && !error && (
        <Text color='textSecondary'>Type the numbers on the terminal, in order. The answer appears as you type.</Text>
      )}
      {terms.length > 0 ? <CodeResult terms={terms} solutions={solutions} /> : <CodeExamples onSelect={setCodeText} />}
    </ScrollScreen>
  )
})
