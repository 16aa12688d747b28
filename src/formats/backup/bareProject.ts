import { AppError, hasCode } from '../../types/errors';
import { MAX_ARCHIVE_SIZE } from '../project/archive';
import { openProject } from '../project/projectFile';
import { BLOCK, readHeader } from '../project/tarHeader';
import type { RangedBytes } from '../zip/rangedBytes';
import { projectNumberIn, titleOf } from './entryNames';
import { originToldFrom } from './origin';
import type { BackupOutline } from './outline';
import { unrecognised } from './refusals';

export async function beginsAsTar(file: RangedBytes): Promise<boolean> {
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
      name: titleOf(fileName),
      origin: originToldFrom([project], 'project'),
      meta: null,
      projects: { [projectNumberIn(fileName)]: project },
      damagedProjects: [],
      sounds: [],
      readSound: async () => {
        throw new AppError('damagedSound', 'This backup holds no sounds.');
      },
    };
  } catch (error) {
    throw hasCode(error, 'damagedProject')
      ? unrecognised(error.message)
      : error;
  }
}
