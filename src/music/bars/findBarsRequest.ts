import { GROUPS } from '../../types/ids';
import { scenesOf } from '../blankProject';
import type { Edit } from '../edits/edit';
import { numbersUpTo } from '../limits';
import type { Project } from '../project';
import {
  formatBarsOperation,
  formatBarsTarget,
  getTargetBars,
  type BarsOperation,
  type BarsTarget,
} from './planBars';

export interface BarsRequest {
  target: BarsTarget;
  operation: BarsOperation;
}

/**
 * The arguments of `planBars` that repeat a Double, Insert or Remove on `project`. Null for any
 * other edit. A stored edit does not hold its arguments, so its title and detail identify them.
 */
export function findBarsRequest(
  project: Project,
  { title, detail }: Edit,
): BarsRequest | null {
  const target = numbersUpTo(scenesOf(project).length)
    .flatMap(scene => [undefined, ...GROUPS].map(group => ({ scene, group })))
    .find(candidate => formatBarsTarget(candidate) === detail);
  if (!target) {
    return null;
  }
  const operations: BarsOperation[] = [{ kind: 'double' }];
  for (const barIndex of numbersUpTo(getTargetBars(project, target)).keys()) {
    operations.push({ kind: 'insert', barIndex }, { kind: 'remove', barIndex });
  }
  const operation = operations.find(
    candidate => formatBarsOperation(candidate) === title,
  );
  return operation ? { target, operation } : null;
}
