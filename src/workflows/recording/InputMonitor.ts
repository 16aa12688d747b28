import type {
  AudioInput,
  InputBlock,
  InputDevice,
  InputStream,
} from '../../services/AudioInput';
import type { DeviceLink } from '../../services/DeviceLink';
import { AppError, toFailure, type Failure } from '../../types/errors';
import { Listeners } from '../../types/Listeners';
import { SerialQueue } from '../../types/SerialQueue';
import type { Unsubscribe } from '../../types/work';

export type InputStatus =
  | { state: 'closed' | 'opening' | 'denied' }
  | { state: 'open'; device: InputDevice; devices: InputDevice[] }
  | { state: 'failed'; failure: Failure };

/** Shares one input stream between level meters and recorders. It is open while anyone holds it. */
export class InputMonitor {
  private readonly statusChanges = new Listeners<[InputStatus]>();
  private readonly blocks = new Listeners<[InputBlock]>();
  private readonly operationQueue = new SerialQueue();
  private status: InputStatus = { state: 'closed' };
  private stream: InputStream | null = null;
  private selectedDeviceId: string | null = null;
  private holderCount = 0;

  readonly onStatus = this.statusChanges.add;
  readonly onBlock = this.blocks.add;
  readonly getStatus = (): InputStatus => this.status;

  constructor(
    private readonly input: AudioInput,
    private readonly link: Pick<DeviceLink, 'status'>,
  ) {}

  /** Opens the input, asking for permission if needed. Call the result exactly once. */
  acquire(): Unsubscribe {
    this.holderCount += 1;
    if (this.holderCount === 1) {
      this.reopenStream();
    }
    return () => {
      this.holderCount -= 1;
      if (this.holderCount === 0) {
        this.reopenStream();
      }
    };
  }

  selectDevice(deviceId: string | null): Promise<void> {
    this.selectedDeviceId = deviceId;
    return this.reopenStream();
  }

  /** Closes the stream, and opens it again if it is held. A failure goes to the status. */
  reopenStream(): Promise<void> {
    return this.operationQueue.enqueue(async () => {
      const previousStream = this.stream;
      this.stream = null;
      this.setStatus({ state: this.holderCount > 0 ? 'opening' : 'closed' });
      try {
        await previousStream?.close();
        if (this.holderCount > 0) {
          this.setStatus(await this.openStream());
        }
      } catch (error) {
        this.setStatus({ state: 'failed', failure: toFailure(error) });
      }
    });
  }

  /** Rejects if the held input could not be opened. */
  async waitUntilOpen(): Promise<InputDevice> {
    await this.operationQueue.waitUntilIdle();
    const { status } = this;
    if (status.state === 'open') {
      return status.device;
    }
    const message =
      status.state === 'failed'
        ? status.failure.message
        : 'Allow Padloft to use the microphone, then try again.';
    throw new AppError('audio', message);
  }

  private async openStream(): Promise<InputStatus> {
    const isGranted =
      (await this.input.getPermission()) === 'granted' ||
      (await this.input.requestPermission()) === 'granted';
    if (!isGranted) {
      return { state: 'denied' };
    }
    const devices = await this.input.listDevices();
    const device = this.chooseDevice(devices);
    this.stream = await this.input.open(device?.id ?? null, {
      onBlock: block => this.blocks.emit(block),
      onError: error =>
        this.setStatus({ state: 'failed', failure: toFailure(error) }),
    });
    return { state: 'open', device: this.stream.device, devices };
  }

  /** The user's selection, or else the connected unit's USB audio. */
  private chooseDevice(
    devices: readonly InputDevice[],
  ): InputDevice | undefined {
    const link = this.link.status();
    return (
      devices.find(({ id }) => id === this.selectedDeviceId) ??
      devices.find(
        ({ name }) =>
          link.state === 'connected' && name.includes(link.unit.product),
      )
    );
  }

  private setStatus(status: InputStatus): void {
    this.status = status;
    this.statusChanges.emit(status);
  }
}
