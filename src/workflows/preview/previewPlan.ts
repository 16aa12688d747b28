import equal from 'fast-deep-equal';
import { applyChanges } from '../../music/edits/applyEdit';
import { byGroup } from '../../music/groups';
import { clampTempo } from '../../music/limits';
import { resolveLoopRange, type LoopRange } from '../../music/loopRange';
import {
  buildMidiRoutes,
  findMidiLimitation,
  type MidiRoutes,
} from '../../music/midiRouting';
import { hasSampleSlot } from '../../music/pads';
import { isNote } from '../../music/patterns';
import { listGroupEvents } from '../../music/playedParts';
import type { Pad, PatternEvent, Project } from '../../music/project';
import { buildTimeline, type Timeline } from '../../music/timeline';
import type { LinkStatus } from '../../services/DeviceLink';
import type { ProjectHome } from '../../storage/ProjectStore';
import { GROUPS, type Group, type Slot } from '../../types/ids';
import type { Bpm } from '../../types/units';
import type {
  PreviewContext,
  PreviewMix,
  PreviewRequest,
  PreviewRouting,
  UnitObstacle,
} from './PreviewState';

/** What Preview plays and where. It is rebuilt when the draft, the mix or the unit changes. */
export interface PreviewPlan {
  project: Project;
  timeline: Timeline;
  timing: { tempo: Bpm; loop: LoopRange };
  midiRoutes: MidiRoutes;
  routing: PreviewRouting;
  /** The slots of the sounds that each group's notes play. */
  slotsByGroup: Record<Group, Slot[]>;
}

export function findUnitObstacle(
  status: LinkStatus,
  home: ProjectHome | null,
  playFromApp: boolean,
): UnitObstacle | null {
  if (!home) {
    return 'appProject';
  }
  if (status.state !== 'connected' || status.unit.serial !== home.serial) {
    return 'noUnit';
  }
  if (playFromApp) {
    return 'preference';
  }
  if (status.restart) {
    return 'needsRestart';
  }
  return status.unit.openProject === home.number ? null : 'projectNotOpen';
}

export function isGroupAudible(mix: PreviewMix, group: Group): boolean {
  return mix.soloedGroups.length > 0
    ? mix.soloedGroups.includes(group)
    : !mix.mutedGroups.includes(group);
}

function listPlayedSlots(
  pads: readonly Pad[],
  events: readonly PatternEvent[],
): Slot[] {
  const padNumbers = new Set(events.filter(isNote).map(note => note.pad));
  return pads
    .filter((pad, index) => padNumbers.has(index + 1) && hasSampleSlot(pad))
    .map(pad => pad.slot);
}

export function buildPreviewPlan(
  { drafts, link }: PreviewContext,
  request: PreviewRequest,
  mix: PreviewMix,
  isUnitReady: boolean,
): PreviewPlan {
  const { draft, record } = drafts.current(request.projectId);
  const project =
    applyChanges(draft[mix.version], request.unstagedChanges ?? []) ??
    draft[mix.version];
  const timeline = buildTimeline(project, request.passage);
  const midiRoutes = buildMidiRoutes(project, draft.stored);
  const events = byGroup(group => listGroupEvents(timeline, group));
  const limitations = byGroup(group =>
    equal(project.faders[group].resting, draft.stored.faders[group].resting)
      ? findMidiLimitation(project, midiRoutes, group, events[group])
      : 'faders',
  );
  const obstacle = findUnitObstacle(
    link.status(),
    record.home,
    request.playFromApp,
  );
  const groups = GROUPS.filter(
    group => isGroupAudible(mix, group) && events[group].some(isNote),
  );
  const midiGroups = groups.filter(group => !obstacle && !limitations[group]);
  const unitGroups = isUnitReady ? midiGroups : [];
  return {
    project,
    timeline,
    midiRoutes,
    timing: {
      tempo: clampTempo(project.tempo),
      loop: resolveLoopRange(request.loopRange ?? {}, timeline.length),
    },
    routing: {
      unitGroups,
      appGroups: groups.filter(group => !unitGroups.includes(group)),
      pendingGroups: isUnitReady ? [] : midiGroups,
      obstacle,
      limitations: [
        ...new Set(groups.flatMap(group => limitations[group] ?? [])),
      ],
    },
    slotsByGroup: byGroup(group =>
      listPlayedSlots(project.pads[group], events[group]),
    ),
  };
}
