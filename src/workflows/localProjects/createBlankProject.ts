import { encodeProject } from '../../formats/project/encodeProject';
import { blankProjectFile } from '../../formats/project/projectFile';
import { BLANK_PROJECT, scenesOf } from '../../music/blankProject';
import { isKnownToHaveSongs, NEWEST_FIRMWARE } from '../../music/models';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { Model } from '../../types/ids';
import type { Context } from '../Context';
import { createLocalProject } from './createLocalProject';

/** Creates an app-only project with one empty scene. Commit converts it for older firmware. */
export function createBlankProject(
  context: Context,
  name: string,
  model: Model,
): Promise<ProjectRecord> {
  const target = { model, firmware: NEWEST_FIRMWARE[model] };
  const bytes = encodeProject(
    { ...BLANK_PROJECT, scenes: scenesOf(BLANK_PROJECT) },
    blankProjectFile(),
    { ...target, hasSongs: isKnownToHaveSongs(target) },
  );
  return createLocalProject(context, { ...target, name, bytes, sounds: [] });
}
