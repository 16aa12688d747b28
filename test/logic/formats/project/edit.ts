import { encodeProject } from '../../../../src/formats/project/encodeProject';
import { openProject } from '../../../../src/formats/project/projectFile';
import type { Project } from '../../../../src/music/project';
import { TARGETS } from '../../../support/projects/builders';
import {
  membersOf,
  rawArchive,
  type RawMembers,
} from '../../../support/projects/rawArchives';

/** The members after these changes have been encoded. */
export function edit(
  members: RawMembers,
  changes: Partial<Project>,
  target = TARGETS.ep133,
) {
  const file = openProject(rawArchive(members));
  return membersOf(
    encodeProject({ ...file.project, ...changes }, file, target),
  );
}
