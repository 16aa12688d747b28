import { PAD_NUMBERS, padAt } from '../../../src/music/pads';
import { groupOfPattern, isNote } from '../../../src/music/patterns';
import type { Pattern, Project } from '../../../src/music/project';
import type {
  Group,
  PadId,
  PadNumber,
  PatternId,
} from '../../../src/types/ids';

/** The group's pads that are audible, that choke an audible pad, or that trigger the sidechain. */
function listRelevantPads(
  project: Project,
  group: Group,
  audiblePads: readonly PadNumber[],
): PadNumber[] {
  const muteGroup = PAD_NUMBERS.filter(
    pad => padAt(project, { group, pad }).inMuteGroup,
  );
  const chokingPads = audiblePads.some(pad => muteGroup.includes(pad))
    ? muteGroup
    : [];
  const triggerPads = project.effects?.sidechain?.groups[group].triggers ?? [];
  return [...audiblePads, ...chokingPads, ...triggerPads];
}

/** Removes the events that cannot affect the sound of `pads`, so that a stem costs only its own notes. */
export function isolatePads(project: Project, pads: readonly PadId[]): Project {
  const entries = Object.entries(project.patterns) as [PatternId, Pattern][];
  const patterns = entries.map(([id, pattern]) => {
    const group = groupOfPattern(id);
    const audiblePads = pads
      .filter(padId => padId.group === group)
      .map(padId => padId.pad);
    const relevantPads = listRelevantPads(project, group, audiblePads);
    const events = pattern.events.filter(event =>
      isNote(event) ? relevantPads.includes(event.pad) : audiblePads.length > 0,
    );
    return [id, { ...pattern, events }];
  });
  return { ...project, patterns: Object.fromEntries(patterns) };
}
