import type { FrameRange } from '../../music/frameRange';
import type { Project } from '../../music/project';
import type { Sound } from '../../music/sound';
import type { Passage } from '../../music/timeline';
import type { SoundsBySlot, StereoAudio } from '../../services/AudioEngine';
import type { PadId } from '../../types/ids';
import type { Frames, Hertz, MidiPitch, Ticks } from '../../types/units';
import type { WorkOptions } from '../../types/work';

export type { FrameRange };

/** Random-access audio at any sample rate, such as a long WAV file on disk. */
export interface FrameSource {
  sampleRate: Hertz;
  frameCount: Frames;
  /** The range always lies within the source. Mono audio may use one array for both sides. */
  readFrames(startFrame: Frames, frameCount: Frames): Promise<StereoAudio>;
}

export interface PadPlayable {
  kind: 'pad';
  project: Project;
  pad: PadId;
  sounds: SoundsBySlot;
  /** Defaults to the pad's root. */
  pitch?: MidiPitch;
  /** Defaults to the maximum. */
  velocity?: number;
  /** How long the note is held. Defaults to the length of the trimmed sound. */
  length?: Ticks;
}

export interface PassagePlayable {
  kind: 'passage';
  project: Project;
  passage: Passage;
  sounds: SoundsBySlot;
  /** Defaults to all pads. */
  pads?: readonly PadId[];
}

export type Playable =
  | { kind: 'sound'; sound: Sound; range?: FrameRange }
  | {
      kind: 'audio';
      /** One or two channels of samples from -1 to 1. */
      audio: { sampleRate: Hertz; channels: readonly Float32Array[] };
      range?: FrameRange;
    }
  | { kind: 'frames'; source: FrameSource; range?: FrameRange }
  | PadPlayable
  | PassagePlayable;

/** `options.signal` aborts when playback is stopped, and `options.onProgress` feeds the loading state. */
export type LoadPlayable = (
  options: Required<WorkOptions>,
) => Playable | Promise<Playable>;
