import {
  describePadDifference,
  findDifferingPadFields,
} from '../compare/comparePads';
import type { PadField, ProjectSide } from '../compare/comparison';
import { isSupertone, padAt } from '../pads';
import type { RestoreAnalysis } from './plan';
import type { PlanInput } from './request';
import { getSelectionPads } from './sceneContent';

/** Returns the restorable pads that the selected notes play and that differ on the unit. */
export function findOldSounds({
  backup,
  unit,
  request,
}: PlanInput): RestoreAnalysis['oldSounds'] {
  if (request.kind !== 'parts') {
    return [];
  }
  const { from, to = from, groups = [] } = request;
  const [source, target] = [backup.projects[from], unit.projects[to]];
  if (!source || !target) {
    return [];
  }
  const sides: [ProjectSide, ProjectSide] = [
    { project: source, sounds: backup.sounds, where: 'in the backup' },
    { project: target, sounds: unit.sounds, where: 'on the sampler' },
  ];

  return getSelectionPads(source, request)
    .filter(({ group }) => !groups.includes(group))
    .flatMap(pad => {
      const old = padAt(source, pad);
      const isInBackup = backup.sounds[old.slot] !== undefined;
      const fields: PadField[] =
        isInBackup && !unit.sounds[padAt(target, pad).slot]
          ? ['sound']
          : findDifferingPadFields(...sides, pad);
      const isRestorable =
        isInBackup || isSupertone(old) || !fields.includes('sound');
      return fields.length > 0 && isRestorable
        ? [{ pad, words: describePadDifference(sides, pad, fields) }]
        : [];
    });
}
