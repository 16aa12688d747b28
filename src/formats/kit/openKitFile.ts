import { buildKitProject, extractKitPads, type Kit } from '../../music/kit';
import { slotsUsed } from '../../music/pads';
import type { Slot } from '../../types/ids';
import { finishSteps } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { CompressedSound } from '../backup/decodeSound';
import { MAX_ENTRY_COUNT } from '../backup/importErrors';
import { openProject } from '../project/projectFile';
import type { RangedBytes } from '../rangedBytes';
import { inflateEntry, readCompressedData } from '../zip/inflateEntry';
import { listZip } from '../zip/listZip';
import { ZipError, type ZipEntry } from '../zip/records';
import {
  createDamagedKitError,
  getKitSoundPath,
  KIT_MANIFEST_PATH,
  KIT_PADS_PATH,
  parseKitManifest,
} from './kitFile';

/** Far above the real size of the manifest and of the pad archive. */
const MAX_METADATA_SIZE: ByteCount = 1_000_000;
/** The longest sound at the highest sample rate takes 5.3 MB. */
const MAX_SOUND_SIZE: ByteCount = 16_000_000;

interface KitOutline extends Kit {
  /** Only the sounds that a pad references. */
  sounds: { slot: Slot; readCompressed(): Promise<CompressedSound> }[];
}

async function listEntries(file: RangedBytes): Promise<ZipEntry[]> {
  try {
    return await listZip(file, MAX_ENTRY_COUNT);
  } catch (error) {
    if (error instanceof ZipError) {
      return [];
    }
    throw error;
  }
}

/** Reads a kit's pads without its audio. Resolves with null if `file` is not a ZIP with a kit manifest. */
export async function openKitFile(
  file: RangedBytes,
): Promise<KitOutline | null> {
  const entries = await listEntries(file);
  // Zipping an unpacked kit again usually adds a directory.
  const manifestEntry = entries.find(({ name }) =>
    `/${name}`.endsWith(`/${KIT_MANIFEST_PATH}`),
  );
  if (!manifestEntry) {
    return null;
  }
  const directory = manifestEntry.name.slice(0, -KIT_MANIFEST_PATH.length);

  function getEntry(path: string, maxSize: ByteCount): ZipEntry {
    const entry = entries.find(({ name }) => name === directory + path);
    if (!entry || entry.size > maxSize) {
      throw createDamagedKitError();
    }
    return entry;
  }

  async function readMetadata(path: string): Promise<Uint8Array> {
    const entry = getEntry(path, MAX_METADATA_SIZE);
    return finishSteps(
      inflateEntry(await readCompressedData(file, entry), entry),
    );
  }

  const manifest = parseKitManifest(await readMetadata(KIT_MANIFEST_PATH));
  const { project } = openProject(await readMetadata(KIT_PADS_PATH));
  const pads = extractKitPads(project, manifest.kind === 'kit' ? 'A' : null);
  const sounds = slotsUsed(buildKitProject({ pads }))
    .flatMap(slot => manifest.sounds.find(sound => sound.slot === slot) ?? [])
    .map(({ slot, name }) => {
      const entry = getEntry(getKitSoundPath(slot), MAX_SOUND_SIZE);
      const readCompressed = async (): Promise<CompressedSound> => ({
        name,
        entry,
        data: await readCompressedData(file, entry),
      });
      return { slot, readCompressed };
    });
  return { ...manifest, pads, sounds };
}
