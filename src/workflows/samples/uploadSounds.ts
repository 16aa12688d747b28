import { openSound } from '../../formats/pcm/openSound';
import { describeShortfall, estimateWriteTime } from '../../music/restore/cost';
import { fitSettingsToUnit } from '../../music/samples/fitSettingsToUnit';
import { getMemoryShortfall } from '../../music/samples/memory';
import {
  getConvertedSize,
  type UploadFormat,
} from '../../music/samples/uploadFormat';
import type { Sound } from '../../music/sound';
import type { StoredSound } from '../../storage/SoundStore';
import {
  AppError,
  hasCode,
  toFailure,
  type ErrorCode,
  type Failure,
} from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { Milliseconds } from '../../types/units';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { isSettingsRejection } from '../restore/buildSoundOperations';
import { runOperations, type Operation } from '../restore/runOperations';
import { requireEmptySlot } from '../restore/slotChecks';
import type { UnitVisit } from '../unit/UnitVisit';
import { createUnitSound } from './createUnitSound';
import { readAudio } from './readAudio';
import { allocateSlots, scanSlots } from './scanSlots';

const SCAN_TIME: Milliseconds = 5000;
/** These concern one sound, so the batch continues. */
const SOUND_ERROR_CODES: readonly ErrorCode[] = [
  'limit',
  'notVerified',
  'refused',
  'damagedSound',
  'storage',
];

export type UploadStatus =
  | { state: 'uploading'; slot: Slot }
  | { state: 'uploaded'; slot: Slot; hasAllSettings: boolean }
  | { state: 'refused'; failure: Failure };

export interface SoundUpload {
  sound: StoredSound;
  /** The slot of an interrupted attempt. If the audio arrived there, only its settings are written. */
  attemptedSlot?: Slot;
  onStatus(status: UploadStatus): void;
}

export interface UploadRequest {
  uploads: readonly SoundUpload[];
  firstSlot: Slot;
  format: UploadFormat;
}

class UploadBatch {
  constructor(
    private readonly context: Context,
    private readonly visit: UnitVisit,
    private readonly unit: UnitSnapshot,
    private readonly format: UploadFormat,
  ) {}

  async uploadSound(
    upload: SoundUpload,
    freeSlot: Slot,
    job: Job,
  ): Promise<void> {
    const { files } = this.visit;
    try {
      const sound = await this.loadSound(upload.sound, job);
      const existingSlot = await this.findExistingAudio(
        sound,
        upload.attemptedSlot,
      );
      if (!existingSlot) {
        await requireEmptySlot(files, freeSlot);
      }
      const slot = existingSlot ?? freeSlot;
      upload.onStatus({ state: 'uploading', slot });
      const write = existingSlot
        ? files.changeSample(slot, sound.settings)
        : files.writeSample(slot, sound, { onProgress: job.onProgress });
      const hasAllSettings = await this.awaitWrite(slot, write);
      await this.context.soundCache.describe(
        { serial: this.unit.serial, files },
        { slot, size: sound.size },
      );
      upload.onStatus({ state: 'uploaded', slot, hasAllSettings });
    } catch (error) {
      if (!SOUND_ERROR_CODES.some(code => hasCode(error, code))) {
        throw error;
      }
      upload.onStatus({ state: 'refused', failure: toFailure(error) });
    }
  }

  private async loadSound(
    stored: StoredSound,
    { signal }: Job,
  ): Promise<Sound> {
    const { services, sounds } = this.context;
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
    }
    return { ...sound, settings: fitSettingsToUnit(sound, this.unit) };
  }

  private async findExistingAudio(
    { size, crc }: Sound,
    slot: Slot | undefined,
  ): Promise<Slot | null> {
    if (slot === undefined || this.unit.sounds[slot]?.size !== size) {
      return null;
    }
    const existing = await this.visit.files.describeSample({ slot, size });
    return existing.crc === crc ? slot : null;
  }

  /** Resolves false if the audio was verified but the unit rejected a setting. */
  private async awaitWrite(slot: Slot, write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      if (await isSettingsRejection(this.visit.files, slot, error)) {
        return false;
      }
      throw error;
    }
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
  const shortfall = getMemoryShortfall(sizes, visit.unit.freeBytes);
  if (shortfall > 0) {
    throw new AppError('notEnoughMemory', describeShortfall(shortfall));
  }
  const totalTime = sizes.reduce(
    (total, size) => total + estimateWriteTime(size),
    SCAN_TIME,
  );
  const scanEnd = SCAN_TIME / totalTime;
  const unit = await scanSlots(context, visit, job.part(0, scanEnd));
  const slots = await allocateSlots(
    visit,
    unit,
    firstSlot,
    uploads.map(({ sound }) => sound.info),
  );
  const batch = new UploadBatch(context, visit, unit, format);
  const operations = uploads.map((upload, index): Operation => ({
    label: `Sound ${index + 1} of ${uploads.length}`,
    estimatedTime: estimateWriteTime(sizes[index]),
    run: soundJob => batch.uploadSound(upload, slots[index], soundJob),
  }));
  await runOperations(operations, job.part(scanEnd, 1));
}
