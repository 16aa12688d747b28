import type { LogLine } from '../../src/services/DeviceLink';
import { AppError } from '../../src/types/errors';

const KEPT_LINES = 500;

/** Recent requests and failures, in technical words. */
export class ConnectionLog {
  private readonly kept: LogLine[] = [];

  add(text: string): void {
    this.kept.push({ time: new Date().toISOString(), text });
    if (this.kept.length > KEPT_LINES) {
      this.kept.shift();
    }
  }

  addFailure(error: unknown): void {
    this.add(
      error instanceof AppError
        ? `Failed (${error.code}): ${error.detail ?? error.message}`
        : `Failed: ${String(error)}`,
    );
  }

  /** Runs code whose failure must not cut a stream, such as a listener. */
  shield(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.addFailure(error);
    }
  }

  lines(): LogLine[] {
    return [...this.kept];
  }
}
