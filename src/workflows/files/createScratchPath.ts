import { SCRATCH_FOLDER } from '../../storage/ContentStore';
import { newId } from '../stamps';

export function createScratchPath(extension: string): string {
  return `${SCRATCH_FOLDER}/${newId()}.${extension}`;
}
