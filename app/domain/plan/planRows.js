import { getEquipmentLabel } from '../catalog/stations'
import { createHeadingRow, createNoteRow } from '../rows/rows'
import { formatNumber } from '../text/format'
import { buildPlanTrees, flattenTree } from './itemTree'
import { describeSteps, formatStepTotals } from './planText'

/** More targets would push the materials off a phone's screen. */
const COLLAPSED_TARGET_COUNT = 3

/** Marks the ends of consecutive rows that are drawn as one panel. */
function createPanelRows(rows) {
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }))
}

function createStackSection(title, stacks) {
  if (stacks.length === 0) return []
  const rows = stacks.map(stack => ({ type: 'stack', key: `${title}:${stack.itemId}`, stack }))
  return [createHeadingRow(title), ...createPanelRows(rows)]
}

function createMaterialRows({ materials, steps }) {
  if (materials.length === 0) return [createNoteRow('Nothing to gather: you already have everything.')]
  const outputIds = new Set(steps.map(step => step.output.itemId))
  const rows = materials.map(stack => ({
    type: 'material',
    key: `material:${stack.itemId}`,
    stack,
    caption: outputIds.has(stack.itemId) ? 'To start with. The steps make more.' : null,
  }))
  return [{ type: 'progress', key: 'progress' }, ...createPanelRows(rows)]
}

export function buildTargetRows(targets, isExpanded) {
  const visibleTargets = isExpanded ? targets : targets.slice(0, COLLAPSED_TARGET_COUNT)
  const rows = visibleTargets.map(({ itemId }) => ({ type: 'target', key: `target:${itemId}`, itemId }))
  if (targets.length > COLLAPSED_TARGET_COUNT) rows.push({ type: 'targetToggle', key: 'targetToggle' })
  return [...rows, { type: 'viewControl', key: 'viewControl' }]
}

export function buildGatherRows(plan) {
  return [
    ...createMaterialRows(plan),
    ...createStackSection('Already have', plan.held),
    ...createStackSection('Left over', plan.leftovers),
  ]
}

export function buildStepRows(catalog, plan) {
  if (plan.steps.length === 0) {
    const reason = plan.materials.length > 0 ? 'this plan only needs gathering' : 'you already have everything'
    return [createNoteRow(`Nothing to make: ${reason}.`)]
  }
  return [
    createNoteRow(formatStepTotals(catalog, plan.steps)),
    ...describeSteps(plan).map(step => ({ type: 'step', key: `step:${step.number}`, step })),
  ]
}

function formatNodeCaption(catalog, { qty, heldQty, recipeId, children }) {
  const isMade = children.length > 0
  const captions = [
    isMade && getEquipmentLabel(catalog.recipesById.get(recipeId)),
    recipeId && !isMade && heldQty < qty && 'Spare from a batch above',
    heldQty > 0 && `Already have ${formatNumber(heldQty)}`,
  ]
  return captions.filter(Boolean).join(' · ') || null
}

export function buildTreeRows(catalog, plan, targets) {
  const createRow = entry => ({
    type: 'node',
    key: `node:${entry.key}`,
    entry,
    caption: formatNodeCaption(catalog, entry.node),
  })
  return buildPlanTrees(plan, targets).flatMap(tree => createPanelRows(flattenTree(tree).map(createRow)))
}
