import { createWebMidi } from '../../../drivers/web/midi';

function setNavigator(value: object) {
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
}

function browser() {
  const access = {
    inputs: new Map(),
    outputs: new Map(),
    onstatechange: () => {},
  };
  const requestMIDIAccess = jest.fn(async () => access);
  setNavigator({ requestMIDIAccess });
  const plug = (side: 'inputs' | 'outputs', id: string, name = 'EP-133') => {
    const port = {
      id,
      name,
      state: 'connected',
      open: jest.fn(async () => access.onstatechange()),
      close: jest.fn(async () => access.onstatechange()),
      send: jest.fn(),
      onmidimessage: null as null | ((event: object) => void),
      unplug() {
        port.state = 'disconnected';
        access.onstatechange();
      },
    };
    access[side].set(id, port);
    access.onstatechange();
    return port;
  };
  return { requestMIDIAccess, plug, midi: createWebMidi() };
}

it('asks for SysEx once, at the first listing', async () => {
  const { midi, requestMIDIAccess } = browser();
  midi.onDevicesChanged(() => {});
  expect(requestMIDIAccess).not.toHaveBeenCalled();
  await Promise.all([midi.list(), midi.list()]);
  expect(requestMIDIAccess.mock.calls).toEqual([[{ sysex: true }]]);
});

it('says when the browser has no MIDI', async () => {
  setNavigator({});
  await expect(createWebMidi().list()).rejects.toMatchObject({
    code: 'midiUnsupported',
  });
});

it.each([
  ['NotAllowedError', 'midiDenied'],
  ['SecurityError', 'midiDenied'],
  ['InvalidStateError', 'midiUnsupported'],
])('reports %s as %s, and asks again next time', async (name, code) => {
  const { midi, requestMIDIAccess } = browser();
  requestMIDIAccess.mockRejectedValueOnce(new DOMException('No', name));
  await expect(midi.list()).rejects.toMatchObject({ code });
  expect(await midi.list()).toEqual([]);
});

it('lists only devices that go both ways', async () => {
  const { midi, plug } = browser();
  plug('inputs', 'a', 'Keyboard');
  plug('outputs', 'b', 'Synth');
  plug('inputs', 'c', 'EP-40 MIDI In');
  plug('outputs', 'd', 'EP-40 MIDI Out');
  expect(await midi.list()).toMatchObject([{ name: 'EP-40' }]);
});

it('keeps two units of one name apart while one is pulled out', async () => {
  const { midi, plug } = browser();
  const first = [plug('inputs', 'in 1'), plug('outputs', 'out 1')];
  const [input, output] = [plug('inputs', 'in 2'), plug('outputs', 'out 2')];
  const [onChange, onBytes] = [jest.fn(), jest.fn()];
  midi.onDevicesChanged(onChange);
  const [, second] = await midi.list();
  first.forEach(side => side.unplug());
  const port = await midi.open(second.id);
  expect(onChange.mock.calls).toEqual([[[second]]]);

  const data = Uint8Array.of(0x90, 60, 1);
  port.onBytes(onBytes);
  port.send(data, 50);
  input.onmidimessage?.({ data, timeStamp: 7 });
  output.unplug();
  port.send(data);
  expect(output.send.mock.calls).toEqual([[data, 50]]);
  expect(onBytes.mock.calls).toEqual([[data, 7]]);
});

it('lets go of a device that another app holds half of', async () => {
  const { midi, plug } = browser();
  const [input, output] = [plug('inputs', 'a'), plug('outputs', 'b')];
  output.open.mockRejectedValue(new DOMException('Busy', 'InvalidAccessError'));
  const [device] = await midi.list();
  await expect(midi.open(device.id)).rejects.toThrow('Another app');
  expect(input.close).toHaveBeenCalled();
});
