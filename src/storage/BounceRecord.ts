import type { BitDepth } from '../formats/pcm/stereoPcm';
import type { ScorePassage } from '../music/score';
import type { RenderOutput } from '../services/AudioEngine';
import type { ContentId, Group, PadId } from '../types/ids';
import type { Bars, Bpm, ByteCount, Frames, IsoTime } from '../types/units';
import type { ProjectHome } from './ProjectStore';

export type BounceId = string;
export type BounceTarget = 'pads' | 'groups' | 'stereo';

export interface BounceOptions {
  target: BounceTarget;
  isRealTime: boolean;
  /** `cut` makes every file exactly as long as the passage. */
  ending: 'tails' | 'cut';
  bitDepth: BitDepth;
  /** Rendered bounces only: mixed into a stereo bounce, and otherwise an extra stem. */
  includesEffect: boolean;
}

export type TakeWarning =
  'silent' | 'microphone' | 'clipped' | 'manual' | 'short' | 'interrupted';

/** A stereo WAV file in the `FileStore`. */
export interface WavFileInfo {
  path: string;
  size: ByteCount;
  frameCount: Frames;
  /** Peak amplitude before the gain. */
  sourcePeak: number;
  /** Evenly spaced peaks, as fractions of `sourcePeak`. */
  waveform: number[];
}

export interface Stem {
  /** Unique within its bounce, such as "A7", "Group A" or "Mix". */
  label: string;
  /** Empty unless the stem is one pad. */
  soundName: string;
  group: Group | null;
  pads: readonly PadId[];
  output: RenderOutput;
  /** Only `render` and `take` stems get a file. `supertone` is a take with no unit to record it from. */
  origin: 'render' | 'take' | 'unused' | 'missingSound' | 'supertone';
  /** Not one of the target's 48, 4 or 1 stems. */
  isExtra: boolean;
  file: WavFileInfo | null;
  warnings: TakeWarning[];
}

export interface BounceRecord extends BounceOptions {
  id: BounceId;
  name: string;
  createdAt: IsoTime;
  /** The unit's project that takes are recorded from. Null for a backup or an app-only project. */
  home: ProjectHome | null;
  passage: ScorePassage;
  tempo: Bpm;
  bars: Bars;
  /** The passage's length, without tails. */
  frameCount: Frames;
  stagedEditCount: number;
  /** The one gain applied to every file. Below 1 if the mix or a stem would have clipped. */
  gain: number;
  /** The `Score` as JSON, so that later exports match the audio. */
  score: ContentId;
  stems: Stem[];
}
