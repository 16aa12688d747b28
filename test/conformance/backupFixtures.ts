import { mapNumberedValues } from '../../src/music/backup';
import { openBytes, readAllSounds } from '../support/backups/files';
import { readFixture } from './fixtures';

export const OFFICIAL = 'official/project.ppak';
export const EP133 = 'synthetic/ep133-system.pak';
export const EP40 = 'synthetic/ep40-system.pak';
export const EP1320 = 'synthetic/ep1320-project.ppak';
export const INTACT_BACKUPS = [OFFICIAL, EP133, EP40, EP1320];

export const toHex = bytes => Buffer.from(bytes).toString('hex');

export async function importAll(path) {
  const { backups, skippedFiles } = await openBytes(readFixture(path), path);
  expect(skippedFiles).toEqual([]);
  return Promise.all(
    backups.map(async outline => ({
      outline,
      where: `in ${outline.name}`,
      model: outline.origin.model,
      projects: mapNumberedValues(outline.projects, file => file.project),
      ...(await readAllSounds(outline)),
    })),
  );
}

export async function importOne(path) {
  const backups = await importAll(path);
  expect(backups).toHaveLength(1);
  return backups[0];
}
