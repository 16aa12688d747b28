import equal from 'fast-deep-equal';
import type { PadId, ProjectNumber, SceneNumber } from '../../types/ids';
import { type BySlot, getNumberedEntries } from '../backup';
import { scenesOf } from '../blankProject';
import { type KnownSound, isSameSound } from '../compare/isSameSound';
import { isSupertone, padAt } from '../pads';
import { patternsOfScene } from '../patterns';
import type { Project } from '../project';
import type { ChangedScenes, ProjectWrite, RestoreWork } from './plan';
import type { UnitContents } from './request';
import { getPlayedPads, isSameSceneContent } from './sceneContent';

function getResultingSounds(
  { removals, uploads }: Pick<RestoreWork, 'removals' | 'uploads'>,
  before: BySlot<KnownSound>,
): BySlot<KnownSound> {
  const sounds = { ...before };
  removals.forEach(slot => delete sounds[slot]);
  for (const { to, sound } of uploads) {
    sounds[to] = sound;
  }
  return sounds;
}

/** Returns the restored pads whose values differ from the unit's. */
export function findChangedPads(
  { to, pads, result }: ProjectWrite,
  unit: UnitContents,
): PadId[] {
  const existing = unit.projects[to];
  return pads.filter(
    id => !existing || !equal(padAt(existing, id), padAt(result, id)),
  );
}

export function findChangedScenes(
  work: RestoreWork,
  unit: UnitContents,
): ChangedScenes[] {
  const sounds = getResultingSounds(work, unit.sounds);
  const isPadEquivalent = (
    before: Project,
    after: Project,
    id: PadId,
  ): boolean => {
    const [oldPad, newPad] = [padAt(before, id), padAt(after, id)];
    const [oldSound, newSound] = [
      unit.sounds[oldPad.slot],
      sounds[newPad.slot],
    ];
    if (isSupertone(oldPad) || isSupertone(newPad)) {
      return equal(oldPad, newPad);
    }
    const sameSettings = equal({ ...oldPad, slot: newPad.slot }, newPad);
    return (
      (!oldSound && !newSound) ||
      (sameSettings &&
        (oldSound === newSound || isSameSound(oldSound, newSound)))
    );
  };

  return getNumberedEntries(unit.projects).flatMap(([project, before]) => {
    const write = work.writes.find(({ to }) => to === project);
    if (write && write.base !== 'unit') {
      return [];
    }
    const after = write?.result ?? before;
    const scenes = scenesOf(before).flatMap((scene, index) => {
      const isSame =
        isSameSceneContent([before, scene], [after, scenesOf(after)[index]]) &&
        getPlayedPads(before, patternsOfScene(scene)).every(id =>
          isPadEquivalent(before, after, id),
        );
      return isSame ? [] : [index + 1];
    });
    return scenes.length > 0 ? [{ project, scenes }] : [];
  });
}

/** Returns those of `scenes` that change as a side effect of `writes`. */
export function omitRestoredScenes(
  { project, scenes }: ChangedScenes,
  writes: readonly ProjectWrite[],
): SceneNumber[] {
  const restored = writes.find(({ to }) => to === project)?.scenes ?? [];
  return scenes.filter(scene => !restored.some(({ to }) => to === scene));
}

export function findProjectsLosingLiveLoops(
  { writes }: RestoreWork,
  unit: UnitContents,
): ProjectNumber[] {
  return writes
    .filter(({ base, result }) => base === 'unit' && !result.hasLiveLoops)
    .map(({ to }) => to)
    .filter(number => unit.projects[number]?.hasLiveLoops);
}
