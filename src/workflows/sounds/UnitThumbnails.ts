import { fromByteArray, toByteArray } from 'base64-js';
import { getFingerprintKey, PCM_FULL_SCALE } from '../../music/sound';
import type { Clock } from '../../services/Clock';
import type { DeviceLink } from '../../services/DeviceLink';
import type { Operation, Records, Table } from '../../storage/Records';
import { isThumbnailRecord } from '../../storage/recordValidators';
import type { UnitSound } from '../../storage/UnitSoundStore';
import { BoundedCache } from '../../types/BoundedCache';
import { AppError } from '../../types/errors';
import { SerialQueue } from '../../types/SerialQueue';
import type { ByteCount, Milliseconds } from '../../types/units';
import { throwIfCancelled, type Unsubscribe } from '../../types/work';
import { requireUnit } from '../unit/connectedUnit';

const POINT_COUNT = 200;
const MAX_LEVEL = 255;
const SAVE_DELAY: Milliseconds = 250;
/** Holds the thumbnails of two full units. */
const CACHE_SIZE: ByteCount = 2 * 1024 * 1024;

interface ThumbnailRecord {
  /** From `getFingerprintKey`, so that a moved or copied sound keeps its thumbnail. */
  key: string;
  /** Base64, one byte per point. */
  levels: string;
}

type SoundAddress = Pick<UnitSound, 'serial' | 'slot' | 'info'>;

/** `samples` holds a low and a high value for each point and channel. */
function convertToLevels(
  samples: Int16Array,
  channelCount: number,
): Uint8Array {
  const stride = 2 * channelCount;
  return Uint8Array.from({ length: samples.length / stride }, (_, index) => {
    const values = samples.subarray(index * stride, (index + 1) * stride);
    const peak = Math.max(...values, -Math.min(...values));
    return Math.round((peak / PCM_FULL_SCALE) * MAX_LEVEL);
  });
}

/** Waveform thumbnails of a unit's sounds. Each is read once, in the background, and then stored. */
export class UnitThumbnails {
  private readonly cache = new BoundedCache<string, Float32Array>(CACHE_SIZE);
  /** One read at a time, so that a request can still be cancelled while it waits. */
  private readonly readQueue = new SerialQueue();
  private readonly table: Table<ThumbnailRecord>;
  private readonly pendingWrites: Operation[] = [];
  private cancelSave: Unsubscribe | null = null;

  constructor(
    private readonly link: DeviceLink,
    private readonly records: Records,
    private readonly clock: Clock,
  ) {
    this.table = records.table<ThumbnailRecord>({
      name: 'thumbnails',
      isValid: isThumbnailRecord,
      isCache: true,
      idOf: record => record.key,
    });
  }

  getCachedPeaks(key: string): Float32Array | null {
    return this.cache.get(key) ?? null;
  }

  /** Rejects if the thumbnail is not stored and the sound's unit is not connected. */
  async loadPeaks(
    sound: SoundAddress,
    signal?: AbortSignal,
  ): Promise<Float32Array> {
    const key = getFingerprintKey(sound.info);
    const record = await this.table.get(key);
    if (record) {
      return this.cacheLevels(key, toByteArray(record.levels));
    }
    return this.readQueue.enqueue(
      async () => this.getCachedPeaks(key) ?? this.downloadPeaks(sound, signal),
    );
  }

  private async downloadPeaks(
    { serial, slot, info }: SoundAddress,
    signal?: AbortSignal,
  ): Promise<Float32Array> {
    const files = this.link.background;
    const key = getFingerprintKey(info);
    throwIfCancelled(signal);
    requireUnit(this.link, serial);
    // `info` may predate a change made on the unit, and must not key another sound's waveform.
    const current = await files.describeSample({ slot, size: info.size });
    if (current.crc !== info.crc) {
      throw new AppError('conflict', `Sound ${slot} has changed on the unit.`);
    }
    throwIfCancelled(signal);
    const levels = convertToLevels(
      await files.readWaveform(slot, info, POINT_COUNT),
      info.channels,
    );
    this.scheduleSave({ key, levels: fromByteArray(levels) });
    return this.cacheLevels(key, levels);
  }

  /** Debounced, because a database save for each row would make a scrolling list drop frames. */
  private scheduleSave(record: ThumbnailRecord): void {
    this.pendingWrites.push(this.table.put(record));
    this.cancelSave?.();
    this.cancelSave = this.clock.after(SAVE_DELAY, () => {
      // A lost row only means reading the thumbnail again.
      this.records.write(this.pendingWrites.splice(0)).catch(() => {});
    });
  }

  private cacheLevels(key: string, levels: Uint8Array): Float32Array {
    const peaks = Float32Array.from(levels, level => level / MAX_LEVEL);
    this.cache.set(key, peaks, peaks.byteLength);
    return peaks;
  }
}
