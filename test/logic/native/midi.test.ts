import { NativeMidiAccess } from '../../../drivers/native/midi';
import { VirtualClock } from '../../support/VirtualClock';
import { nativeEvent } from './nativeEvent';

const SAMPLER = { id: '7', name: 'EP-133' };
const NOTE = Uint8Array.of(0x90, 60, 100);
const NOTE_BASE64 = 'kDxk';

function setUp() {
  const clock = new VirtualClock();
  const native = {
    ahead: 5000,
    now: () => clock.now() + native.ahead,
    listDevices: jest.fn(async () => [SAMPLER]),
    open: jest.fn(async () => undefined),
    close: jest.fn(),
    send: jest.fn(),
    onBytes: nativeEvent(),
    onDevicesChanged: nativeEvent(),
  };
  return { clock, native, midi: new NativeMidiAccess(native, clock) };
}

test('sends on the MIDI clock, steady through jitter and right after sleep', async () => {
  const { native, midi } = setUp();
  const port = await midi.open('7');
  port.send(NOTE);
  port.send(NOTE, 100);
  native.ahead -= 0.2;
  port.send(NOTE, 100);
  native.ahead = 2000;
  port.send(NOTE, 100);
  port.send(NOTE, -Infinity);
  expect(native.send.mock.calls).toEqual(
    [0, 5100, 5100, 2100, 0].map(at => ['7', NOTE_BASE64, at]),
  );
});

test("receives its own device's bytes on the app's clock", async () => {
  const { clock, native, midi } = setUp();
  const heard = jest.fn();
  (await midi.open('7')).onBytes(heard);
  await clock.advance(50);
  native.onBytes.emit({ id: '7', base64: NOTE_BASE64, at: 5040 });
  native.onBytes.emit({ id: '8', base64: NOTE_BASE64, at: 5041 });
  native.onBytes.emit({ id: '7', base64: NOTE_BASE64, at: 0 });
  expect(heard.mock.calls).toEqual([
    [NOTE, 40],
    [NOTE, 50],
  ]);
});

test('ports on one device share it until the last closes', async () => {
  const { native, midi } = setUp();
  const [first, second] = await Promise.all([midi.open('7'), midi.open('7')]);
  first.close();
  first.close();
  first.send(NOTE);
  expect(native.open).toHaveBeenCalledTimes(1);
  expect(native.close).not.toHaveBeenCalled();
  expect(native.send).not.toHaveBeenCalled();
  second.close();
  expect(native.close.mock.calls).toEqual([['7']]);
});

test('a port stays dead when its device comes back under the same id', async () => {
  const { native, midi } = setUp();
  const changed = jest.fn();
  midi.onDevicesChanged(changed);
  const old = await midi.open('7');
  native.onDevicesChanged.emit({ devices: [] });
  native.onDevicesChanged.emit({ devices: [SAMPLER] });
  const fresh = await midi.open('7');
  old.send(NOTE);
  old.close();
  fresh.send(NOTE);
  expect(changed.mock.calls).toEqual([[[]], [[SAMPLER]]]);
  expect(native.open).toHaveBeenCalledTimes(2);
  expect(native.close).toHaveBeenCalledTimes(1);
  expect(native.send).toHaveBeenCalledTimes(1);
});

test('a device that another app held can be tried again', async () => {
  const { native, midi } = setUp();
  native.open.mockRejectedValueOnce(new Error('busy'));
  await expect(midi.open('7')).rejects.toThrow('Close other music apps');
  (await midi.open('7')).send(NOTE);
  expect(native.send).toHaveBeenCalledTimes(1);
});

test('says when the system has no MIDI', async () => {
  const { native, midi } = setUp();
  expect(await midi.list()).toEqual([SAMPLER]);
  native.listDevices.mockRejectedValue(new Error('unsupported'));
  await expect(midi.list()).rejects.toMatchObject({ code: 'midiUnsupported' });
});
