import type { Edit } from '../edits/edit';
import type { EditScope } from '../notes/editScope';
import type { Project } from '../project';
import { planAddSteps, planEraseSteps, planMoveStep } from './stepEdits';
import { isSameAddress, type StepAddress, type StepMatrix } from './StepMatrix';

/** One tap or drag on the step grid. `add` and `erase` cover the steps of one pad from `from` to `to`. */
export interface Stroke {
  kind: 'add' | 'erase' | 'move';
  from: StepAddress;
  to: StepAddress;
}

/** A stroke that starts on a note erases, and one that starts on an empty step adds. */
export function startPaintStroke(
  matrix: StepMatrix,
  address: StepAddress,
): Stroke {
  return {
    kind: matrix.getCell(address) ? 'erase' : 'add',
    from: address,
    to: address,
  };
}

/** Returns `stroke` itself if reaching `address` changes nothing. A move skips occupied steps. */
export function extendStroke(
  matrix: StepMatrix,
  stroke: Stroke,
  address: StepAddress,
): Stroke {
  const isMove = stroke.kind === 'move';
  const to = isMove ? address : { pad: stroke.from.pad, step: address.step };
  const isBlocked =
    isMove && matrix.getCell(to) !== null && !isSameAddress(to, stroke.from);
  return isBlocked || isSameAddress(to, stroke.to) ? stroke : { ...stroke, to };
}

export function planStroke(
  project: Project,
  target: EditScope,
  { kind, from, to }: Stroke,
): Edit | null {
  if (kind === 'move') {
    return planMoveStep(project, target, from, to);
  }
  const firstStep = Math.min(from.step, to.step);
  const addresses = Array.from(
    { length: Math.abs(to.step - from.step) + 1 },
    (_, index) => ({ pad: from.pad, step: firstStep + index }),
  );
  const planSteps = kind === 'add' ? planAddSteps : planEraseSteps;
  return planSteps(project, target, addresses);
}
