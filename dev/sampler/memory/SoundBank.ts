import CRC32 from 'crc-32';
import type { Clock } from '../../../src/services/Clock';
import type { Slot } from '../../../src/types/ids';
import { Listeners } from '../../../src/types/Listeners';
import type { ByteCount } from '../../../src/types/units';
import type { Unsubscribe } from '../../../src/types/work';
import { frameCount } from '../contents';
import type { FakeSound, Metadata } from '../contents';
import { hasOs25 } from '../profile';
import type { Profile } from '../profile';

const BLOCK = 4092;

// Together about 100 kB a second.
const RETURN_INTERVAL = 160;
const RETURN_SIZE = 4 * BLOCK;

export function costOf(size: ByteCount): ByteCount {
  return Math.ceil(size / BLOCK) * BLOCK;
}

/** The sounds, and the memory that they take. */
export class SoundBank {
  readonly spaceReturned = new Listeners();

  private readonly sounds = new Map<Slot, FakeSound>();
  private readonly leftoverMetadata = new Map<Slot, Metadata>();
  private readonly checksums = new WeakMap<Uint8Array, number>();
  private free: ByteCount;
  private returning: ByteCount = 0;
  private cancelReturn: Unsubscribe | null = null;

  constructor(
    private readonly profile: Profile,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.free = profile.capacityBytes;
  }

  get freeBytes(): ByteCount {
    return Math.max(0, this.free);
  }

  setFreeBytes(free: ByteCount): void {
    this.cancelReturn?.();
    this.cancelReturn = null;
    this.returning = 0;
    this.free = free;
  }

  entries(): [Slot, FakeSound][] {
    return [...this.sounds].sort(([a], [b]) => a - b);
  }

  get(slot: Slot): FakeSound | undefined {
    return this.sounds.get(slot);
  }

  set(slot: Slot, sound: FakeSound): void {
    const replaced = this.sounds.get(slot)?.pcm.length ?? 0;
    this.free += costOf(replaced) - costOf(sound.pcm.length);
    this.sounds.set(slot, sound);
    this.onChange();
  }

  /** Its metadata stays readable, and its space comes back slowly. */
  delete(slot: Slot): void {
    const sound = this.sounds.get(slot);
    if (sound) {
      this.leftoverMetadata.set(slot, this.describe(sound));
      this.sounds.delete(slot);
      this.returning += costOf(sound.pcm.length);
      this.returnSpaceSoon();
      this.onChange();
    }
  }

  clear(): void {
    this.sounds.clear();
    this.leftoverMetadata.clear();
    this.setFreeBytes(this.profile.capacityBytes);
    this.onChange();
  }

  metadata(slot: Slot): Metadata | undefined {
    const sound = this.sounds.get(slot);
    return sound ? this.describe(sound) : this.leftoverMetadata.get(slot);
  }

  /** The keys are in the order that a unit sends them. */
  describe(sound: FakeSound): Metadata {
    const crc = this.checksums.get(sound.pcm) ?? CRC32.buf(sound.pcm) >>> 0;
    this.checksums.set(sound.pcm, crc);
    const trim = { 'sample.start': 0, 'sample.end': frameCount(sound) };
    return {
      channels: sound.channels,
      samplerate: sound.sampleRate,
      format: 's16',
      crc,
      'sound.loopstart': -1,
      'sound.loopend': -1,
      name: sound.name,
      'sound.amplitude': 100,
      'sound.playmode': 'oneshot',
      'sound.pan': 0,
      'sound.pitch': 0,
      'sound.rootnote': 60,
      'time.mode': 'off',
      'sound.bpm': 0,
      'sound.bars': 1,
      'envelope.attack': 0,
      'envelope.release': 255,
      ...(hasOs25(this.profile) ? trim : {}),
      ...sound.settings,
    };
  }

  private returnSpaceSoon(): void {
    this.cancelReturn ??= this.clock.after(RETURN_INTERVAL, () => {
      const returned = Math.min(this.returning, RETURN_SIZE);
      this.returning -= returned;
      this.free += returned;
      this.cancelReturn = null;
      if (this.returning > 0) {
        this.returnSpaceSoon();
      }
      this.spaceReturned.emit();
    });
  }
}
