import { diffEvents, type EventsDiff } from '../../../music/edits/diffEvents';
import type { Project } from '../../../music/project';
import {
  buildTimeline,
  type Passage,
  type Timeline,
} from '../../../music/timeline';
import type { PatternId } from '../../../types/ids';
import { buildOverviewRows, type OverviewRow } from './overviewRows';

export interface OverviewContent {
  timeline: Timeline;
  rows: readonly OverviewRow[];
  faders: Project['faders'];
  stored: Project;
  diffs: ReadonlyMap<PatternId, EventsDiff>;
}

export function buildOverviewContent(
  staged: Project,
  stored: Project,
  passage: Passage,
): OverviewContent {
  const timeline = buildTimeline(staged, passage);
  const patternIds = new Set(
    timeline.sections.flatMap(({ parts }) => parts.map(part => part.id)),
  );
  return {
    timeline,
    rows: buildOverviewRows(timeline, stored),
    faders: staged.faders,
    stored,
    diffs: new Map(
      [...patternIds].map(id => [id, diffEvents({ stored, staged }, id)]),
    ),
  };
}
