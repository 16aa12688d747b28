import isEqual from 'fast-deep-equal';
import type {
  MidiAccess,
  MidiDevice,
  MidiPort,
} from '../../src/services/MidiAccess';
import { AppError } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import { pairPorts, type MidiPair } from './midiPairs';

const DENIALS = ['NotAllowedError', 'SecurityError'];

async function requestAccess(): Promise<MIDIAccess> {
  if (!navigator.requestMIDIAccess) {
    throw new AppError(
      'midiUnsupported',
      'This browser cannot talk to MIDI devices. Open Padloft in Chrome or Edge to connect a sampler.',
    );
  }
  try {
    return await navigator.requestMIDIAccess({ sysex: true });
  } catch (error) {
    if (error instanceof DOMException && DENIALS.includes(error.name)) {
      throw new AppError(
        'midiDenied',
        "Padloft is not allowed to use MIDI devices. Allow them in the browser's settings for this site, then connect again.",
        String(error),
      );
    }
    throw new AppError(
      'midiUnsupported',
      'The browser could not start MIDI on this computer. Restart the browser and connect again.',
      String(error),
    );
  }
}

/** Web MIDI's times are `performance.now()`, which is the app's clock too. */
async function openPort({ input, output }: MidiPair): Promise<MidiPort> {
  const listeners = new Listeners<[Uint8Array, Milliseconds]>();
  const close = (): void => {
    input.onmidimessage = null;
    Promise.allSettled([input.close(), output.close()]);
  };
  try {
    await input.open();
    await output.open();
  } catch (error) {
    close();
    const message = 'Another app is using this device. Close it and try again.';
    throw new AppError('noAnswer', message, String(error));
  }
  input.onmidimessage = ({ data, timeStamp }) => {
    if (data) {
      listeners.emit(data, timeStamp);
    }
  };
  return {
    send(bytes, at) {
      if (output.state === 'connected') {
        output.send(bytes, at);
      }
    },
    onBytes: listeners.add,
    close,
  };
}

/** The browser's MIDI devices. Permission is asked for at the first `list()`, not before. */
export function createWebMidi(): MidiAccess {
  const changes = new Listeners<[MidiDevice[]]>();
  let granted: Promise<void> | null = null;
  let pairs: MidiPair[] = [];

  const devices = (): MidiDevice[] =>
    pairs.map(({ id, name }) => ({ id, name }));

  function follow(access: MIDIAccess): void {
    pairs = pairPorts(access, pairs);
    access.onstatechange = () => {
      const before = devices();
      pairs = pairPorts(access, pairs);
      // Opening or closing a port is a change of state too.
      if (!isEqual(before, devices())) {
        changes.emit(devices());
      }
    };
  }

  return {
    async list() {
      granted ??= requestAccess().then(follow, error => {
        // The user may yet allow it.
        granted = null;
        throw error;
      });
      await granted;
      return devices();
    },
    async open(id) {
      const pair = pairs.find(each => each.id === id);
      if (!pair) {
        throw new AppError('disconnected', 'The device was unplugged.');
      }
      return openPort(pair);
    },
    onDevicesChanged: changes.add,
  };
}
