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

/**
 * True when a cut write emptied the project and notes were then recorded into what was left.
 * With other sounds or scenes in it, it is a new project, and is not to be mixed with the old.
 */
export function isRecordedOverRemnant(
  found: Project,
  stored: Project,
  intended: Project,
): boolean {
  const lostPatterns = idsOf(stored).some(
    id => intended.patterns[id] && !found.patterns[id],
  );
  const lostScenes = stored.scenes.length > 0 && found.scenes.length === 0;
  const hasSounds = (project: Project): boolean =>
    ALL_PADS.some(pad => padAt(project, pad).slot !== 0);
  const lostSounds =
    hasSounds(stored) && hasSounds(intended) && !hasSounds(found);
  const hasOtherSounds = ALL_PADS.some(pad => {
    const { slot } = padAt(found, pad);
    return slot !== 0 && slot !== padAt(intended, pad).slot;
  });
  const hasOtherScenes =
    found.scenes.length > 1 && !equal(found.scenes, intended.scenes);
  return (
    (lostPatterns || lostScenes || lostSounds) &&
    !hasOtherSounds &&
    !hasOtherScenes
  );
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
