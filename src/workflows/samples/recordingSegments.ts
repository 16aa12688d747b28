import { crcOf, getInt16Samples, joinBytes } from '../../formats/bytes';
import { getFrameSize } from '../../formats/pcm/stereoPcm';
import type { Sound } from '../../music/sound';
import { INPUT_SAMPLE_RATE } from '../../services/AudioInput';
import type { FileStore } from '../../services/FileStore';
import { SerialQueue } from '../../types/SerialQueue';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';

/** Holds each running take as files named `<recording id>.<index>`, of 16-bit stereo PCM. */
const SEGMENT_DIRECTORY = 'recording-segments';
/** One second. */
const SEGMENT_SIZE: ByteCount = INPUT_SAMPLE_RATE * getFrameSize(16);

/** Collects a take in memory, and copies each full segment to disk so that a crash cannot lose it. */
export class SegmentWriter {
  private readonly segments: Uint8Array[] = [];
  private readonly writeQueue = new SerialQueue();
  private pendingBlocks: Uint8Array[] = [];
  private pendingSize: ByteCount = 0;

  constructor(
    private readonly files: FileStore,
    private readonly recordingId: string,
  ) {}

  appendPcm(pcm: Uint8Array): void {
    this.pendingBlocks.push(pcm);
    this.pendingSize += pcm.length;
    if (this.pendingSize >= SEGMENT_SIZE) {
      this.flushSegment();
    }
  }

  /** Resolves with all segments once no write is in flight. */
  async close(): Promise<Uint8Array[]> {
    if (this.pendingSize > 0) {
      this.flushSegment();
    }
    await this.writeQueue.waitUntilIdle();
    return this.segments;
  }

  private flushSegment(): void {
    // Zero-padded, so that the names sort in recording order.
    const index = String(this.segments.length).padStart(4, '0');
    const path = `${SEGMENT_DIRECTORY}/${this.recordingId}.${index}`;
    const segment = joinBytes(this.pendingBlocks);
    this.segments.push(segment);
    this.pendingBlocks = [];
    this.pendingSize = 0;
    // The take is still in memory, and saving it reports a storage failure.
    this.writeQueue
      .enqueue(() => this.files.write(path, segment))
      .catch(() => {});
  }
}

/** Returns the paths of the stored segments, in order, by recording id. */
export async function listSegmentPaths(
  files: FileStore,
): Promise<Map<string, string[]>> {
  const names = (await files.list(SEGMENT_DIRECTORY)).map(({ name }) => name);
  const pathsById = new Map<string, string[]>();
  for (const name of names.sort()) {
    const [recordingId] = name.split('.');
    const paths = pathsById.get(recordingId) ?? [];
    pathsById.set(recordingId, [...paths, `${SEGMENT_DIRECTORY}/${name}`]);
  }
  return pathsById;
}

/** Returns null if the channels of the stereo `pcm` differ. */
function convertToMono(pcm: Uint8Array): Uint8Array | null {
  const stereo = getInt16Samples(pcm);
  const mono = new Int16Array(stereo.length / 2);
  for (let frame = 0; frame < mono.length; frame++) {
    mono[frame] = stereo[2 * frame];
    if (mono[frame] !== stereo[2 * frame + 1]) {
      return null;
    }
  }
  return new Uint8Array(mono.buffer);
}

/** The sound is mono if both channels are equal throughout. */
export function* joinSegments(
  segments: readonly Uint8Array[],
  name: string,
): Steps<Sound> {
  const monoSegments: Uint8Array[] = [];
  for (const segment of segments) {
    const monoSegment = convertToMono(segment);
    if (!monoSegment) {
      break;
    }
    monoSegments.push(monoSegment);
    yield 0;
  }
  const isMono = monoSegments.length === segments.length;
  const parts = isMono ? monoSegments : segments;
  let crc = 0;
  for (const [index, part] of parts.entries()) {
    crc = crcOf(part, crc);
    yield index / parts.length;
  }
  const pcm = joinBytes(parts);
  return {
    name,
    settings: {},
    channels: isMono ? 1 : 2,
    sampleRate: INPUT_SAMPLE_RATE,
    size: pcm.length,
    crc,
    pcm,
  };
}
