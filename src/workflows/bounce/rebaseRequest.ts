import equal from 'fast-deep-equal';
import { idOfHome } from '../../storage/ProjectStore';
import type { Context } from '../Context';
import { isUnitConnected } from '../unit/connectedUnit';
import type { BounceRequest } from './BounceRequest';

/**
 * Waits for the unit's queued writes, and returns `request` with the new project if they changed its
 * pads. After a move or a Replace, the old pads would have the wrong slots or trims.
 */
export async function rebaseRequest(
  { drafts, link }: Context,
  request: BounceRequest,
): Promise<BounceRequest> {
  const { score, soundOwner, stagedEditCount } = request;
  const { home } = soundOwner;
  if (!home || !isUnitConnected(link, home.serial)) {
    return request;
  }
  const { draft } = await link.exclusive(async () =>
    drafts.current(idOfHome(home)),
  );
  const project = stagedEditCount > 0 ? draft.staged : draft.stored;
  return equal(project.pads, score.project.pads)
    ? request
    : { ...request, score: { ...score, project } };
}
