import {
  encodePcmChunk,
  type PcmChunk,
  type PcmFormat,
} from '../../../src/formats/pcm/stereoPcm';
import type { ByteCount, Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { flattenLayers, type SliceLayers } from '../layers';
import { getSliceKey } from '../render/layerKeys';
import { NO_PROGRESS } from '../render/progress';
import type { Renderer } from '../render/Renderer';
import { ScratchBuffer } from '../stereo';

const BATCH_FRAME_COUNT: Frames = 2 ** 20;
/** A repeated slice costs little more than yielding does. */
const REPEATS_PER_STEP = 4;
/** The most PCM that the reader is asked to retain for repeats. */
const RETENTION_BUDGET: ByteCount = 32 * 1024 * 1024;

/** A new chunk, or the index of a retained one among all retained so far. */
export type ChunkMessage = { chunk: PcmChunk; isRetained: boolean } | number;

/** Encodes a render slice by slice. A slice that repeats is mixed, encoded and transferred only once. */
export class PcmEncoder {
  private readonly scratch = new ScratchBuffer();
  private readonly chunkIndexesByKey = new Map<string, number>();
  private retainedSize: ByteCount = 0;

  constructor(
    readonly renderer: Renderer,
    private readonly format: PcmFormat,
  ) {}

  /** Empty at the end of the render. */
  *readBatch(): Steps<ChunkMessage[]> {
    const messages: ChunkMessage[] = [];
    let frameCount = 0;
    while (frameCount < BATCH_FRAME_COUNT) {
      const slice = yield* this.renderer.readLayers();
      if (!slice) {
        break;
      }
      const message = this.encodeSlice(slice);
      messages.push(message);
      frameCount += slice.to - slice.from;
      const isRepeat = typeof message === 'number';
      if (!isRepeat || messages.length % REPEATS_PER_STEP === 0) {
        yield NO_PROGRESS;
      }
    }
    return messages;
  }

  private encodeSlice(slice: SliceLayers): ChunkMessage {
    const key = getSliceKey(slice);
    const chunkIndex = this.chunkIndexesByKey.get(key);
    if (chunkIndex !== undefined) {
      return chunkIndex;
    }
    const audio = flattenLayers(slice.layers, slice, this.scratch);
    const chunk = encodePcmChunk(audio, this.format);
    const isRetained = this.retainedSize + chunk.pcm.length <= RETENTION_BUDGET;
    if (isRetained) {
      this.retainedSize += chunk.pcm.length;
      this.chunkIndexesByKey.set(key, this.chunkIndexesByKey.size);
    }
    return { chunk, isRetained };
  }
}
