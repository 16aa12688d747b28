import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { ALL_PADS, padAt } from '../pads';
import { patternAt } from '../patterns';
import type { Project } from '../project';
import type { Change, Edit } from './edit';
import { subtractEvents } from './eventLists';
import { refitEdit } from './refitEdit';

function idsOf(project: Project): PatternId[] {
  return Object.keys(project.patterns) as PatternId[];
}

/** True when `found` has sounds or scenes that did not come from `intended`. */
export function hasOwnSoundsOrScenes(
  found: Project,
  intended: Project,
): boolean {
  const hasOwnSounds = ALL_PADS.some(pad => {
    const { slot } = padAt(found, pad);
    return slot !== 0 && slot !== padAt(intended, pad).slot;
  });
  const hasOwnScenes =
    found.scenes.length > 1 && !equal(found.scenes, intended.scenes);
  return hasOwnSounds || hasOwnScenes;
}

/** Edits that add to `staged` whatever `found` holds that did not come from `intended`. */
export function recordedSince(
  found: Project,
  intended: Project,
  staged: Project,
): Edit[] {
  return idsOf(found).flatMap(pattern => {
    const { bars, events } = patternAt(found, pattern);
    const recorded = subtractEvents(
      events,
      intended.patterns[pattern]?.events ?? [],
    ).rest;
    const after = subtractEvents(
      recorded,
      staged.patterns[pattern]?.events ?? [],
    ).rest;
    if (after.length === 0) {
      return [];
    }
    const changes: Change[] = [
      { target: 'events', pattern, bars, before: [], after },
    ];
    return [
      refitEdit(staged, {
        title: 'Kept what was recorded on the unit',
        detail: pattern,
        changes,
      }),
    ];
  });
}
