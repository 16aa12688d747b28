import type { Frames, Hertz, Milliseconds } from '../types/units';
import type { Unsubscribe } from '../types/work';
import type { StereoAudio } from './AudioEngine';

/** `sampler` is the unit's USB audio interface; `system` is the selected `Speaker`, or the platform's default output. */
export type OutputDevice = 'system' | 'sampler';

/** One stream of audio to an output device. Frames count on the device's sample clock. */
export interface AudioSink {
  readonly device: OutputDevice;
  readonly sampleRate: Hertz;
  /** The earliest frame at which `schedule` can still start audio on time. */
  getEarliestFrame(): Frames;
  /** The `Clock` time at which `frame` is audible. It follows the drift between the two clocks. */
  getFrameTime(frame: Frames): Milliseconds;
  /** Copies `audio`, which must be at `sampleRate` and hold at least one frame. */
  schedule(audio: StereoAudio, frame: Frames): void;
  /** Fades out at `frame`, or immediately, and discards the audio scheduled after that. */
  close(frame?: Frames): void;
}

/** A physical output of the platform, such as headphones or an audio interface. */
export interface Speaker {
  id: string;
  name: string;
}

export interface SpeakerSelector {
  /** Empty until `requestDeviceAccess` has succeeded. */
  listSpeakers(): Promise<Speaker[]>;
  onSpeakersChange(listener: () => void): Unsubscribe;
  /** Applies to sinks opened later. They use the default output while `id` is null or not listed. */
  selectSpeaker(id: string | null): void;
}

export interface AudioOutput {
  /** Opens the system output if `preferredDevice` is unavailable. Open sinks are mixed. */
  open(preferredDevice: OutputDevice): Promise<AudioSink>;
  /** Prompts for the permission needed to find the sampler's output. Null where none is needed. */
  requestDeviceAccess: (() => Promise<void>) | null;
  /** Null where only the system can choose the output. */
  speakerSelector: SpeakerSelector | null;
}
