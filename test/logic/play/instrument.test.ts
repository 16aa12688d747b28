import { ControlSender } from '../../../drivers/sampler/ControlSender';
import {
  listNoteOns,
  listSoundingPitches,
  PLAY_CHANNEL,
} from '../../support/play/playProject';
import { createKey, startInstrument } from './scenario';

async function holdCMajor(settings = {}) {
  const scenario = await startInstrument(settings);
  scenario.instrument.pressKey('first', createKey(60));
  await scenario.clock.advance(50);
  return scenario;
}

test('sends no note-off for a pitch that another key still holds', async () => {
  const { instrument, clock, sampler } = await holdCMajor();
  instrument.pressKey('second', createKey(67));
  instrument.releaseKey('first');
  await clock.advance(50);
  const noteOffs = sampler.notes.filter(({ velocity }) => velocity === 0);
  expect(noteOffs.map(({ note }) => note)).toEqual([60, 64]);
});

test('retriggers a shared pitch, and sends one note-off per note-on', async () => {
  const { instrument, clock, sampler } = await holdCMajor();
  instrument.pressKey('second', createKey(67));
  instrument.releaseAllKeys();
  await clock.advance(50);
  const sharedNotes = sampler.notes.filter(({ note }) => note === 67);
  expect(sharedNotes.map(({ velocity }) => velocity)).toEqual([100, 100, 0, 0]);
});

test('a chord change under a held key starts only the new pitch', async () => {
  const { instrument, clock, sampler } = await holdCMajor();
  instrument.updateSettings({ intervals: [0, 3, 7] });
  await clock.advance(50);
  expect(listNoteOns(sampler).map(({ note }) => note)).toEqual([
    60, 64, 67, 63,
  ]);
  expect(listSoundingPitches(sampler)).toEqual([60, 63, 67]);
});

test('Hold sustains only the latest chord', async () => {
  const { instrument, clock, sampler } = await holdCMajor({
    isHoldEnabled: true,
  });
  instrument.releaseKey('first');
  instrument.pressKey('first', createKey(65));
  instrument.releaseKey('first');
  await clock.advance(1000);
  expect(listSoundingPitches(sampler)).toEqual([65, 69, 72]);
});

test('a timed note does not end a held pitch', async () => {
  const { link, clock, sampler } = await holdCMajor();
  link.preview([
    {
      at: clock.now() + 100,
      duration: 50,
      channel: PLAY_CHANNEL,
      pitch: 60,
      velocity: 90,
    },
  ]);
  await clock.advance(1000);
  expect(listSoundingPitches(sampler)).toEqual([60, 64, 67]);
});

test('silencing timed notes leaves held notes sounding', async () => {
  const { link, clock, sampler } = await holdCMajor();
  link.silence();
  await clock.advance(100);
  expect(listSoundingPitches(sampler)).toEqual([60, 64, 67]);
});

test('a held chord waits for a project read and the settling time', async () => {
  const { instrument, link, clock, sampler } = await holdCMajor();
  await clock.run(link.readProject(1));
  await clock.advance(5000);
  expect(instrument.monitor.getStatus()).toBe('settling');
  expect(listSoundingPitches(sampler)).toEqual([]);
  await clock.advance(1500);
  expect(listSoundingPitches(sampler)).toEqual([60, 64, 67]);
  expect(sampler.crashes).toEqual([]);
});

test('keys work without a unit and send nothing', async () => {
  const { instrument, link, clock, sampler } = await startInstrument();
  await clock.run(link.disconnect());
  instrument.pressKey('first', createKey(60));
  await clock.advance(100);
  expect(instrument.getSoundingKeys()).toEqual([createKey(60)]);
  expect(sampler.notes).toEqual([]);
});

test('modulation reaches the unit, and is reset on leaving the tab', async () => {
  const { instrument, sampler } = await startInstrument();
  const messages: number[][] = [];
  sampler.unit.socket.received.add(({ message }) =>
    messages.push([...message]),
  );
  instrument.output.setControl('modulation', 0.5);
  instrument.deactivate();
  expect(messages).toEqual([
    [0xb2, 1, 64],
    [0xb2, 1, 0],
  ]);
});

describe('controls', () => {
  function createSender() {
    const messages: number[][] = [];
    const sender = new ControlSender({
      send: bytes => messages.push([...bytes]),
    });
    return { sender, messages };
  }

  it.each([
    ['pitchBend', -1, [0xe2, 0, 0]],
    ['pitchBend', 0, [0xe2, 0, 64]],
    ['pitchBend', 1, [0xe2, 127, 127]],
    ['modulation', 1, [0xb2, 1, 127]],
  ] as const)('encodes %s at %d', (control, value, expected) => {
    const { sender, messages } = createSender();
    sender.sendControl({ control, value, channel: 3 });
    expect(messages).toEqual([expected]);
  });

  it('resets only the controls that are not neutral', () => {
    const { sender, messages } = createSender();
    sender.sendControl({ control: 'pitchBend', value: 0, channel: 1 });
    sender.sendControl({ control: 'modulation', value: 1, channel: 1 });
    sender.resetControls();
    expect(messages.slice(2)).toEqual([[0xb0, 1, 0]]);
  });
});
