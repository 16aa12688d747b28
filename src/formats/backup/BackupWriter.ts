import type { Sound } from '../../music/sound';
import type { ProjectNumber, Slot } from '../../types/ids';
import { finishSteps } from '../../types/steps';
import type { Steps } from '../../types/work';
import { joinBytes } from '../bytes';
import type { CheckedArchive } from '../project/checkedArchive';
import type { WavParts } from '../wav/readWav';
import { writeWav } from '../wav/writeWav';
import { ZipWriter } from '../zip/ZipWriter';
import { META_ENTRY, projectEntry, soundEntry } from './entryNames';
import { makeMeta } from './origin';
import type { BackupOrigin } from './outline';

export const BACKUP_ENDINGS: Record<BackupOrigin['kind'], string> = {
  system: '.pak',
  project: '.ppak',
};

/** Each call gives the next piece of the file. The official order is projects, then sounds. */
export class BackupWriter {
  private readonly zip: ZipWriter;

  constructor(
    private readonly origin: BackupOrigin,
    private readonly now: Date,
  ) {
    this.zip = new ZipWriter(now);
  }

  project(number: ProjectNumber, archive: CheckedArchive): Steps<Uint8Array> {
    return this.zip.add(projectEntry(number), archive.bytes);
  }

  /** With the bytes that were `around` an imported sound, its entry comes out as it went in. */
  sound(
    slot: Slot,
    sound: Sound,
    around?: Omit<WavParts, 'sound'>,
  ): Steps<Uint8Array> {
    const wav = around
      ? joinBytes([around.before, sound.pcm, around.after])
      : writeWav(sound);
    return this.zip.add(soundEntry(slot, sound.name), wav);
  }

  /** The last piece. Give an import's own `meta` to keep it as it was. */
  finish(meta?: Uint8Array | null): Uint8Array {
    const content = meta ?? makeMeta(this.origin, this.now);
    const entry = finishSteps(this.zip.add(META_ENTRY, content));
    return joinBytes([entry, this.zip.finish()]);
  }
}
