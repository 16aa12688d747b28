import type { MidiPort } from '../../src/services/MidiAccess';
import { AppError } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { ByteCount, Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import {
  createDisconnectedError,
  createRestartError,
  createNoAnswerError,
  createRefusedError,
} from './failures';
import type { LinkContext } from './LinkContext';
import { parseEvent, type FileEvent } from './wire/events';
import {
  decodeFrame,
  encodeRequest,
  ID_COUNT,
  IDENTITY_REQUEST,
  longestBody,
  STATUS_DONE,
  STATUS_STILL_WORKING,
  type Frame,
  type Reply,
  type Request,
} from './wire/frames';
import { MidiReader } from './wire/MidiReader';
import { parseFrameLimit, readText } from './wire/replies';
import { start } from './wire/requests';

export const IDENTITY_TIMEOUT: Milliseconds = 400;
const QUICK_TIMEOUT: Milliseconds = 3000;
const SLOW_TIMEOUT: Milliseconds = 15000;
// After the app itself has stalled, a timer can fire ahead of a reply that came in time.
const TIMEOUT_GRACE_PERIOD: Milliseconds = 100;
const USUAL_FRAME_LIMIT: ByteCount = 512;

interface PendingRequest {
  /** Null while the unit's identity is awaited. */
  id: number | null;
  resolve(body: Uint8Array): void;
  reject(error: AppError): void;
}

/** One open port: a request at a time, and whatever the device sends by itself. */
export class Channel {
  readonly events = new Listeners<[FileEvent]>();
  readonly realTime = new Listeners<[number, Milliseconds]>();
  /** The firmware has failed. The port stays open, but nothing more is sent. */
  readonly faults = new Listeners<[AppError]>();
  readonly closes = new Listeners<[AppError]>();
  /** As the identity reply gave it. */
  sku = '';
  longestBody = longestBody(USUAL_FRAME_LIMIT);
  isClosed = false;

  private product = 0;
  private lastId: number;
  private pendingRequest: PendingRequest | null = null;
  private cancelTimeout: Unsubscribe | null = null;
  private stoppedBy: AppError | null = null;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly context: LinkContext,
    readonly deviceId: string,
    private readonly port: MidiPort,
  ) {
    // A late reply to an earlier connection must not pass for an answer to this one.
    this.lastId = Math.floor(context.clock.now()) % ID_COUNT;
    const { log, midi } = context;
    const reader = new MidiReader({
      sysex: message =>
        log.runLoggingErrors(() => this.receive(decodeFrame(message))),
      realTime: (byte, at) =>
        log.runLoggingErrors(() => this.realTime.emit(byte, at)),
      note: note => log.runLoggingErrors(() => this.events.emit(note)),
    });
    this.subscriptions = [
      port.onBytes((bytes, at) => reader.read(bytes, at)),
      midi.onDevicesChanged(devices => {
        if (!devices.some(device => device.id === deviceId)) {
          this.close();
        }
      }),
    ];
  }

  /** Rejects with `noAnswer` unless the device is a sampler of this family. */
  async identify(): Promise<void> {
    await this.exchange(IDENTITY_REQUEST, null, IDENTITY_TIMEOUT);
  }

  /** Readies the unit for file commands, and subscribes to its events. */
  async start(): Promise<void> {
    const frameLimit = parseFrameLimit(await this.request(start()));
    this.longestBody = longestBody(frameLimit);
  }

  fits(request: Request): boolean {
    return request.body.length <= this.longestBody;
  }

  /** Resolves with the reply's body. Nothing is ever sent twice. */
  request(request: Request): Promise<Uint8Array> {
    if (!this.fits(request)) {
      const message = 'That is more than the sampler can take at once.';
      return Promise.reject(new AppError('limit', message, request.label));
    }
    if (request.label && !this.stoppedBy) {
      this.context.log.add(request.label);
    }
    this.lastId = (this.lastId + 1) % ID_COUNT;
    return this.exchange(
      encodeRequest(this.product, this.lastId, request),
      this.lastId,
      request.isSlow ? SLOW_TIMEOUT : QUICK_TIMEOUT,
    );
  }

  send(bytes: Uint8Array, at?: Milliseconds): void {
    if (this.stoppedBy) {
      return;
    }
    try {
      this.port.send(bytes, at);
    } catch (error) {
      this.context.log.addFailure(error);
      this.close();
    }
  }

  throwIfStopped(): void {
    if (this.stoppedBy) {
      throw this.stoppedBy;
    }
  }

  close(reason: AppError = createDisconnectedError()): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.stop(reason);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.context.log.runLoggingErrors(() => this.port.close());
    this.closes.emit(reason);
  }

  private stop(reason: AppError): void {
    this.stoppedBy = reason;
    this.takePendingRequest()?.reject(reason);
  }

  private exchange(
    frame: Uint8Array,
    id: number | null,
    timeout: Milliseconds,
  ): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      this.throwIfStopped();
      this.pendingRequest = { id, resolve, reject };
      this.startTimeout(timeout);
      this.send(frame);
    });
  }

  private startTimeout(timeout: Milliseconds): void {
    const { clock } = this.context;
    this.cancelTimeout?.();
    this.cancelTimeout = clock.after(timeout, () => {
      this.cancelTimeout = clock.after(TIMEOUT_GRACE_PERIOD, () => {
        this.takePendingRequest()?.reject(
          createNoAnswerError(`No reply in ${timeout} ms`),
        );
      });
    });
  }

  private takePendingRequest(): PendingRequest | null {
    const { pendingRequest } = this;
    this.pendingRequest = null;
    this.cancelTimeout?.();
    this.cancelTimeout = null;
    return pendingRequest;
  }

  private receive(frame: Frame | null): void {
    if (!frame || this.stoppedBy) {
      return;
    }
    if (frame.kind === 'reply') {
      this.receiveReply(frame);
    } else if (frame.kind === 'event') {
      const event = parseEvent(frame.body);
      if (event) {
        this.events.emit(event);
      }
    } else if (frame.kind === 'log') {
      const fault = createRestartError('firmwareFault');
      this.context.log.add(`Log frame from the firmware: ${frame.text}`);
      this.stop(fault);
      this.faults.emit(fault);
    } else if (this.pendingRequest?.id === null) {
      this.product = frame.product;
      this.sku = frame.sku;
      this.takePendingRequest()?.resolve(new Uint8Array(0));
    }
  }

  private receiveReply({ id, status, body }: Reply): void {
    if (this.pendingRequest?.id !== id) {
      this.context.log.add(`Ignored reply ${id}: late, or another program's`);
    } else if (status === STATUS_STILL_WORKING) {
      this.startTimeout(SLOW_TIMEOUT);
    } else if (status === STATUS_DONE) {
      this.takePendingRequest()?.resolve(body);
    } else {
      const reason = `Status ${status}: ${readText(body)}`;
      this.takePendingRequest()?.reject(createRefusedError(reason));
    }
  }
}
