import { type BackupContents, mapNumberedValues } from '../backup';
import { clamp, MAX_SEMITONES } from '../limits';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Pad, Project } from '../project';
import { getZones, type SoundInfo, type SoundRegion } from '../sound';

function removeZones(sound: SoundInfo): SoundInfo {
  const settings = { ...sound.settings };
  delete settings.regions;
  delete settings['sample.mode'];
  return { ...sound, settings };
}

/** Without the trim, the pad would play every zone in sequence. */
function trimToNearestZone(pad: Pad, zones: readonly SoundRegion[]): Pad {
  const getInterval = (zone: SoundRegion): number =>
    pad.root - zone['sound.rootnote'];
  const [nearest] = [...zones].sort(
    (a, b) => Math.abs(getInterval(a)) - Math.abs(getInterval(b)),
  );
  if (!nearest) {
    return pad;
  }
  const pitch = Math.round((pad.pitch + getInterval(nearest)) * 100) / 100;
  return {
    ...pad,
    trimStart: nearest['sample.start'],
    trimLength: nearest['sample.end'] - nearest['sample.start'],
    pitch: clamp(pitch, -MAX_SEMITONES, MAX_SEMITONES),
  };
}

/** Converts each multi-sample to a plain sound and trims its pads to one zone. */
export function flattenMultiSamples(backup: BackupContents): BackupContents {
  const adaptProject = (project: Project): Project =>
    replacePads(project, ALL_PADS, id => {
      const pad = padAt(project, id);
      return trimToNearestZone(pad, getZones(backup.sounds[pad.slot]));
    });
  return {
    ...backup,
    projects: mapNumberedValues(backup.projects, adaptProject),
    sounds: mapNumberedValues(backup.sounds, removeZones),
  };
}
