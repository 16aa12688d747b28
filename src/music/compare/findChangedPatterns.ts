import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { patternAt } from '../patterns';
import type { Project } from '../project';

export function findChangedPatterns(
  earlier: Project,
  current: Project,
): PatternId[] {
  const ids = Object.keys({
    ...earlier.patterns,
    ...current.patterns,
  }) as PatternId[];
  return ids
    .sort()
    .filter(
      id =>
        !equal(patternAt(earlier, id).events, patternAt(current, id).events),
    );
}
