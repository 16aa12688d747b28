import { pitchName } from '../../../../music/scales';
import type { StepPage } from '../../../../music/steps/stepGrid';
import type { StepCell } from '../../../../music/steps/StepMatrix';
import { FIELD_FORMATTERS } from '../../../../music/steps/stepValues';

export function formatPitches({ voices }: StepCell): string {
  return voices.map(([note]) => pitchName(note.pitch)).join(' ');
}

/** The phrases that describe a step, such as "C4", "velocity 100" and "3 hits". */
export function describeCell(cell: StepCell | null): string[] {
  if (!cell) {
    return ['empty'];
  }
  const phrases = [formatPitches(cell), `velocity ${cell.velocity}`];
  if (cell.ratchet > 1) {
    phrases.push(FIELD_FORMATTERS.ratchet(cell.ratchet));
  }
  if (cell.offset !== 0) {
    phrases.push(FIELD_FORMATTERS.offset(cell.offset));
  }
  return phrases;
}

export function formatPageName({ firstBar, lastBar, part }: StepPage): string {
  const bars =
    firstBar === lastBar ? `Bar ${firstBar}` : `Bars ${firstBar}–${lastBar}`;
  return part === null ? bars : `${bars}, part ${part}`;
}
