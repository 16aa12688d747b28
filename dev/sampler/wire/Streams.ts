import type { Milliseconds } from '../../../src/types/units';
import { crashUnless } from '../objections';
import type { Program } from './UsbSocket';

interface OpenStream {
  owner: Program;
  nodeId: number;
  nextPage: number;
}

interface Download extends OpenStream {
  kind: 'read';
  bytes: Uint8Array;
  pageTime: Milliseconds;
}

export interface Upload extends OpenStream {
  kind: 'write' | 'metadata';
  /** As large as the host promised. */
  buffer: Uint8Array;
  received: number;
  store(bytes: Uint8Array): void;
  leaveUnfinished?(bytes: Uint8Array): void;
}

/** The one stream that a unit can have open. */
export class Streams {
  /** A stream was cut short since the unit was switched on. */
  wasCut = false;

  private current: Download | Upload | null = null;
  private mayBeDropped = false;

  /** A stream that its program must still finish. */
  get active(): OpenStream | null {
    return this.mayBeDropped ? null : this.current;
  }

  /** Comes before any work on a request to open a stream. */
  makeWay(): void {
    crashUnless(!this.active, 'a stream was opened before the last one ended');
    this.cut();
  }

  open(stream: Download | Upload): void {
    this.current = stream;
    this.mayBeDropped = false;
  }

  turnReadPage(page: number): Download {
    crashUnless(this.current?.kind === 'read', 'a read went past the end');
    return this.turn(this.current, page);
  }

  turnWritePage(kind: Upload['kind'], page: number): Upload {
    const stream = this.current;
    crashUnless(stream?.kind === kind, 'a page was written to no open file');
    return this.turn(stream, page);
  }

  close(): void {
    this.current = null;
  }

  /** A message was lost or is late, so the host is not to blame if it gives the stream up. */
  excuse(): void {
    this.mayBeDropped = true;
  }

  cutIfOwnedBy(program: Program): void {
    if (this.current?.owner === program) {
      this.cut();
    }
  }

  /** Whether writing is unsafe, counting a stream that the host has given up. */
  get isSpoiled(): boolean {
    return this.wasCut || (this.current !== null && this.mayBeDropped);
  }

  cut(): void {
    const stream = this.current;
    if (stream) {
      this.close();
      this.wasCut = true;
      if (stream.kind !== 'read') {
        stream.leaveUnfinished?.(stream.buffer.subarray(0, stream.received));
      }
    }
  }

  private turn<Stream extends OpenStream>(
    stream: Stream,
    page: number,
  ): Stream {
    const due = stream.nextPage & 0xffff;
    crashUnless(page === due, `page ${page} came when page ${due} was due`);
    stream.nextPage += 1;
    this.mayBeDropped = false;
    return stream;
  }
}
