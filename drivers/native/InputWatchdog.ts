import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';

const POLL_INTERVAL: Milliseconds = 250;
/** Counted in polls, not in time, so that a blocked JavaScript thread does not look like a stall. */
const STALL_POLL_COUNT = 4;

interface Options {
  clock: Clock;
  deviceId: string;
  getRoutedDeviceId(): Promise<string | undefined>;
  onLost(detail: string): void;
}

/**
 * Detects what react-native-audio-api's recorder does not report: it continues on the microphone
 * when its device is unplugged, and pauses for the length of an interruption such as a call.
 */
export class InputWatchdog {
  /** Null until the first block, because a device can take seconds to start. */
  private pollsSinceBlock: number | null = null;
  private cancelPoll: Unsubscribe | null = null;
  private isStopped = false;

  constructor(private readonly options: Options) {
    this.schedulePoll();
  }

  recordBlock(): void {
    this.pollsSinceBlock = 0;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelPoll?.();
  }

  private schedulePoll(): void {
    this.cancelPoll = this.options.clock.after(POLL_INTERVAL, () =>
      this.pollInput(),
    );
  }

  private async pollInput(): Promise<void> {
    const fault = await this.findFault().catch(String);
    if (this.isStopped) {
      return;
    }
    if (fault === null) {
      this.schedulePoll();
    } else {
      this.options.onLost(fault);
    }
  }

  private async findFault(): Promise<string | null> {
    const { deviceId, getRoutedDeviceId } = this.options;
    if (this.pollsSinceBlock !== null) {
      this.pollsSinceBlock += 1;
    }
    if (this.pollsSinceBlock === STALL_POLL_COUNT) {
      return `Input ${deviceId} delivered no block in ${STALL_POLL_COUNT} polls`;
    }
    const routedDeviceId = await getRoutedDeviceId();
    return routedDeviceId === deviceId
      ? null
      : `The routed input changed from ${deviceId} to ${routedDeviceId}`;
  }
}
