import type { Kit } from '../score/Score';

/** Balanced for a mix, with the kick under the thumb at the bottom left. */
export const DRUM_KIT: Kit = {
  1: { sound: 'ride', volume: 56, pan: 5 },
  2: { sound: 'crash', volume: 58 },
  3: { sound: 'cowbell', volume: 48, pan: -6 },
  4: { sound: 'low tom', volume: 66, pan: 5 },
  5: { sound: 'high tom', volume: 64, pan: -4 },
  6: { sound: 'shaker', volume: 52, pan: 7 },
  7: { sound: 'closed hat', volume: 60, pan: -3, muteGroup: 1 },
  8: { sound: 'open hat', volume: 56, pan: -3, muteGroup: 1 },
  9: { sound: 'rim', volume: 62, pan: 2 },
  10: { sound: 'dusty kick', volume: 78 },
  11: { sound: 'snare', volume: 74 },
  12: { sound: 'clap', volume: 70 },
};
