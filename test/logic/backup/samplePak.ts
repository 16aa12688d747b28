import { unzipSync } from 'fflate';
import { getNumberedKeys } from '../../../src/music/backup';
import {
  openBytes,
  ORIGIN,
  buildPak,
  readAllSounds,
} from '../../support/backups/files';
import { buildRawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';
import { noScenesArchive } from '../../support/projects/builders';

export const PROJECT = noScenesArchive();
export const SOUNDS = {
  4: noiseSound(4, { name: 'k: 1.5' }),
  100: noiseSound(100),
};
export const PAK = buildPak({ 1: PROJECT, 3: PROJECT }, SOUNDS);
export const ENTRIES = Object.entries(unzipSync(PAK)).map(
  ([name, content]) => ({
    name,
    content,
  }),
);

export const renameEntries = rename =>
  ENTRIES.map(entry => ({ ...entry, name: rename(entry.name) }));
export const buildModifiedPak = (part, changes) =>
  buildRawZip(
    ENTRIES.map(entry =>
      entry.name.includes(part) ? { ...entry, ...changes } : entry,
    ),
  );
export const createEmptyEntry = name => ({ name, content: '', method: 0 });
export const openFirstBackup = async (bytes, name) =>
  (await openBytes(bytes, name)).backups[0];

export async function expectCompleteBackup(outline) {
  expect(outline.origin).toEqual(ORIGIN);
  expect(getNumberedKeys(outline.projects)).toEqual([1, 3]);
  expect(Buffer.compare(outline.projects[3].bytes, PROJECT)).toBe(0);
  expect(await readAllSounds(outline)).toEqual({
    sounds: SOUNDS,
    damagedSounds: [],
  });
}
