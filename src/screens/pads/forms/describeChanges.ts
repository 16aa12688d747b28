import { FIELD_NAMES } from '../../../music/compare/comparePads';
import { listFields } from '../../../music/padEdits/padUpdates';
import type { Pad } from '../../../music/project';
import { listed } from '../../../text/quantities';

const FORM_FIELD_NAMES = {
  ...FIELD_NAMES,
  trimStart: 'trim',
  trimLength: 'trim',
  timeMode: 'time-stretch',
  root: 'MIDI note',
};

/** Such as "volume, pan and MIDI note". */
export function formatFieldList(fields: readonly (keyof Pad)[]): string {
  return listed([...new Set(fields.map(field => FORM_FIELD_NAMES[field]))]);
}

/** What saving `changes` will do, or undefined if there are none. */
export function describeChanges(changes: Partial<Pad>): string | undefined {
  const fields = listFields(changes);
  return fields.length > 0
    ? `Changes only ${formatFieldList(fields)}.`
    : undefined;
}

export const PLAYBACK_STOP_HINT = 'Playback stops for a moment.';
