import { randomUUID } from 'expo-crypto'
import { action, actionBound, computed, makeObservable, observable, observableRef } from 'mobx'
import * as v from 'valibot'

import { answerQuestion, applyModelText } from '../domain/ask/answers'
import { restoreAnswer, serializeAnswer, trimHistory } from '../domain/ask/history'
import { createModelContext } from '../domain/ask/modelPrompt'
import { formatStreamedText } from '../domain/ask/modelText'
import { MAX_QUESTION_LENGTH } from '../domain/question/parseQuestion'
import { collapseWhitespace } from '../domain/text/format'
import { withTimeout } from '../domain/timeout'

export const MODEL_TIMEOUT_MS = 15_000

const HISTORY_RECORD = {
  key: 'askHistory',
  schema: v.array(
    v.object({
      id: v.string(),
      question: v.string(),
      answer: v.string(),
      source: v.picklist(['model', 'cookbook']),
      citedRecipeIds: v.array(v.string()),
      createdAt: v.string(),
    }),
  ),
  defaultValue: [],
  migrations: [],
}

/** Every question gets its cookbook answer at once. The model's answer replaces it only when it is complete. */
export class AskStore {
  /** The text in the question field. */
  draft = ''
  /** The result of `answerQuestion`, or null. */
  answer = null
  /** `pending` while the model may still replace `answer`, `complete` once it is final, and `idle` after a cancel. */
  status = 'idle'
  /** The model's linked text so far, or null unless the model is writing. */
  streamedText = null
  /** `AskEntry` records, newest first. */
  history = HISTORY_RECORD.defaultValue

  #records
  #search
  #localModel
  #abortController = null

  constructor({ records, search, localModel }) {
    this.#records = records
    this.#search = search
    this.#localModel = localModel
    makeObservable(this, {
      draft: observable,
      answer: observableRef,
      status: observable,
      streamedText: observable,
      history: observableRef,
      question: computed,
      setDraft: actionBound,
      setStreamedText: action,
      setHistory: action,
      askQuestion: actionBound,
      completeAnswer: action,
      reopenEntry: actionBound,
      cancelModelAnswer: actionBound,
      clearQuestion: actionBound,
    })
  }

  /** `draft` without surplus white space. */
  get question() {
    return collapseWhitespace(this.draft)
  }

  get isQuestionTooLong() {
    return this.question.length > MAX_QUESTION_LENGTH
  }

  async load() {
    this.setHistory(await this.#records.load(HISTORY_RECORD))
  }

  setDraft(draft) {
    this.draft = draft
  }

  setStreamedText(streamedText) {
    this.streamedText = streamedText
  }

  setHistory(entries) {
    this.history = trimHistory(entries)
  }

  /** Puts `draft` in the field and answers it. Blank or oversized text stays there without an answer. */
  askQuestion(draft) {
    this.clearQuestion()
    this.draft = draft
    if (this.question === '' || this.isQuestionTooLong) return

    this.answer = answerQuestion(this.#search.searchIndex, this.question)
    this.status = 'pending'
    const entry = { id: randomUUID(), ...serializeAnswer(this.answer), createdAt: new Date().toISOString() }
    this.#saveHistory([entry, ...this.history])
    this.#requestModelAnswer(this.answer, entry.id)
  }

  completeAnswer(answer, entryId) {
    this.cancelModelAnswer()
    this.status = 'complete'
    if (answer === this.answer) return
    this.answer = answer
    this.#saveHistory(
      this.history.map(entry => (entry.id === entryId ? { ...entry, ...serializeAnswer(answer) } : entry)),
    )
  }

  reopenEntry(entry) {
    this.cancelModelAnswer()
    this.draft = entry.question
    this.answer = restoreAnswer(this.#search.searchIndex, entry)
    this.status = 'complete'
  }

  /** Stops the model, if it is running. The current answer stays. */
  cancelModelAnswer() {
    this.#abortController?.abort()
    this.streamedText = null
    this.status = 'idle'
  }

  clearQuestion() {
    this.cancelModelAnswer()
    this.draft = ''
    this.answer = null
  }

  /** Returns a function that restores the removed entries. */
  clearHistory() {
    const removedEntries = this.history
    this.#saveHistory([])
    return () => this.#saveHistory([...this.history, ...removedEntries])
  }

  #saveHistory(entries) {
    this.setHistory(entries)
    this.#records.save(HISTORY_RECORD, this.history)
  }

  async #requestModelAnswer(cookbookAnswer, entryId) {
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    const request = withTimeout(this.#streamModelAnswer(cookbookAnswer, signal), MODEL_TIMEOUT_MS)
    // A refusal, a failure and a timeout all leave the cookbook answer.
    const answer = await request.catch(() => cookbookAnswer)
    if (!signal.aborted) this.completeAnswer(answer, entryId)
  }

  async #streamModelAnswer(cookbookAnswer, signal) {
    const { question, contextCitations, itemIds } = cookbookAnswer
    const { searchIndex } = this.#search
    const canUseModel = contextCitations.length > 0 && (await this.#localModel.isAvailable())
    if (!canUseModel || signal.aborted) return cookbookAnswer

    this.setStreamedText('')
    const recipes = createModelContext(searchIndex.catalog, contextCitations, searchIndex.nameLang, itemIds)
    const onText = partialText => {
      if (!signal.aborted) this.setStreamedText(formatStreamedText(searchIndex, cookbookAnswer, partialText))
    }
    const modelText = await this.#localModel.answer(question, recipes, { signal, onText })
    return applyModelText(searchIndex, cookbookAnswer, modelText)
  }
}
