import { hasCode } from '../../types/errors';
import { MAX_ARCHIVE_SIZE } from '../project/archive';
import { openProject } from '../project/projectFile';
import { BLOCK, readHeader } from '../project/tarHeader';
import type { RangedBytes } from '../rangedBytes';
import { parseProjectNumber, getTitleFromPath } from './entryNames';
import { inferOrigin } from './origin';
import type { BackupOutline } from './outline';
import { createUnrecognisedError } from './importErrors';

export async function hasTarHeader(file: RangedBytes): Promise<boolean> {
  if (file.size < BLOCK) {
    return false;
  }
  const block = await file.read(0, BLOCK);
  try {
    readHeader(block);
    return true;
  } catch {
    return false;
  }
}

/** A project on its own is a project backup without sounds. */
export async function outlineBareProject(
  file: RangedBytes,
  fileName: string,
): Promise<BackupOutline> {
  // Reading up to the limit is enough for a longer file to be refused.
  const bytes = await file.read(0, Math.min(file.size, MAX_ARCHIVE_SIZE));
  try {
    const project = openProject(bytes);
    return {
      name: getTitleFromPath(fileName),
      origin: inferOrigin([project], 'project'),
      meta: null,
      projects: { [parseProjectNumber(fileName)]: project },
      damagedProjects: [],
      sounds: [],
    };
  } catch (error) {
    throw hasCode(error, 'damagedProject')
      ? createUnrecognisedError(error.message)
      : error;
  }
}
