import equal from 'fast-deep-equal';
import type { Group, PadId } from '../../types/ids';
import { listRecordedEvents } from '../edits/padEvents';
import { padAt } from '../pads';
import { isFaderPoint } from '../patterns';
import type { Project } from '../project';

function hasAutomation(project: Project, group: Group): boolean {
  return listRecordedEvents(project, group).some(isFaderPoint);
}

/** User-facing sentences for what belongs to a group or a key, and so does not move with a pad. */
export function listMoveWarnings(
  project: Project,
  from: PadId,
  to: PadId,
): string[] {
  const ids = [from, to];
  const isAcrossGroups = from.group !== to.group;
  const sidechain = project.effects?.sidechain?.groups;
  const hasDifferentFaders =
    !equal(
      project.faders[from.group].resting,
      project.faders[to.group].resting,
    ) || ids.some(({ group }) => hasAutomation(project, group));
  const affectsSidechain =
    sidechain?.[from.group].ducked !== sidechain?.[to.group].ducked ||
    ids.some(({ group, pad }) => sidechain?.[group].triggers.includes(pad));

  const warnings: string[] = [];
  if (isAcrossGroups && hasDifferentFaders) {
    warnings.push(
      `Group ${to.group} has its own fader settings, so the pad may sound different there.`,
    );
  }
  if (isAcrossGroups && ids.some(id => padAt(project, id).inMuteGroup)) {
    warnings.push('A mute group only cuts pads of the same group.');
  }
  if (affectsSidechain) {
    warnings.push('The sidechain stays where it is. Set it again on the unit.');
  }
  if (
    project.hasLiveLoops &&
    ids.some(id => padAt(project, id).playMode === 'loop')
  ) {
    warnings.push(
      'Whether a loop starts by itself does not move with it. Set that again on the unit.',
    );
  }
  return warnings;
}
