import type { PatternId } from '../../types/ids';
import { patternAt } from '../patterns';
import type { Pattern, PatternEvent, Project } from '../project';
import type {
  Arrangement,
  ArrangementChange,
  EventsChange,
  PatternChange,
} from './edit';
import { arrangementOf } from './mergeArrangement';

// The changes that edits are made of, each with its `before` taken from the project.

export function changeEvents(
  project: Project,
  pattern: PatternId,
  before: readonly PatternEvent[],
  after: readonly PatternEvent[],
): EventsChange {
  return {
    target: 'events',
    pattern,
    bars: patternAt(project, pattern).bars,
    before,
    after,
  };
}

export function changePattern(
  project: Project,
  pattern: PatternId,
  after: Pattern | null,
): PatternChange {
  return {
    target: 'pattern',
    pattern,
    before: project.patterns[pattern] ?? null,
    after,
  };
}

export function changeArrangement(
  project: Project,
  changed: Partial<Arrangement>,
): ArrangementChange {
  const before = arrangementOf(project);
  return {
    target: 'arrangement',
    renumbers: false,
    before,
    after: { ...before, ...changed },
  };
}
