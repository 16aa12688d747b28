import { type BackupContents, mapNumbered } from '../backup';
import { clamp } from '../limits';
import { ALL_PADS, padAt } from '../pads';
import type { Pad, Project } from '../project';
import type { SoundInfo, SoundRegion } from '../sound';
import { withPads } from './withPads';

const OCTAVE = 12;

export function zonesOf(sound: SoundInfo | undefined): readonly SoundRegion[] {
  return sound?.settings.regions ?? [];
}

function withoutZones(sound: SoundInfo): SoundInfo {
  const settings = { ...sound.settings };
  delete settings.regions;
  delete settings['sample.mode'];
  return { ...sound, settings };
}

/** Untrimmed, the pad would play all the zones one after another. */
function onNearestZone(pad: Pad, zones: readonly SoundRegion[]): Pad {
  const below = (zone: SoundRegion): number =>
    pad.root - zone['sound.rootnote'];
  const [nearest] = [...zones].sort(
    (a, b) => Math.abs(below(a)) - Math.abs(below(b)),
  );
  if (!nearest) {
    return pad;
  }
  const pitch = Math.round((pad.pitch + below(nearest)) * 100) / 100;
  return {
    ...pad,
    trimStart: nearest['sample.start'],
    trimLength: nearest['sample.end'] - nearest['sample.start'],
    pitch: clamp(pitch, -OCTAVE, OCTAVE),
  };
}

/** For an EP-133: each multi-sample as a plain sound, with its pads trimmed to one note of it. */
export function withoutMultiSamples(backup: BackupContents): BackupContents {
  const adapt = (project: Project): Project =>
    withPads(project, ALL_PADS, id => {
      const pad = padAt(project, id);
      return onNearestZone(pad, zonesOf(backup.sounds[pad.slot]));
    });
  return {
    ...backup,
    projects: mapNumbered(backup.projects, adapt),
    sounds: mapNumbered(backup.sounds, withoutZones),
  };
}
