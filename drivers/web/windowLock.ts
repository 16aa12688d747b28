import type { LockHolder, WindowLock } from '../../src/services/WindowLock';

const NAME = 'padloft-window';
const WAIT_MS = 500;
/** A window that has neither answered nor let go after this many requests is frozen. */
const MOST_REQUESTS = 10;

type Message = 'handOver' | 'busy';

export function createWindowLock(): WindowLock {
  return new WebWindowLock();
}

class WebWindowLock implements WindowLock {
  private readonly channel = new BroadcastChannel(NAME);
  private held: { holder: LockHolder; letGo(): void } | null = null;
  private wasRefused = false;

  constructor() {
    this.channel.onmessage = event => this.hear(event.data);
  }

  async acquire(holder: LockHolder): Promise<boolean> {
    // A page that has just been reloaded can let go a moment late.
    return (
      (await this.request(holder, { ifAvailable: true })) || this.wait(holder)
    );
  }

  async takeOver(holder: LockHolder): Promise<boolean> {
    this.wasRefused = false;
    for (let requests = 0; requests < MOST_REQUESTS; requests++) {
      this.say('handOver');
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

  private say(message: Message): void {
    this.channel.postMessage(message);
  }

  private hear(message: Message): void {
    if (message === 'busy') {
      this.wasRefused = true;
    } else if (this.held?.holder.isBusy()) {
      this.say('busy');
    } else {
      this.held?.letGo();
    }
  }

  private wait(holder: LockHolder): Promise<boolean> {
    return this.request(holder, { signal: AbortSignal.timeout(WAIT_MS) });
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
        .catch(() => (isGranted ? this.held?.letGo() : resolve(false)));
    });
  }

  private async hold(holder: LockHolder): Promise<void> {
    await new Promise<void>(letGo => {
      this.held = { holder, letGo };
    });
    this.held = null;
    await holder.onLost().catch(console.error);
  }
}
