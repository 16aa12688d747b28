import type {
  MidiAccess,
  MidiDevice,
  MidiPort,
} from '../../src/services/MidiAccess';
import { Listeners } from '../../src/types/Listeners';
import type { Unsubscribe } from '../../src/types/work';
import { FakeCable } from '../sampler/FakeCable';

/** Forwards to a `MidiAccess` that can be replaced. Calls wait until the source has loaded. */
export class SwitchableMidi implements MidiAccess {
  private readonly changes = new Listeners<[MidiDevice[]]>();
  private source: Promise<MidiAccess> = Promise.resolve(new FakeCable());
  private unsubscribe: Unsubscribe | null = null;

  readonly onDevicesChanged = this.changes.add;

  async setSource(source: Promise<MidiAccess>): Promise<void> {
    this.unsubscribe?.();
    this.source = source;
    const midi = await source;
    this.unsubscribe = midi.onDevicesChanged(devices =>
      this.changes.emit(devices),
    );
  }

  async list(): Promise<MidiDevice[]> {
    return (await this.source).list();
  }

  async open(id: string): Promise<MidiPort> {
    return (await this.source).open(id);
  }
}
