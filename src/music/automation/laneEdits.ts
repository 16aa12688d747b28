import type { Ticks } from '../../types/units';
import { changeEvents } from '../edits/changes';
import type { Edit } from '../edits/edit';
import { subtractEvents } from '../edits/eventLists';
import { convertToFaderValue, FADER_PARAMETERS } from '../faders';
import { formatBarRange, getEndTick, type EditScope } from '../notes/editScope';
import { eventsBetween, groupOfPattern, patternAt } from '../patterns';
import type { FaderParameter, FaderPoint, Project } from '../project';
import { getLane, getLaneValue, type Lane } from './lane';
import { SAMPLE_INTERVAL, thinStroke, type Stroke } from './stroke';

/** A non-empty stroke to draw, or the half-open tick range to erase. */
export type LaneEdit =
  { kind: 'draw'; stroke: Stroke } | { kind: 'erase'; from: Ticks; to: Ticks };

export function getEditedRange(
  edit: LaneEdit,
  endTick: Ticks,
): { from: Ticks; to: Ticks } {
  if (edit.kind === 'erase') {
    return { from: edit.from, to: Math.min(edit.to, endTick) };
  }
  const lastSample = edit.stroke[edit.stroke.length - 1];
  return {
    from: edit.stroke[0].tick,
    to: Math.min(lastSample.tick + SAMPLE_INTERVAL, endTick),
  };
}

function createPoint(
  parameter: FaderParameter,
  tick: Ticks,
  value: number,
): FaderPoint {
  return { kind: 'fader', tick, parameter, value, spare: 0 };
}

/** Erasing removes points. Drawing replaces them, and restores the old value where the stroke ends. */
export function applyLaneEdit(
  lane: Lane,
  edit: LaneEdit,
  endTick: Ticks,
): Lane {
  const { from, to } = getEditedRange(edit, endTick);
  const earlier = eventsBetween(lane.points, 0, from);
  const later = eventsBetween(lane.points, to, Infinity);
  if (edit.kind === 'erase') {
    return { ...lane, points: [...earlier, ...later] };
  }
  const drawn = thinStroke(edit.stroke).map(({ tick, level }) =>
    createPoint(lane.parameter, tick, convertToFaderValue(level)),
  );
  const valueAfter = getLaneValue(lane, to);
  if (
    to < endTick &&
    later[0]?.tick !== to &&
    drawn[drawn.length - 1].value !== valueAfter
  ) {
    drawn.push(createPoint(lane.parameter, to, valueAfter));
  }
  const points = [...earlier, ...drawn, ...later];
  // A looping pattern holds its final value until its first point, so a new final value must not carry over.
  const changesFinalValue =
    getLaneValue({ ...lane, points }, endTick - 1) !==
    getLaneValue(lane, endTick - 1);
  if (changesFinalValue && points[0].tick > 0) {
    points.unshift(createPoint(lane.parameter, 0, lane.restingValue));
  }
  return { ...lane, points };
}

export function planLaneEdit(
  project: Project,
  { patternId, signature }: EditScope,
  parameter: FaderParameter,
  edit: LaneEdit,
): Edit | null {
  const pattern = patternAt(project, patternId);
  const endTick = getEndTick(pattern, signature);
  const lane = getLane(
    pattern,
    project.faders[groupOfPattern(patternId)],
    parameter,
  );
  const { rest: removed, missing: added } = subtractEvents(
    lane.points,
    applyLaneEdit(lane, edit, endTick).points,
  );
  if (removed.length === 0 && added.length === 0) {
    return null;
  }
  const { from, to } = getEditedRange(edit, endTick);
  return {
    title: `${edit.kind === 'draw' ? 'Drew' : 'Erased'} ${FADER_PARAMETERS[parameter]}`,
    detail: `${patternId} · ${formatBarRange(from, to - 1, signature)}`,
    changes: [changeEvents(project, patternId, removed, added)],
  };
}
