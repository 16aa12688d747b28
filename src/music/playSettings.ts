import type { PadId } from '../types/ids';
import type { Bpm } from '../types/units';
import type { ArpeggioSettings } from './arpeggio/arpeggio';
import type { ChordChoice } from './chords/chords';
import type { Tonality } from './scales';

export interface PlaySettings extends ChordChoice {
  /** 4 is the octave of MIDI note 60. */
  octave: number;
  zoneCount: number;
  isHoldEnabled: boolean;
  /** Null follows the project. */
  tonality: Tonality | null;
  isArpeggioEnabled: boolean;
  arpeggio: ArpeggioSettings;
  /** Null follows the project. */
  tempo: Bpm | null;
  typingVelocity: number;
  typingInversion: number;
  /** Null uses the suggested pad. */
  pad: PadId | null;
}

export const DEFAULT_PLAY_SETTINGS: PlaySettings = {
  triad: 'major',
  extension: null,
  octave: 4,
  zoneCount: 1,
  isHoldEnabled: false,
  tonality: null,
  isArpeggioEnabled: false,
  arpeggio: { mode: 'up', rate: '1/8', octaveCount: 1 },
  tempo: null,
  typingVelocity: 96,
  typingInversion: 0,
  pad: null,
};
