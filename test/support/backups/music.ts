import type { BackupContents } from '../../../src/music/backup';
import type { Pattern } from '../../../src/music/project';
import { note, padsWith, projectWith, scene } from '../projects/builders';
import { noiseSound } from './sounds';

/** One bar in which a pad is hit on these ticks. */
export function hits(pad: number, ...ticks: number[]): Pattern {
  return { bars: 1, events: ticks.map(tick => note({ pad, tick })) };
}

export const KICK = noiseSound(1, { name: 'kick' });
export const SNARE = noiseSound(2, { name: 'snare' });
export const BASS = noiseSound(3, { name: 'bass' });
export const VOICE = noiseSound(4, { name: 'voice' });

export const KICK_PAD = { group: 'A', pad: 1 } as const;
export const SNARE_PAD = { group: 'A', pad: 2 } as const;

/** Kick on A7, snare on A8, bass on B7. Scenes 2 and 3 share the snare's pattern, A02. */
export const BEAT = projectWith({
  pads: padsWith({
    A: { 1: { slot: 1 }, 2: { slot: 100 } },
    B: { 1: { slot: 400 } },
  }),
  patterns: {
    A01: hits(1, 0, 192),
    A02: hits(2, 96, 288),
    B01: hits(1, 0),
    B02: hits(1, 48),
  },
  scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1]), scene([2, 2, 1, 1])],
  song: [1, 2, 3],
});

export const BEAT_BACKUP: BackupContents = {
  model: 'ep133',
  projects: { 1: BEAT },
  sounds: { 1: KICK, 100: SNARE, 400: BASS },
};
