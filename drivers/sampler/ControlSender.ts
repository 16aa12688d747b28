import { clamp } from '../../src/music/limits';
import type { ControlChange } from '../../src/services/DeviceLink';
import type { MidiPort } from '../../src/services/MidiAccess';

const CONTROL_CHANGE = 0xb0;
const PITCH_BEND = 0xe0;
const MODULATION_CONTROLLER = 1;
const MAX_DATA_BYTE = 0x7f;
const BEND_CENTER = 0x2000;
const MAX_BEND = 0x3fff;

function encodeControl({ control, channel, value }: ControlChange): Uint8Array {
  const channelBits = (channel - 1) & 0x0f;
  if (control === 'modulation') {
    const depth = clamp(Math.round(value * MAX_DATA_BYTE), 0, MAX_DATA_BYTE);
    return Uint8Array.of(
      CONTROL_CHANGE | channelBits,
      MODULATION_CONTROLLER,
      depth,
    );
  }
  const bend = clamp(Math.round((value + 1) * BEND_CENTER), 0, MAX_BEND);
  return Uint8Array.of(
    PITCH_BEND | channelBits,
    bend & MAX_DATA_BYTE,
    bend >> 7,
  );
}

/** Sends pitch bend and modulation, and tracks the non-zero ones so that they can be reset. */
export class ControlSender {
  private readonly activeControls = new Map<string, ControlChange>();

  constructor(private readonly port: Pick<MidiPort, 'send'>) {}

  sendControl(change: ControlChange): void {
    const key = `${change.channel} ${change.control}`;
    if (change.value === 0) {
      this.activeControls.delete(key);
    } else {
      this.activeControls.set(key, change);
    }
    this.port.send(encodeControl(change));
  }

  resetControls(): void {
    for (const change of [...this.activeControls.values()]) {
      this.sendControl({ ...change, value: 0 });
    }
  }
}
