import { formatSlot } from '../../music/backup';
import { createIdentityMap, type FrameMap } from '../../music/frameMap';
import { framesOf, getZones, type SoundInfo } from '../../music/sound';
import { AppError } from '../../types/errors';
import type { Serial, Slot } from '../../types/ids';

interface SlotVersion {
  info: SoundInfo;
  /** From the opened sound to this version. Null for a multi-sample. */
  frameMap: FrameMap | null;
}

/**
 * The slot that a sound was opened from, with every version that the editor has sent there. After
 * a Replace or its Undo, pad trims refer to whichever of them the slot holds.
 */
export class ReplaceTarget {
  private readonly versions: SlotVersion[] = [];

  constructor(
    readonly serial: Serial,
    readonly slot: Slot,
    info: SoundInfo,
  ) {
    this.addVersion(
      info,
      getZones(info).length > 1 ? null : createIdentityMap(framesOf(info)),
    );
  }

  addVersion(info: SoundInfo, frameMap: FrameMap | null): void {
    this.versions.unshift({ info, frameMap });
  }

  /** Throws `conflict` if `current` is none of the known versions. */
  getFrameMap(current: SoundInfo): FrameMap | null {
    const matches = this.versions.filter(
      ({ info }) => info.crc === current.crc && info.size === current.size,
    );
    if (matches.length === 0) {
      throw new AppError(
        'conflict',
        `Slot ${formatSlot(this.slot)} now holds another sound, so it was left as it is. Save to a new slot instead.`,
      );
    }
    // A multi-sample can have the same audio as a plain version, whose map suits both.
    return matches.find(({ frameMap }) => frameMap !== null)?.frameMap ?? null;
  }
}
