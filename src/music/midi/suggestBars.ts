import type { Bars } from '../../types/units';
import {
  getLastBar,
  getPlayedBars,
  type BarSelection,
  type MidiSong,
  type MidiTrack,
} from './midiSong';

/** A file of up to this many bars is selected whole. */
const MAX_LOOP_BARS: Bars = 16;

const DEFAULT_EXCERPT_BARS: Bars = 8;

export function suggestBars(
  song: MidiSong,
  tracks: readonly MidiTrack[],
): BarSelection {
  const lastBar = getLastBar(song);
  if (lastBar <= MAX_LOOP_BARS) {
    return { firstBar: 1, barCount: lastBar };
  }
  const { firstBar, barCount } = getPlayedBars(song, tracks);
  return { firstBar, barCount: Math.min(barCount, DEFAULT_EXCERPT_BARS) };
}
