import { MAX_ENVELOPE_VALUE } from '../../../music/envelopeTimes';
import type { PlayMode, TimeMode } from '../../../music/project';
import { pitchName } from '../../../music/scales';
import { count } from '../../../text/quantities';
import type { Bars, MidiPitch } from '../../../types/units';

export const PLAY_MODE_LABELS: Record<PlayMode, string> = {
  oneshot: 'One-shot',
  key: 'Key',
  legato: 'Legato',
  loop: 'Loop',
};

export const TIME_MODE_LABELS: Record<TimeMode, string> = {
  off: 'Off',
  tempo: 'BPM',
  bars: 'Bars',
  reverse: 'Reverse',
};

export function formatPan(pan: number): string {
  if (pan === 0) {
    return 'Centre';
  }
  return `${pan < 0 ? 'Left' : 'Right'} ${Math.abs(pan)}`;
}

export function formatSigned(value: number, unit: string): string {
  return `${value > 0 ? '+' : ''}${value} ${unit}`;
}

export function formatMidiChannel(channel: number): string {
  return channel === 0 ? 'None' : String(channel);
}

export function formatMidiNote(pitch: MidiPitch): string {
  return `${pitchName(pitch)} · ${pitch}`;
}

export function formatStretchBars(bars: Bars): string {
  return bars < 1 ? `1/${1 / bars} bar` : count(bars, 'bar');
}

export function formatRelease(release: number): string {
  return release === MAX_ENVELOPE_VALUE ? 'To the end' : String(release);
}
