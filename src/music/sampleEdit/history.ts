import { isSamePlan, planRender, type RenderPlan } from './renderPlan';
import type { SampleEdit } from './SampleEdit';

const MAX_UNDO_STEPS = 100;

interface EditHistory {
  past: readonly SampleEdit[];
  present: SampleEdit;
  future: readonly SampleEdit[];
  /** The plan of `present`. Its identity changes only when the audio must be rendered again. */
  plan: RenderPlan;
}

export function createHistory(present: SampleEdit): EditHistory {
  return { past: [], present, future: [], plan: planRender(present) };
}

function updatePlan(history: EditHistory): EditHistory {
  const plan = planRender(history.present);
  return isSamePlan(plan, history.plan) ? history : { ...history, plan };
}

export function pushChanges(
  history: EditHistory,
  changes: Partial<SampleEdit>,
): EditHistory {
  const { past, present, plan } = history;
  const fields = Object.keys(changes) as (keyof SampleEdit)[];
  if (fields.every(field => changes[field] === present[field])) {
    return history;
  }
  return updatePlan({
    past: [...past, present].slice(-MAX_UNDO_STEPS),
    present: { ...present, ...changes },
    future: [],
    plan,
  });
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future, plan } = history;
  if (past.length === 0) {
    return history;
  }
  return updatePlan({
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future],
    plan,
  });
}

export function redoEdit(history: EditHistory): EditHistory {
  const { past, present, future, plan } = history;
  if (future.length === 0) {
    return history;
  }
  return updatePlan({
    past: [...past, present],
    present: future[0],
    future: future.slice(1),
    plan,
  });
}
