import {
  encodePcmChunk,
  getFrameSize,
  sliceSamples,
  type PcmFormat,
} from '../../formats/pcm/stereoPcm';
import { INPUT_SAMPLE_RATE } from '../../services/AudioInput';
import type { RecordingRecord } from '../../storage/RecordingStore';
import { Listeners } from '../../types/Listeners';
import type { ByteCount, Frames, Seconds } from '../../types/units';
import type { CoreContext } from '../CoreContext';
import { requireFreeSpace } from '../files/requireFreeSpace';
import { BlockQueue } from '../recording/BlockQueue';
import { newId } from '../stamps';
import { SegmentWriter } from './recordingSegments';
import { saveRecording } from './saveRecording';

export const MAX_RECORDING_DURATION: Seconds = 120;
const MAX_FRAME_COUNT: Frames = MAX_RECORDING_DURATION * INPUT_SAMPLE_RATE;
const PCM_FORMAT: PcmFormat = { bitDepth: 16, gain: 1 };
/** While it is saved, a take is on disk both whole and as segments. */
const REQUIRED_SPACE: ByteCount = 2 * MAX_FRAME_COUNT * getFrameSize(16);

interface RecorderStatus {
  state: 'idle' | 'starting' | 'recording' | 'saving';
  duration: Seconds;
  /** The peak level of each block so far. */
  peaks: readonly number[];
}

const IDLE_STATUS: RecorderStatus = { state: 'idle', duration: 0, peaks: [] };

type RecorderContext = Pick<
  CoreContext,
  'inputMonitor' | 'recordings' | 'saveRetrier' | 'services' | 'sounds'
>;

/** Records the audio input into a stored recording. */
export class SampleRecorder {
  private readonly changes = new Listeners();
  private status = IDLE_STATUS;
  private blockQueue: BlockQueue | null = null;

  readonly onChange = this.changes.add;
  readonly getStatus = (): RecorderStatus => this.status;

  constructor(private readonly context: RecorderContext) {}

  /**
   * Records until `stopRecording`, the length limit or the loss of the input, and stores the take
   * in each case. Resolves with null if no audio arrived or a recording was already running.
   */
  async recordTake(): Promise<RecordingRecord | null> {
    if (this.status.state !== 'idle') {
      return null;
    }
    const { inputMonitor, services } = this.context;
    const releaseInput = inputMonitor.acquire();
    const releaseWakeLock = services.host.stayAwake();
    this.updateStatus({ state: 'starting' });
    try {
      await requireFreeSpace(services.files, REQUIRED_SPACE);
      await inputMonitor.waitUntilOpen();
      const isStopped = this.getStatus().state !== 'starting';
      const id = newId();
      const segments = isStopped ? [] : await this.captureSegments(id);
      return segments.length > 0
        ? await saveRecording(this.context, id, segments)
        : null;
    } finally {
      releaseInput();
      releaseWakeLock();
      this.updateStatus(IDLE_STATUS);
    }
  }

  stopRecording(): void {
    this.blockQueue?.end();
    if (this.status.state !== 'idle') {
      this.updateStatus({ state: 'saving' });
    }
  }

  private async captureSegments(recordingId: string): Promise<Uint8Array[]> {
    const { inputMonitor, services } = this.context;
    const queue = new BlockQueue(inputMonitor, services);
    const writer = new SegmentWriter(services.files, recordingId);
    let frameCount = 0;
    this.blockQueue = queue;
    this.updateStatus({ state: 'recording' });
    while (frameCount < MAX_FRAME_COUNT) {
      const block = await queue.readBlock();
      if (!block) {
        break;
      }
      const samples = sliceSamples(block, 0, MAX_FRAME_COUNT - frameCount);
      const { pcm, peaks } = encodePcmChunk(samples, PCM_FORMAT);
      writer.appendPcm(pcm);
      frameCount += samples.left.length;
      this.updateStatus({
        duration: frameCount / INPUT_SAMPLE_RATE,
        peaks: [...this.status.peaks, Math.max(0, ...peaks)],
      });
    }
    this.stopRecording();
    return writer.close();
  }

  private updateStatus(changes: Partial<RecorderStatus>): void {
    this.status = { ...this.status, ...changes };
    this.changes.emit();
  }
}
