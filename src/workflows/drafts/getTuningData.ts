import type { TuningData } from '../../music/tuning/padTrack';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Serial } from '../../types/ids';
import type { CoreContext } from '../CoreContext';

function buildTuningData(
  { noteTemplates }: CoreContext,
  sounds: readonly Pick<StoredSound, 'slot' | 'info'>[],
): TuningData {
  return {
    sounds: Object.fromEntries(sounds.map(({ slot, info }) => [slot, info])),
    templates: noteTemplates.listRecords(),
  };
}

/** Has the sounds as last seen, so describe the ones that matter first. */
export function getUnitTuningData(
  context: CoreContext,
  serial: Serial,
): TuningData {
  return buildTuningData(
    context,
    context.soundCache.all().filter(sound => sound.serial === serial),
  );
}

export function getTuningData(
  context: CoreContext,
  { home, sounds }: Pick<ProjectRecord, 'home' | 'sounds'>,
): TuningData {
  return home
    ? getUnitTuningData(context, home.serial)
    : buildTuningData(context, sounds);
}
