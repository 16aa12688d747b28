import type { Interval } from '../../../../components/timeline/axis';
import { getLaneValue } from '../../../../music/automation/lane';
import type { LaneEdit } from '../../../../music/automation/laneEdits';
import { sampleLine } from '../../../../music/automation/stroke';
import { convertToFaderLevel, MAX_FADER_LEVEL } from '../../../../music/faders';
import { clamp } from '../../../../music/limits';
import type { Ticks } from '../../../../types/units';
import type { LaneEditor } from './useLaneEditor';

// Edits of the selected range, shared by the keyboard and the inspector.

export function getActiveRange({ range, endTick }: LaneEditor): Interval {
  return range ?? { from: 0, to: endTick };
}

export function getLevelAtTick({ lane }: LaneEditor, tick: Ticks): number {
  return convertToFaderLevel(getLaneValue(lane, tick));
}

export function buildLineEdit(
  { from, to }: Interval,
  startLevel: number,
  endLevel: number,
): LaneEdit {
  const start = { tick: from, level: clamp(startLevel, 0, MAX_FADER_LEVEL) };
  const end = { tick: to - 1, level: clamp(endLevel, 0, MAX_FADER_LEVEL) };
  return { kind: 'draw', stroke: sampleLine(start, end) };
}

/** Raises or lowers the active range by `delta` levels, keeping its shape. */
export function buildOffsetEdit(editor: LaneEditor, delta: number): LaneEdit {
  const { from, to } = getActiveRange(editor);
  const samples = sampleLine(
    { tick: from, level: 0 },
    { tick: to - 1, level: 0 },
  );
  return {
    kind: 'draw',
    stroke: samples.map(({ tick }) => ({
      tick,
      level: clamp(getLevelAtTick(editor, tick) + delta, 0, MAX_FADER_LEVEL),
    })),
  };
}
