import { writeWav } from '../../formats/wav/writeWav';
import { formatSlot, UNNAMED_SOUND } from '../../music/backup';
import type { SharedFile } from '../../services/Documents';
import type { StoredSound } from '../../storage/SoundStore';
import { safeFileName } from '../../text/fileNames';
import { createScratchPath, shareAsArchive } from '../bounce/shareStems';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';

const WAV_MIME_TYPE = 'audio/wav';

function formatFileName({ slot, info }: StoredSound): string {
  const name = info.name || UNNAMED_SOUND;
  return safeFileName(
    slot > 0 ? `${formatSlot(slot)} ${name}.wav` : `${name}.wav`,
  );
}

/** Shares WAV files that carry each sound's settings. Where only one file can be shared, several become a ZIP. */
export async function shareSounds(
  context: Context,
  sounds: readonly StoredSound[],
  job: Job,
): Promise<void> {
  const { documents, files } = context.services;
  const sharedFiles: SharedFile[] = [];
  for (const sound of sounds) {
    await job.checkpoint();
    const path = createScratchPath('wav');
    await files.write(path, writeWav(await context.sounds.get(sound)));
    sharedFiles.push({ path, name: formatFileName(sound) });
    job.onProgress(sharedFiles.length / sounds.length / 2);
  }
  if (sharedFiles.length === 1) {
    const [{ path, name }] = sharedFiles;
    await documents.share(path, name, WAV_MIME_TYPE);
  } else if (documents.shareAll) {
    await documents.shareAll(sharedFiles, WAV_MIME_TYPE);
  } else {
    await shareAsArchive(
      context.services,
      'Samples',
      sharedFiles,
      job.part(0.5, 1, 'Packing a ZIP'),
    );
  }
}
