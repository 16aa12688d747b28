import equal from 'fast-deep-equal';
import {
  DEFAULT_INTERVALS,
  EXTENSIONS,
  TRIADS,
  type ButtonIntervals,
} from '../../music/chords/chords';
import type { ChordPresetRecord } from '../../storage/ChordPresetStore';
import type { RecordCollection } from '../../storage/RecordCollection';
import { timeNow } from '../stamps';

export function getButtonIntervals(
  presets: readonly ChordPresetRecord[],
): ButtonIntervals {
  const entries = presets.map(({ id, intervals }) => [id, intervals]);
  return { ...DEFAULT_INTERVALS, ...Object.fromEntries(entries) };
}

/** Stores only the buttons that changed, so that the others keep their `updatedAt`. */
export async function saveButtonIntervals(
  presets: RecordCollection<ChordPresetRecord>,
  buttons: ButtonIntervals,
): Promise<void> {
  const stored = getButtonIntervals(presets.listRecords());
  const writes = [...TRIADS, ...EXTENSIONS]
    .filter(id => !equal(buttons[id], stored[id]))
    .map(id =>
      presets.saveRecord({ id, intervals: buttons[id], updatedAt: timeNow() }),
    );
  await Promise.all(writes);
}
