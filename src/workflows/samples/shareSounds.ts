import { writeWav } from '../../formats/wav/writeWav';
import { formatSlot, UNNAMED_SOUND } from '../../music/backup';
import type { SharedFile } from '../../services/Documents';
import type { StoredSound } from '../../storage/SoundStore';
import { safeFileName } from '../../text/fileNames';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';
import { shareFiles } from '../files/shareFiles';
import type { Job } from '../jobs/Job';

function formatFileName({ slot, info }: StoredSound): string {
  const name = info.name || UNNAMED_SOUND;
  return safeFileName(
    slot > 0 ? `${formatSlot(slot)} ${name}.wav` : `${name}.wav`,
  );
}

/** Shares WAV files that carry each sound's settings. */
export async function shareSounds(
  context: Context,
  sounds: readonly StoredSound[],
  job: Job,
): Promise<void> {
  const { files } = context.services;
  const sharedFiles: SharedFile[] = [];
  for (const sound of sounds) {
    await job.checkpoint();
    const path = createScratchPath('wav');
    await files.write(path, writeWav(await context.sounds.get(sound)));
    sharedFiles.push({ path, name: formatFileName(sound) });
    job.onProgress(sharedFiles.length / sounds.length / 2);
  }
  await shareFiles(
    context.services,
    { sharedFiles, mimeType: 'audio/wav', archiveName: 'Samples' },
    job.part(0.5, 1),
  );
}
