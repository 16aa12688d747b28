import { scenesOf } from '../blankProject';
import {
  describePadDifference,
  differingPadFields,
} from '../compare/comparePads';
import type { PadField, ProjectSide } from '../compare/comparison';
import { isSupertone, padAt } from '../pads';
import { patternsOfScene } from '../patterns';
import type { RestoreFacts } from './plan';
import type { Situation } from './request';
import { padsPlayedBy } from './sceneMusic';

/** The changed pads that the selected notes play, where the backup can put them back. */
export function offerOldSounds({
  backup,
  unit,
  request,
}: Situation): RestoreFacts['oldSounds'] {
  if (request.kind !== 'parts') {
    return [];
  }
  const { from, to = from, patterns = [], scenes = [], groups = [] } = request;
  const [source, target] = [backup.projects[from], unit.projects[to]];
  if (!source || !target) {
    return [];
  }
  const sides: [ProjectSide, ProjectSide] = [
    { project: source, sounds: backup.sounds, where: 'in the backup' },
    { project: target, sounds: unit.sounds, where: 'on the sampler' },
  ];
  const inScenes = scenesOf(source)
    .filter((_, index) => scenes.includes(index + 1))
    .flatMap(patternsOfScene);

  return padsPlayedBy(source, [...patterns, ...inScenes])
    .filter(({ group }) => !groups.includes(group))
    .flatMap(pad => {
      const old = padAt(source, pad);
      const isInBackup = backup.sounds[old.slot] !== undefined;
      const fields: PadField[] =
        isInBackup && !unit.sounds[padAt(target, pad).slot]
          ? ['sound']
          : differingPadFields(...sides, pad);
      const canComeBack =
        isInBackup || isSupertone(old) || !fields.includes('sound');
      return fields.length > 0 && canComeBack
        ? [{ pad, words: describePadDifference(sides, pad, fields) }]
        : [];
    });
}
