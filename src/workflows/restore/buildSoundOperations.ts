import { estimateWriteTime } from '../../music/restore/cost';
import type { SoundSettings } from '../../music/sound';
import type { ListedSound, UnitFiles } from '../../services/DeviceLink';
import type { Slot } from '../../types/ids';
import type { Milliseconds } from '../../types/units';
import type { Context } from '../Context';
import { awaitSoundWrite } from './awaitSoundWrite';
import type { RestoreSteps } from './planSteps';
import type { Operation } from './runOperations';
import { requireEmptySlot, requireSameAudio } from './slotChecks';

const METADATA_OPERATION_TIME: Milliseconds = 90;

interface SoundOperations {
  /** Empty the slots that get no new sound. */
  removals: Operation[];
  writes: Operation[];
  /** Must follow the project writes. */
  deferredUploads: Operation[];
}

export function buildSoundOperations(
  context: Context,
  files: UnitFiles,
  { unit, sounds, deferredSlots }: RestoreSteps,
  onSettingsRejected: (slot: Slot) => void,
): SoundOperations {
  const finishWrite = async (
    entry: ListedSound,
    settings: SoundSettings,
    write: Promise<void>,
  ): Promise<void> => {
    if (!(await awaitSoundWrite(files, entry.slot, settings, write))) {
      onSettingsRejected(entry.slot);
    }
    await context.soundCache.describe({ serial: unit.serial, files }, entry);
  };

  const buildRemoval = (slot: Slot): Operation => ({
    label: 'Removing sounds',
    estimatedTime: METADATA_OPERATION_TIME,
    run: async () => {
      await requireSameAudio(files, slot, unit.sounds[slot]);
      await files.deleteSample(slot);
    },
  });
  const uploadSlots = new Set(sounds.uploads.map(({ slot }) => slot));
  const replacedSlots = sounds.removals.filter(slot => uploadSlots.has(slot));
  const emptiedSlots = sounds.removals.filter(slot => !uploadSlots.has(slot));
  const updates = sounds.updates.map(({ slot, changes }): Operation => ({
    label: 'Updating sound settings',
    estimatedTime: METADATA_OPERATION_TIME,
    run: async () => {
      await requireSameAudio(files, slot, unit.sounds[slot]);
      const size = unit.sounds[slot]?.size ?? 0;
      await finishWrite(
        { slot, size },
        changes,
        files.changeSample(slot, changes),
      );
    },
  }));
  const earlySounds = sounds.uploads.filter(
    ({ slot }) => !deferredSlots.includes(slot),
  );
  const deferredSounds = sounds.uploads.filter(({ slot }) =>
    deferredSlots.includes(slot),
  );
  const orderedSounds = [...earlySounds, ...deferredSounds];
  const uploads = orderedSounds.map((stored, index): Operation => ({
    label: `Sound ${index + 1} of ${sounds.uploads.length}`,
    estimatedTime: estimateWriteTime(stored.info.size),
    run: async ({ onProgress }) => {
      const { slot } = stored;
      const sound = await context.sounds.get(stored);
      await requireEmptySlot(files, slot);
      await finishWrite(
        { slot, size: sound.size },
        sound.settings,
        files.writeSample(slot, sound, { onProgress }),
      );
    },
  }));
  return {
    removals: emptiedSlots.map(buildRemoval),
    writes: [
      ...replacedSlots.map(buildRemoval),
      ...updates,
      ...uploads.slice(0, earlySounds.length),
    ],
    deferredUploads: uploads.slice(earlySounds.length),
  };
}
