import { isCorruptionError } from '../../formats/backup/importErrors';
import {
  createDamagedKitError,
  encodeKitManifest,
  encodeKitPads,
  getKitSoundPath,
  KIT_EXTENSION,
  KIT_MANIFEST_PATH,
  KIT_PADS_PATH,
} from '../../formats/kit/kitFile';
import { openKitFile } from '../../formats/kit/openKitFile';
import { writeWav } from '../../formats/wav/writeWav';
import { ZipWriter } from '../../formats/zip/ZipWriter';
import type { FileWriter, ReadableFile } from '../../services/FileStore';
import type { KitRecord } from '../../storage/KitStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';
import { OPAQUE_MIME_TYPE } from '../files/mimeTypes';
import { writeAndClose } from '../files/writeAndClose';
import type { Job } from '../jobs/Job';
import { buildKitRecord, findUniqueKitName } from './kitRecords';

async function appendKit(
  { services, sounds }: Context,
  kit: KitRecord,
  writer: FileWriter,
  job: Job,
): Promise<void> {
  const zip = new ZipWriter(new Date());
  const appendEntry = async (
    path: string,
    content: Uint8Array,
  ): Promise<void> => {
    const deflated = await services.backupCodec.deflateEntry(content, {
      signal: job.signal,
    });
    await writer.append(zip.addEntry(path, deflated));
  };
  const soundNames = kit.sounds.map(({ slot, info }) => ({
    slot,
    name: info.name,
  }));
  await appendEntry(
    KIT_MANIFEST_PATH,
    encodeKitManifest({ ...kit, sounds: soundNames }),
  );
  await appendEntry(KIT_PADS_PATH, encodeKitPads(kit));
  for (const [index, sound] of kit.sounds.entries()) {
    await appendEntry(
      getKitSoundPath(sound.slot),
      writeWav(await sounds.get(sound)),
    );
    job.onProgress((index + 1) / kit.sounds.length);
  }
  await writer.append(zip.finish());
}

/** Writes `kit` as one file, and hands it to the share sheet or downloads it. */
export async function shareKitFile(
  context: Context,
  kit: KitRecord,
  job: Job,
): Promise<void> {
  const { files, documents } = context.services;
  const path = createScratchPath('padkit');
  const writer = await files.create(path);
  await writeAndClose(writer, () => appendKit(context, kit, writer, job));
  await documents.share(path, kit.name + KIT_EXTENSION, OPAQUE_MIME_TYPE);
}

/** Imports all of a kit file or none of it. Resolves with null if `file` is something else. */
export async function importKitFile(
  context: Context,
  file: ReadableFile,
  job: Job,
): Promise<KitRecord | null> {
  const sounds: StoredSound[] = [];
  try {
    const outline = await openKitFile(file);
    if (!outline && file.name.toLowerCase().endsWith(KIT_EXTENSION)) {
      throw createDamagedKitError();
    }
    if (!outline) {
      return null;
    }
    for (const { slot, readCompressed } of outline.sounds) {
      await job.checkpoint();
      const [parts] = await context.services.backupCodec.decodeSounds(
        [await readCompressed()],
        { signal: job.signal },
      );
      if (!parts) {
        throw createDamagedKitError();
      }
      sounds.push(await context.sounds.put(slot, parts.sound));
      job.onProgress(sounds.length / outline.sounds.length);
    }
    const name = findUniqueKitName(context, outline.name);
    const kit = buildKitRecord({ ...outline, name, sounds });
    await context.kits.saveRecord(kit);
    return kit;
  } catch (error) {
    context.fileReclaimer.releaseFiles(sounds.map(sound => sound.content));
    throw isCorruptionError(error) ? createDamagedKitError() : error;
  }
}
