import { encodeSound } from '../../formats/pcm/encodeSound';
import { measurePeak } from '../../formats/wav/stereoPcm';
import type { FloatAudio } from '../../music/floatAudio';
import { INPUT_SAMPLE_RATE, type InputBlock } from '../../services/AudioInput';
import type { RecordingRecord } from '../../storage/RecordingStore';
import { findUniqueName } from '../../text/uniqueName';
import { Listeners } from '../../types/Listeners';
import type { ByteCount, Frames, Seconds } from '../../types/units';
import { requireFreeSpace } from '../bounce/requireFreeSpace';
import type { Context } from '../Context';
import { BlockQueue } from '../recording/BlockQueue';
import { saveRecording } from './recordings';

export const MAX_RECORDING_DURATION: Seconds = 120;
const MAX_FRAME_COUNT: Frames = MAX_RECORDING_DURATION * INPUT_SAMPLE_RATE;
const STEREO_FRAME_SIZE: ByteCount = 4;

export interface RecorderStatus {
  state: 'idle' | 'starting' | 'recording' | 'saving';
  duration: Seconds;
  /** The peak level of each block so far. */
  peaks: readonly number[];
}

const IDLE_STATUS: RecorderStatus = { state: 'idle', duration: 0, peaks: [] };

type RecorderContext = Pick<
  Context,
  'inputMonitor' | 'recordings' | 'services' | 'sounds'
>;

function isMonoBlock({ left, right }: InputBlock): boolean {
  return left.every((sample, frame) => sample === right[frame]);
}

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
      await requireFreeSpace(
        services.files,
        MAX_FRAME_COUNT * STEREO_FRAME_SIZE,
      );
      await inputMonitor.waitUntilOpen();
      const isStopped = this.getStatus().state !== 'starting';
      const audio = isStopped ? null : await this.captureAudio();
      return audio && (await this.saveAudio(audio));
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

  private async captureAudio(): Promise<FloatAudio | null> {
    const queue = new BlockQueue(
      this.context.inputMonitor,
      this.context.services,
    );
    const left = new Float32Array(MAX_FRAME_COUNT);
    const right = new Float32Array(MAX_FRAME_COUNT);
    let frameCount = 0;
    let isMono = true;
    this.blockQueue = queue;
    this.updateStatus({ state: 'recording' });
    while (frameCount < MAX_FRAME_COUNT) {
      const block = await queue.readBlock();
      if (!block) {
        break;
      }
      const length = Math.min(block.left.length, MAX_FRAME_COUNT - frameCount);
      left.set(block.left.subarray(0, length), frameCount);
      right.set(block.right.subarray(0, length), frameCount);
      frameCount += length;
      isMono &&= isMonoBlock(block);
      this.updateStatus({
        duration: frameCount / INPUT_SAMPLE_RATE,
        peaks: [...this.status.peaks, measurePeak(block)],
      });
    }
    this.stopRecording();
    const channels = (isMono ? [left] : [left, right]).map(samples =>
      samples.subarray(0, frameCount),
    );
    return frameCount > 0 ? { sampleRate: INPUT_SAMPLE_RATE, channels } : null;
  }

  private async saveAudio(audio: FloatAudio): Promise<RecordingRecord> {
    const { recordings, services } = this.context;
    const usedNames = recordings
      .listRecords()
      .map(({ sound }) => sound.info.name);
    const info = { name: findUniqueName('take', usedNames), settings: {} };
    return saveRecording(
      this.context,
      await services.backupCodec.runSteps(encodeSound(audio, info), {}),
    );
  }

  private updateStatus(changes: Partial<RecorderStatus>): void {
    this.status = { ...this.status, ...changes };
    this.changes.emit();
  }
}
