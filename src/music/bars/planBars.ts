import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import { GROUPS, type Group } from '../../types/ids';
import type { Bars, Ticks } from '../../types/units';
import {
  replaceScenePatterns,
  type PatternsByGroup,
} from '../arrange/makeUnique';
import type { Edit } from '../edits/edit';
import { eventsBetween, indexAtTick, isNote } from '../patterns';
import type { Fader, Pattern, Project } from '../project';
import { getScene, getScenePattern } from '../scenes';
import { ticksPerBar } from '../time';
import { sceneBars } from '../timeline';
import { assertPatternFits } from './barLimits';
import type { BarsOperation, BarsTarget } from '../edits/BarsRequest';
import { insertBar, removeBar, repeatPattern } from './patternBars';

export function getTargetBars(project: Project, target: BarsTarget): Bars {
  const scene = getScene(project, target.scene);
  return target.group
    ? getScenePattern(project, scene, target.group).bars
    : sceneBars(project, scene);
}

/** Whether `operation` changes what a pattern shorter than its scene of `bars` has to play. */
function breaksRepeats(
  pattern: Pattern,
  bars: Bars,
  operation: BarsOperation,
): boolean {
  if (operation.kind === 'double') {
    return bars % pattern.bars !== 0;
  }
  return operation.kind !== 'extend';
}

/** In a whole scene: the longest patterns, and each shorter, audible one whose repeats must be written out. */
function findAffectedGroups(
  project: Project,
  target: BarsTarget,
  operation: BarsOperation,
): Group[] {
  if (target.group) {
    return [target.group];
  }
  const scene = getScene(project, target.scene);
  const bars = sceneBars(project, scene);
  return GROUPS.filter(group => {
    const pattern = getScenePattern(project, scene, group);
    const isAudible =
      indexAtTick(pattern.events, pattern.bars * ticksPerBar(scene.signature)) >
      0;
    return (
      pattern.bars === bars ||
      (isAudible && breaksRepeats(pattern, bars, operation))
    );
  });
}

function applyOperation(
  pattern: Pattern,
  operation: BarsOperation,
  barTicks: Ticks,
  fader: Fader,
): Pattern {
  switch (operation.kind) {
    case 'extend':
      return { ...pattern, bars: pattern.bars + operation.addedBars };
    case 'double':
      return repeatPattern(pattern, pattern.bars * 2, barTicks);
    case 'insert':
      return insertBar(pattern, operation.barIndex, barTicks);
    case 'remove':
      return removeBar(pattern, operation.barIndex, barTicks, fader);
  }
}

function formatBarsTarget({ scene, group }: BarsTarget): string {
  return group ? `Scene ${scene} · group ${group}` : `Scene ${scene}`;
}

function formatBarsOperation(operation: BarsOperation): string {
  switch (operation.kind) {
    case 'extend':
      return `Extended by ${count(operation.addedBars, 'bar')}`;
    case 'double':
      return 'Doubled the bars';
    case 'insert':
      return `Inserted bar ${operation.barIndex + 1}`;
    case 'remove':
      return `Removed bar ${operation.barIndex + 1}`;
  }
}

/** Applies `operation` to `target`. Shared patterns are copied first, so no other scene changes. */
export function planBars(
  project: Project,
  target: BarsTarget,
  operation: BarsOperation,
): Edit | null {
  const scene = getScene(project, target.scene);
  const bars = getTargetBars(project, target);
  const barTicks = ticksPerBar(scene.signature);
  if ('barIndex' in operation && operation.barIndex >= bars) {
    return null;
  }
  if (operation.kind === 'remove' && bars === 1) {
    throw new AppError('limit', 'A pattern needs at least one bar.');
  }
  const replacements: PatternsByGroup = {};
  for (const group of findAffectedGroups(project, target, operation)) {
    const pattern = getScenePattern(project, scene, group);
    const fullLengthPattern =
      pattern.bars < bars ? repeatPattern(pattern, bars, barTicks) : pattern;
    const replacement = applyOperation(
      fullLengthPattern,
      operation,
      barTicks,
      project.faders[group],
    );
    // A pattern that is already over a limit can still be shortened.
    if (replacement.bars > pattern.bars) {
      assertPatternFits(replacement, group, scene.signature);
    }
    replacements[group] = replacement;
  }
  return {
    title: formatBarsOperation(operation),
    detail: formatBarsTarget(target),
    changes: replaceScenePatterns(project, target.scene, replacements),
    targetScene: target.scene,
    ...(operation.kind !== 'extend' && { barsRequest: { target, operation } }),
  };
}

/** How many notes past the current end would become audible if `target` were extended by `addedBars`. */
export function countUncoveredNotes(
  project: Project,
  target: BarsTarget,
  addedBars: Bars,
): number {
  const scene = getScene(project, target.scene);
  const barTicks = ticksPerBar(scene.signature);
  return findAffectedGroups(project, target, { kind: 'extend', addedBars })
    .map(group => getScenePattern(project, scene, group))
    .flatMap(({ bars, events }) =>
      eventsBetween(events, bars * barTicks, (bars + addedBars) * barTicks),
    )
    .filter(isNote).length;
}
