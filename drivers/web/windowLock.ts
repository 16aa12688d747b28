import type { LockHolder, WindowLock } from '../../src/services/WindowLock';

const NAME = 'padloft-window';
const REQUEST_TIMEOUT_MS = 500;
/** A window that has neither answered nor let go after this many requests is frozen. */
const MAX_REQUEST_COUNT = 10;

type Message = 'handOver' | 'busy';

export function createWindowLock(): WindowLock {
  return new WebWindowLock();
}

class WebWindowLock implements WindowLock {
  private readonly channel = new BroadcastChannel(NAME);
  private held: { holder: LockHolder; release(): void } | null = null;
  private wasRefused = false;

  constructor() {
    this.channel.onmessage = event => this.handleMessage(event.data);
  }

  async acquire(holder: LockHolder): Promise<boolean> {
    // A page that has just been reloaded can let go a moment late.
    return (
      (await this.request(holder, { ifAvailable: true })) || this.wait(holder)
    );
  }

  async takeOver(holder: LockHolder): Promise<boolean> {
    this.wasRefused = false;
    for (let requests = 0; requests < MAX_REQUEST_COUNT; requests++) {
      this.sendMessage('handOver');
      // A second press may have won the lock in the meantime.
      if ((await this.wait(holder)) || this.held) {
        return true;
      }
      if (this.wasRefused) {
        return false;
      }
    }
    return this.request(holder, { steal: true });
  }

  private sendMessage(message: Message): void {
    this.channel.postMessage(message);
  }

  private handleMessage(message: Message): void {
    if (message === 'busy') {
      this.wasRefused = true;
    } else if (this.held?.holder.isBusy()) {
      this.sendMessage('busy');
    } else {
      this.held?.release();
    }
  }

  private wait(holder: LockHolder): Promise<boolean> {
    return this.request(holder, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  /** Says whether the lock was granted, and goes on holding it. */
  private request(holder: LockHolder, options: LockOptions): Promise<boolean> {
    return new Promise(resolve => {
      let isGranted = false;
      navigator.locks
        .request(NAME, options, async lock => {
          isGranted = lock !== null;
          resolve(isGranted);
          if (isGranted) {
            await this.hold(holder);
          }
        })
        // Either another window has taken the lock, or the wait ran out.
        .catch(() => (isGranted ? this.held?.release() : resolve(false)));
    });
  }

  private async hold(holder: LockHolder): Promise<void> {
    await new Promise<void>(release => {
      this.held = { holder, release };
    });
    this.held = null;
    await holder.onLost().catch(console.error);
  }
}
