import equal from 'fast-deep-equal';
import type { PadId, ProjectNumber } from '../../types/ids';
import { type BySlot, numberedEntries } from '../backup';
import { scenesOf } from '../blankProject';
import { type KnownSound, sameSound } from '../compare/sameSound';
import { isSupertone, padAt } from '../pads';
import { patternsOfScene } from '../patterns';
import type { Project } from '../project';
import type { ChangedScenes, ProjectWrite, RestoreWork } from './plan';
import type { UnitContents } from './request';
import { padsPlayedBy, playsTheSame } from './sceneMusic';

export function soundsAfter(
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

/** The restored pads that are not already as they will be. */
export function changedPads(
  { to, pads, result }: ProjectWrite,
  unit: UnitContents,
): PadId[] {
  const held = unit.projects[to];
  return pads.filter(id => !held || !equal(padAt(held, id), padAt(result, id)));
}

export function changedScenes(
  work: RestoreWork,
  unit: UnitContents,
): ChangedScenes[] {
  const sounds = soundsAfter(work, unit.sounds);
  const padSoundsSame = (
    before: Project,
    after: Project,
    id: PadId,
  ): boolean => {
    const [was, is] = [padAt(before, id), padAt(after, id)];
    const [old, now] = [unit.sounds[was.slot], sounds[is.slot]];
    if (isSupertone(was) || isSupertone(is)) {
      return equal(was, is);
    }
    const sameSettings = equal({ ...was, slot: is.slot }, is);
    return (
      (!old && !now) || (sameSettings && (old === now || sameSound(old, now)))
    );
  };

  return numberedEntries(unit.projects).flatMap(([project, before]) => {
    const write = work.writes.find(({ to }) => to === project);
    if (write && write.base !== 'unit') {
      return [];
    }
    const after = write?.result ?? before;
    const scenes = scenesOf(before).flatMap((scene, index) => {
      const isSame =
        playsTheSame([before, scene], [after, scenesOf(after)[index]]) &&
        padsPlayedBy(before, patternsOfScene(scene)).every(id =>
          padSoundsSame(before, after, id),
        );
      return isSame ? [] : [index + 1];
    });
    return scenes.length > 0 ? [{ project, scenes }] : [];
  });
}

export function projectsEndingLiveLoops(
  { writes }: RestoreWork,
  unit: UnitContents,
): ProjectNumber[] {
  return writes
    .filter(({ base, result }) => base === 'unit' && !result.hasLiveLoops)
    .map(({ to }) => to)
    .filter(number => unit.projects[number]?.hasLiveLoops);
}
