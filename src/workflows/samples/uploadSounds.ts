import { openSound } from '../../formats/pcm/openSound';
import { getMemoryShortfall } from '../../music/memory';
import { describeShortfall, estimateWriteTime } from '../../music/restore/cost';
import { fitSettingsToUnit } from '../../music/samples/fitSettingsToUnit';
import {
  getConvertedSize,
  type UploadFormat,
} from '../../music/samples/uploadFormat';
import type { Sound } from '../../music/sound';
import { SoundKeyStore } from '../../storage/SoundKeyStore';
import type { StoredSound } from '../../storage/SoundStore';
import {
  AppError,
  hasCode,
  toFailure,
  type ErrorCode,
} from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { Milliseconds } from '../../types/units';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { awaitSoundWrite } from '../restore/awaitSoundWrite';
import { runOperations, type Operation } from '../restore/runOperations';
import { requireEmptySlot, requireSameAudio } from '../restore/slotChecks';
import type { UnitVisit } from '../unit/UnitVisit';
import { createUnitSound } from './createUnitSound';
import { readAudio } from './readAudio';
import { allocateSlots, scanSlots } from './scanSlots';
import type { UploadStatus } from './UploadStatus';

const SCAN_TIME: Milliseconds = 5000;
/** These concern one sound, so the batch continues. */
const SOUND_ERROR_CODES: readonly ErrorCode[] = [
  'limit',
  'notVerified',
  'refused',
  'damagedSound',
  'storage',
];

export interface SoundUpload {
  sound: StoredSound;
  /** The slot of an interrupted attempt. If the audio arrived there, only its settings are written. */
  attemptedSlot?: Slot;
  onStatus(status: UploadStatus): void;
}

interface UploadRequest {
  uploads: readonly SoundUpload[];
  firstSlot: Slot;
  format: UploadFormat;
}

class UploadBatch {
  constructor(
    private readonly context: Context,
    private readonly visit: UnitVisit,
    private readonly format: UploadFormat,
  ) {}

  /** The slot in which an interrupted attempt has left the audio of `upload`, or null. */
  async findExistingAudio(
    { sound, attemptedSlot }: SoundUpload,
    job: Job,
  ): Promise<Slot | null> {
    const { files } = this.visit;
    if (attemptedSlot === undefined) {
      return null;
    }
    const entry = (await files.listSamples()).find(
      ({ slot }) => slot === attemptedSlot,
    );
    if (!entry) {
      return null;
    }
    const existing = await files.describeSample(entry);
    const { size, crc } = await this.loadSound(sound, job);
    return existing.size === size && existing.crc === crc ? entry.slot : null;
  }

  /** With `hasAudio`, only the settings are written. */
  async uploadSound(
    upload: SoundUpload,
    slot: Slot,
    hasAudio: boolean,
    job: Job,
  ): Promise<void> {
    const { files, unit } = this.visit;
    try {
      const sound = await this.loadSound(upload.sound, job);
      await (hasAudio
        ? requireSameAudio(files, slot, sound)
        : this.reserveSlot(slot, sound));
      upload.onStatus({ state: 'uploading', slot });
      const write = hasAudio
        ? files.finishSample(slot, sound)
        : files.writeSample(slot, sound, { onProgress: job.onProgress });
      const hasAllSettings = await awaitSoundWrite(
        files,
        slot,
        sound.settings,
        write,
      );
      // Not awaited, so that the cable does not wait for the disk.
      this.context.units.removeUpload(unit.serial, slot);
      await this.context.soundCache.describe(
        { serial: unit.serial, files },
        { slot, size: sound.size },
      );
      upload.onStatus({ state: 'uploaded', slot, hasAllSettings });
    } catch (error) {
      if (!SOUND_ERROR_CODES.some(code => hasCode(error, code))) {
        throw error;
      }
      upload.onStatus({
        state: 'refused',
        failure: toFailure(error),
        attemptedSlot: slot,
      });
    }
  }

  /** Journals the upload, so that `finishUploads` can write the settings if only the audio arrives. */
  private async reserveSlot(slot: Slot, sound: Sound): Promise<void> {
    const { files, unit } = this.visit;
    const { name, channels, sampleRate, size, crc, settings } = sound;
    const staleSettings = await files.readStaleSettings(slot);
    await requireEmptySlot(files, slot);
    await this.context.units.saveUpload(unit.serial, {
      slot,
      info: { name, channels, sampleRate, size, crc, settings },
      staleSettings,
      attemptCount: 0,
    });
  }

  private async loadSound(
    stored: StoredSound,
    { signal }: Job,
  ): Promise<Sound> {
    const { records, services, sounds } = this.context;
    const { format } = this;
    let sound = await sounds.get(stored);
    if (getConvertedSize(sound, format) < sound.size) {
      const audio = await readAudio(services.clock, openSound(sound), {
        signal,
      });
      sound = await createUnitSound(
        services,
        { ...sound, audio, format },
        { signal },
      );
      // The conversion changes the fingerprint by which the key is stored.
      const keyStore = new SoundKeyStore(records);
      const key = await keyStore.readKey(stored.info);
      await keyStore.writeKeyIfAbsent(sound, key);
    }
    return { ...sound, settings: fitSettingsToUnit(sound, this.visit.target) };
  }
}

/** Scans once for free slots, refuses a batch that exceeds free memory, then writes and verifies each sound. */
export async function uploadSounds(
  context: Context,
  visit: UnitVisit,
  { uploads, firstSlot, format }: UploadRequest,
  job: Job,
): Promise<void> {
  const sizes = uploads.map(({ sound }) =>
    getConvertedSize(sound.info, format),
  );
  const batch = new UploadBatch(context, visit, format);
  const existingSlots = await Promise.all(
    uploads.map(upload => batch.findExistingAudio(upload, job)),
  );
  const newUploads = uploads.filter(
    (_, index) => existingSlots[index] === null,
  );
  const shortfall = getMemoryShortfall(
    sizes.filter((_, index) => existingSlots[index] === null),
    visit.unit.freeBytes,
  );
  if (shortfall > 0) {
    throw new AppError('notEnoughMemory', describeShortfall(shortfall));
  }
  const totalTime = sizes.reduce(
    (total, size) => total + estimateWriteTime(size),
    SCAN_TIME,
  );
  const scanEnd = SCAN_TIME / totalTime;
  const unit = await scanSlots(context, visit, job.part(0, scanEnd));
  const freeSlots = await allocateSlots(
    visit,
    unit,
    firstSlot,
    newUploads.map(({ sound }) => sound.info),
  );
  const operations = uploads.map((upload, index): Operation => {
    const existingSlot = existingSlots[index];
    const slot = existingSlot ?? freeSlots[newUploads.indexOf(upload)];
    return {
      label: `Sound ${index + 1} of ${uploads.length}`,
      estimatedTime: estimateWriteTime(sizes[index]),
      run: soundJob =>
        batch.uploadSound(upload, slot, existingSlot !== null, soundJob),
    };
  });
  await runOperations(operations, job.part(scanEnd, 1));
}
