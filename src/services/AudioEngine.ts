import type { PcmChunk, PcmFormat } from '../formats/pcm/stereoPcm';
import type { FloatAudio } from '../music/floatAudio';
import type { DetectedKey, Onset, Stems } from '../music/processing/analysis';
import type { AudioOperation } from '../music/processing/operations';
import type { Project } from '../music/project';
import type { Sound } from '../music/sound';
import type { Passage } from '../music/timeline';
import type { PadId, Slot } from '../types/ids';
import type { Frames, Hertz, Ticks } from '../types/units';
import type { WorkOptions } from '../types/work';

/** A sound is sent to the engine once for as long as its `pcm` is the same array. */
export type SoundsBySlot = ReadonlyMap<Slot, Sound>;

/** What may change while a render runs. */
export interface RenderContent {
  project: Project;
  sounds: SoundsBySlot;
  /** The pads to hear; `ALL_PADS` is the mix. The others still choke and duck. */
  pads: readonly PadId[];
}

/**
 * - `speaker`: with the send effect, and rounded off so that it never passes full scale.
 * - `withEffect`: the same without the rounding. It is `dry` plus `effectReturn`.
 * - `dry`: faders and sidechain, but no effect. Renders of pads sum to their mix.
 * - `effectReturn`: only what the send effect changes.
 */
export type RenderOutput = 'speaker' | 'withEffect' | 'dry' | 'effectReturn';

export type RenderEnding =
  /** Goes on past the passage until its last sound has died away. */
  | { kind: 'tails' }
  /** Stops on the passage's last frame. */
  | { kind: 'cut' }
  /** Never ends, and sounds ring over the loop point. The range defaults to the whole passage. */
  | { kind: 'loop'; from?: Ticks; to?: Ticks };

export interface RenderRequest extends RenderContent {
  passage: Passage;
  sampleRate: Hertz;
  output: RenderOutput;
  ending: RenderEnding;
  /** Where to begin, if not at the passage's or the loop's start. Notes already ringing there are heard. */
  startTick?: Ticks;
  /** Plays Supertone pads on a plain tone instead of leaving them out. */
  plainSupertone?: boolean;
}

export interface StereoAudio {
  left: Float32Array;
  right: Float32Array;
}

/** The caller owns the arrays. A block never spans the loop point. */
export interface RenderedBlock extends StereoAudio {
  /** Where in the passage the first frame falls, with a fraction. Tails count on past the end. */
  tick: Ticks;
}

/** A wanted pad that plays in the passage, but not with its real sound. */
export interface UnrenderedPad extends PadId {
  slot: Slot;
  cause: 'supertone' | 'missingSound';
}

/** Nothing is rendered until it is read, so memory stays flat however long the song is. */
export interface RenderStream {
  /** From the start tick to the passage's end, without tails. Infinity for a loop. */
  readonly length: Frames;
  /** Known before the first read, and kept up to date by `update`. */
  readonly unrendered: readonly UnrenderedPad[];
  /**
   * The next `frames` frames (fewer at the loop point and the end, and at most 2¹⁸), or null at
   * the end. Calls may overlap and are answered in order. Fails with the code `cancelled` once
   * the signal is aborted.
   */
  read(frames?: Frames): Promise<RenderedBlock | null>;
  /** Gives up a block's arrays, so that a later read need not allocate. The caller must not use them again. */
  recycleBlock(block: StereoAudio): void;
  /**
   * Applies, without a click, to all that is not rendered yet: within a sixth of a second of
   * where the last read ended. The place in the passage is kept.
   */
  update(changes: Partial<RenderContent>): void;
  /** Frees a stream that was not read to its end. Pending and later reads give null. */
  close(): void;
}

/** A render to a file. `output` must not be `speaker`, and `ending` must not be a loop. */
export interface PcmRequest extends RenderRequest {
  format: PcmFormat;
  /** Receives the audio in order, one call at a time. Repeated audio is the same chunk again, so chunks are read-only. */
  writeChunks(chunks: readonly PcmChunk[]): Promise<void>;
}

export interface RenderMeasurement {
  /** The largest absolute sample value. */
  peak: number;
  /** With tails, if the request keeps them. */
  frameCount: Frames;
}

export interface AudioEngine {
  render(request: RenderRequest, options?: WorkOptions): RenderStream;
  /** Gives the samples of `render` as integers, at a fraction of its cost for a few pads or repeated bars. */
  renderPcm(request: PcmRequest, options?: WorkOptions): Promise<void>;
  /** Measures what `renderPcm` would encode, without transferring any audio. */
  measureRender(
    request: RenderRequest,
    options?: WorkOptions,
  ): Promise<RenderMeasurement>;
  /**
   * Applies `operations` in order and returns new arrays; `audio` is unchanged. If they include an
   * effect and the result exceeds full scale, it is normalized instead of being left to clip.
   */
  applyEffect(
    audio: FloatAudio,
    operations: readonly AudioOperation[],
    options?: WorkOptions,
  ): Promise<FloatAudio>;
  detectKey(audio: FloatAudio, options?: WorkOptions): Promise<DetectedKey>;
  /** Every candidate onset in ascending order, including weak ones, for the caller to filter by strength. */
  detectOnsets(audio: FloatAudio, options?: WorkOptions): Promise<Onset[]>;
  /** An estimate by signal processing. It is most accurate for stereo audio. */
  extractStems(audio: FloatAudio, options?: WorkOptions): Promise<Stems>;
}
