import type { Tile } from '../../../components/timeline/tiles';
import { getLane } from '../../../music/automation/lane';
import type { EventsDiff } from '../../../music/edits/diffEvents';
import { isNote, patternAt } from '../../../music/patterns';
import type { FaderParameter } from '../../../music/project';
import {
  buildLanePaths,
  buildNotesPath,
  buildStagedLanePath,
} from './eventPaths';
import type { OverviewContent } from './overviewContent';
import type { OverviewRow } from './overviewRows';
import { getBands, type PassBand, type TilePass } from './tilePasses';

function buildLaneDiffPath(
  band: PassBand,
  parameter: FaderParameter,
  { faders, stored }: OverviewContent,
  side: keyof EventsDiff,
): string {
  const { id, group, pattern } = band.part;
  const storedLane = getLane(
    patternAt(stored, id),
    stored.faders[group],
    parameter,
  );
  if (side === 'added') {
    const lane = getLane(pattern, faders[group], parameter);
    return buildStagedLanePath(band, lane, storedLane);
  }
  return storedLane.points.length > 0
    ? buildLanePaths(band, storedLane).line
    : '';
}

/** Outlines the notes and automation that the staged edits add or remove. */
export function buildDiffPath(
  tile: Tile,
  rows: readonly OverviewRow[],
  passes: readonly TilePass[],
  content: OverviewContent,
  side: keyof EventsDiff,
): string {
  let path = '';
  for (const pass of passes) {
    const events = content.diffs.get(pass.part.id)?.[side] ?? [];
    if (events.length === 0) {
      continue;
    }
    const notes = events.filter(isNote);
    for (const row of rows) {
      const [band] = getBands(tile, row, [pass]);
      if (row.kind === 'pad') {
        const padNotes = notes.filter(note => note.pad === row.pad);
        path += buildNotesPath(band, padNotes, row.pitchRange);
      } else if (row.kind === 'lane') {
        path += buildLaneDiffPath(band, row.parameter, content, side);
      }
    }
  }
  return path;
}
