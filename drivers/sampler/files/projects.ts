import { MODEL_NAMES } from '../../../src/music/models';
import { PAD_NUMBERS } from '../../../src/music/pads';
import type { StagedSet, UnitInfo } from '../../../src/services/DeviceLink';
import { AppError, hasCode } from '../../../src/types/errors';
import { GROUPS, type ProjectNumber } from '../../../src/types/ids';
import type { Milliseconds } from '../../../src/types/units';
import type { WorkOptions } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { waitUntil } from '../waitUntil';
import {
  groupNode,
  groupsNode,
  projectNode,
  PROJECTS_NODE,
  type NodeId,
} from '../wire/nodes';
import {
  openProjectToWrite,
  openToRead,
  setMetadata,
  writePage,
} from '../wire/requests';
import { refreshMemory, requireFreeMemory } from './memory';
import { readMetadata, readOpenProject } from './metadata';
import { download, upload } from './streams';

const SWITCH_TIMEOUT: Milliseconds = 4000;
const POLL_INTERVAL: Milliseconds = 50;

async function refreshOpenProject(link: Connection): Promise<ProjectNumber> {
  link.update({ openProject: await readOpenProject(link.channel) });
  return link.unit.openProject;
}

export async function readInfo(link: Connection): Promise<UnitInfo> {
  await refreshMemory(link);
  await refreshOpenProject(link);
  return link.unit;
}

export function readProject(
  link: Connection,
  project: ProjectNumber,
  options: WorkOptions,
): Promise<Uint8Array> {
  const open = openToRead(projectNode(project));
  return download(link, open, { ...options, isProject: true });
}

export async function writeProject(
  link: Connection,
  { project, archive: { model, bytes } }: StagedSet,
  options: WorkOptions,
): Promise<void> {
  const open = openProjectToWrite(project, bytes.length);
  if (model !== link.unit.model) {
    throw new AppError(
      'unsafeProject',
      `This project was prepared for an ${MODEL_NAMES[model]}, and the sampler is an ${link.unit.product}. Nothing was written.`,
    );
  }
  await requireFreeMemory(link, bytes.length, options.signal);
  // The unit saves its open project by itself, over whatever was written.
  if ((await refreshOpenProject(link)) === project) {
    throw new AppError(
      'refused',
      `Project ${project} is open on the sampler, so nothing was written. Try again.`,
    );
  }
  const file = { open, page: writePage, bytes };
  await upload(link, file, { ...options, isProject: true });
  await link.channel.start();
  await refreshMemory(link);
}

export function openProject(
  link: Connection,
  project: ProjectNumber,
): Promise<void> {
  const request = setMetadata(PROJECTS_NODE, { active: projectNode(project) });
  return link.guard.withoutNotes(async () => {
    try {
      await link.channel.request(request);
      await confirmOpen(link, project);
      await selectGroupAndPad(link, project);
    } finally {
      link.guard.startSettling();
    }
  });
}

async function confirmOpen(
  link: Connection,
  project: ProjectNumber,
): Promise<void> {
  const { clock } = link.context;
  const deadline = clock.now() + SWITCH_TIMEOUT;
  while ((await refreshOpenProject(link)) !== project) {
    if (clock.now() >= deadline) {
      throw new AppError(
        'notVerified',
        `The sampler did not switch to project ${project}. Open it on the sampler yourself, then try again.`,
      );
    }
    await waitUntil(clock, clock.now() + POLL_INTERVAL);
  }
}

async function selectGroupAndPad(
  link: Connection,
  project: ProjectNumber,
): Promise<void> {
  link.isSelectingPad = true;
  try {
    const groups = GROUPS.map(group => groupNode(project, group));
    const group = await reselect(link, groupsNode(project), groups);
    const pads = PAD_NUMBERS.map(pad => group + pad);
    await reselect(link, group, pads);
  } catch (error) {
    // An unused project may have no pad to select. It is open all the same.
    if (!hasCode(error, 'refused')) {
      throw error;
    }
    link.context.log.addFailure(error);
  } finally {
    link.isSelectingPad = false;
  }
}

/** Selects the child that the musician had selected, or else the first. */
async function reselect(
  { channel }: Connection,
  parent: NodeId,
  children: NodeId[],
): Promise<NodeId> {
  const readSelected = async (): Promise<NodeId> => {
    const { active } = await readMetadata(channel, parent);
    return children.find(child => child === active) ?? children[0];
  };
  await channel.request(setMetadata(parent, { active: await readSelected() }));
  return readSelected();
}
