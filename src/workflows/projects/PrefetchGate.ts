import type { Unsubscribe } from '../../types/work';

/** Defers the background reads of a unit's other projects. A read cannot be interrupted, so it would delay a mute. */
export class PrefetchGate {
  private readonly pauses = new Set<symbol>();
  private readonly demands = new Set<symbol>();
  private readonly resolvers: (() => void)[] = [];

  /** Closes the gate until the result is called. */
  readonly pauseReads = (): Unsubscribe => this.addToken(this.pauses);

  /** Overrides every pause until the result is called, for a view that lists all projects. */
  readonly demandReads = (): Unsubscribe => this.addToken(this.demands);

  waitUntilOpen(): Promise<void> {
    return new Promise(resolve => {
      this.resolvers.push(resolve);
      this.resolveIfOpen();
    });
  }

  private addToken(tokens: Set<symbol>): Unsubscribe {
    const token = Symbol();
    tokens.add(token);
    this.resolveIfOpen();
    return () => {
      tokens.delete(token);
      this.resolveIfOpen();
    };
  }

  private resolveIfOpen(): void {
    if (this.pauses.size === 0 || this.demands.size > 0) {
      this.resolvers.splice(0).forEach(resolve => resolve());
    }
  }
}
