import type { LogLine } from '../../src/services/DeviceLink';
import { AppError } from '../../src/types/errors';

const MAX_LINE_COUNT = 500;

/** Recent requests and failures, in technical words. */
export class ConnectionLog {
  private readonly kept: LogLine[] = [];

  add(text: string): void {
    this.kept.push({ time: new Date().toISOString(), text });
    if (this.kept.length > MAX_LINE_COUNT) {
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
  runLoggingErrors(action: () => void): void {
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
