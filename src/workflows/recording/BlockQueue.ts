import type { InputBlock } from '../../services/AudioInput';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../types/work';
import { watchSuspension } from '../watchSuspension';
import type { InputMonitor } from './InputMonitor';

const BLOCK_TIMEOUT_MS = 10_000;

/**
 * Buffers the monitor's blocks for a consumer that awaits the disk. It ends when the audio would
 * have a gap: the input fails, changes or stalls, or a phone suspends the app.
 */
export class BlockQueue {
  private readonly blocks: InputBlock[] = [];
  private readonly subscriptions: Unsubscribe[];
  private resumeReader: (() => void) | null = null;
  private isEnded = false;

  constructor(
    monitor: InputMonitor,
    private readonly services: Pick<Services, 'clock' | 'host'>,
  ) {
    this.subscriptions = [
      monitor.onBlock(block => {
        this.blocks.push(block);
        this.resumeReader?.();
      }),
      monitor.onStatus(() => this.end()),
      watchSuspension(services.host, isSuspended => {
        if (isSuspended) {
          this.end();
        }
      }),
    ];
  }

  /** Resolves with null once the queue has ended and is empty. */
  async readBlock(): Promise<InputBlock | null> {
    if (this.blocks.length === 0 && !this.isEnded) {
      const cancelTimeout = this.services.clock.after(BLOCK_TIMEOUT_MS, () =>
        this.end(),
      );
      await new Promise<void>(resolve => {
        this.resumeReader = resolve;
      });
      cancelTimeout();
    }
    return this.blocks.shift() ?? null;
  }

  /** Returns blocks to the front of the queue. */
  unreadBlocks(blocks: readonly InputBlock[]): void {
    this.blocks.unshift(...blocks);
  }

  end(): void {
    this.isEnded = true;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.resumeReader?.();
  }
}
