import { FADER_PARAMETERS } from '../../../music/faders';
import {
  indexPattern,
  type PitchRange,
} from '../../../music/notes/patternIndex';
import { PAD_NUMBERS } from '../../../music/pads';
import type { FaderParameter, Pattern, Project } from '../../../music/project';
import type { Timeline } from '../../../music/timeline';
import {
  GROUPS,
  type Group,
  type PadNumber,
  type SceneNumber,
} from '../../../types/ids';
import type { Ticks } from '../../../types/units';

type RowContent =
  | { kind: 'group' }
  | { kind: 'pad'; pad: PadNumber; pitchRange: PitchRange }
  | { kind: 'lane'; parameter: FaderParameter };

/** `top` and `height` are in units of the y axis; a single-pitch pad is 1 unit high. */
export type OverviewRow = RowContent & {
  group: Group;
  top: number;
  height: number;
};

/** What a tap on the overview hit. */
export interface OverviewLocation {
  /** Null when the passage is a single pattern. */
  scene: SceneNumber | null;
  group: Group;
  pad: PadNumber | null;
  parameter: FaderParameter | null;
  /** From the start of the group's pattern. */
  tick: Ticks;
}

function getRowHeight(content: RowContent): number {
  if (content.kind === 'pad') {
    return content.pitchRange.lowest === content.pitchRange.highest ? 1 : 2.5;
  }
  return content.kind === 'group' ? 1.25 : 1.75;
}

function listRowContents(patterns: readonly Pattern[]): RowContent[] {
  const indices = patterns.map(indexPattern);
  const contents: RowContent[] = [{ kind: 'group' }];
  for (const pad of PAD_NUMBERS) {
    const ranges = indices.map(index => index.pitchRangesByPad[pad - 1]);
    const lowest = Math.min(...ranges.map(range => range.lowest));
    const highest = Math.max(...ranges.map(range => range.highest));
    if (lowest <= highest) {
      contents.push({ kind: 'pad', pad, pitchRange: { lowest, highest } });
    }
  }
  for (const parameter of FADER_PARAMETERS.keys()) {
    if (indices.some(index => index.pointsByParameter[parameter].length > 0)) {
      contents.push({ kind: 'lane', parameter });
    }
  }
  return contents;
}

/** A header per group, then a row per pad and fader parameter used in `timeline` or its `stored` patterns. */
export function buildOverviewRows(
  timeline: Timeline,
  stored: Project,
): OverviewRow[] {
  const parts = timeline.sections.flatMap(section => section.parts);
  const rows: OverviewRow[] = [];
  let top = 0;
  for (const group of GROUPS) {
    const patterns = parts
      .filter(part => part.group === group)
      .flatMap(({ id, pattern }) => [pattern, stored.patterns[id] ?? pattern]);
    if (patterns.length === 0) {
      continue;
    }
    for (const content of listRowContents([...new Set(patterns)])) {
      const height = getRowHeight(content);
      rows.push({ ...content, group, top, height });
      top += height;
    }
  }
  return rows;
}

/** Returns null if `tick` or `y` lies outside the content. */
export function findLocation(
  timeline: Timeline,
  rows: readonly OverviewRow[],
  tick: Ticks,
  y: number,
): OverviewLocation | null {
  const row = rows.find(({ top, height }) => y < top + height);
  const section = timeline.sections.find(
    ({ start, length }) => tick >= start && tick < start + length,
  );
  const part = section?.parts.find(({ group }) => group === row?.group);
  if (!row || !section || !part) {
    return null;
  }
  return {
    scene: section.scene,
    group: row.group,
    pad: row.kind === 'pad' ? row.pad : null,
    parameter: row.kind === 'lane' ? row.parameter : null,
    tick: Math.floor(tick - section.start) % part.length,
  };
}
