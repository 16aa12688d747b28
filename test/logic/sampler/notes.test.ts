import fc from 'fast-check';
import { createDeviceLink } from '../../../drivers/sampler/createDeviceLink';
import { NoteSender } from '../../../drivers/sampler/NoteSender';
import { noiseSound } from '../../support/backups/sounds';
import { liveArchive } from '../../support/projects/builders';
import { VirtualClock } from '../../support/VirtualClock';
import { A7, connectedRig, staged, timed } from './rig';

function sender() {
  const clock = new VirtualClock();
  const sent: { isStart: boolean; at: number; handedAt: number }[] = [];
  const send = (bytes: Uint8Array, at = 0) =>
    sent.push({ isStart: bytes[2] > 0, at, handedAt: clock.now() });
  const notes = new NoteSender(clock, { send }, () => {});
  const inOrder = () => [...sent].sort((a, b) => a.at - b.at);
  const heard = async () => {
    await clock.advance(10000);
    return inOrder()
      .map(({ isStart, at }) => `${isStart ? 'on' : 'off'} ${at}`)
      .join(', ');
  };
  return { clock, notes, sent, inOrder, heard };
}

describe('sending notes', () => {
  it('hands over a start at once, and an end only when it is nearly due', async () => {
    const { notes, sent, heard } = sender();
    notes.play([timed(100, 2000)]);
    expect(await heard()).toBe('on 100, off 2100');
    expect(sent.map(message => message.handedAt)).toEqual([0, 2075]);
  });

  it("does not let a note's end cut a repeat of its pitch", async () => {
    const { notes, clock, heard } = sender();
    notes.play([timed(0, 600)]);
    await clock.advance(400);
    notes.play([timed(500, 500)]);
    expect(await heard()).toBe('on 0, off 500, on 500, off 1000');
  });

  it('starts a repeat just after an end that can no longer be taken back', async () => {
    const { notes, clock, heard } = sender();
    notes.play([timed(0, 100)]);
    await clock.advance(90);
    notes.play([timed(90, 500)]);
    expect(await heard()).toBe('on 0, off 100, on 100, off 590');
  });

  it('plays twins as one note, ended before a repeat that was sent ahead', async () => {
    const { notes, heard } = sender();
    notes.play([timed(200, 50)]);
    notes.play([timed(0, 100), timed(0, 900)]);
    expect(await heard()).toBe('on 0, off 199, on 200, off 250');
  });

  it('silences what sounds and what was sent ahead, and drops the rest', async () => {
    const { notes, clock, heard } = sender();
    notes.play([timed(0, Infinity), timed(100, 900, 46), timed(900, 9, 47)]);
    await clock.advance(50);
    notes.silence();
    expect(await heard()).toBe('on 0, off 50, on 100, off 101');
  });

  it('sends nothing that is not a MIDI note', async () => {
    const { notes, heard } = sender();
    const flaws = [
      { pitch: 128 },
      { pitch: -1 },
      { channel: 0 },
      { channel: 17 },
      { velocity: 0 },
      { at: NaN },
      { duration: NaN },
    ];
    notes.play(flaws.map(flaw => ({ ...timed(0, 10), ...flaw })));
    expect(await heard()).toBe('');
  });

  it('starts and ends one pitch by turns, whatever it is given', async () => {
    const step = fc.record({
      batch: fc.array(
        fc.tuple(fc.integer({ min: -20, max: 400 }), fc.nat(300)),
        { maxLength: 4 },
      ),
      pause: fc.nat(120),
      silences: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step), async steps => {
        const { notes, clock, inOrder } = sender();
        for (const { batch, pause, silences } of steps) {
          notes.play(
            batch.map(([lead, length]) => timed(clock.now() + lead, length)),
          );
          await clock.advance(pause);
          if (silences) {
            notes.silence();
          }
        }
        await clock.advance(1000);
        const turns = inOrder().map(({ isStart }) => (isStart ? '(' : ')'));
        expect(turns.join('')).toMatch(/^(\(\))*$/);
        expect(inOrder().every(({ at, handedAt }) => at >= handedAt)).toBe(
          true,
        );
        expect(notes.isQuiet()).toBe(true);
      }),
      { numRuns: 300 },
    );
  });
});

describe('notes and transfers', () => {
  it('ends every note, also those sent ahead, before a stream opens', async () => {
    const { link, clock, run, sampler, tap } = await connectedRig();
    const start = clock.now();
    link.preview([timed(start, 9000), timed(start + 100, 9000, 46)]);
    const read = link.readProject(2);
    expect(link.notesReadyAt()).toBe(Infinity);
    expect(link.preview([timed(start, 10, 47)])).toBe(false);
    await run(read);
    expect(tap.requests('0300')[0].at - start).toBe(121);
    expect(sampler.notes).toHaveLength(4);
    expect([sampler.hangingNotes, sampler.crashes]).toEqual([[], []]);
  });

  it('waits 6 s after a project, even over a new connection, but not after a sound', async () => {
    const { link, clock, run, sampler } = await connectedRig();
    for (const use of [
      () => link.readProject(2),
      () => link.write(staged(2)),
      () => link.openProject(2),
    ]) {
      await run<unknown>(use());
      await run(Promise.all([link.disconnect(), link.connect()]));
      expect(link.notesReadyAt()).toBe(clock.now() + 6000);
      await clock.advance(5999);
      expect(link.preview([timed(clock.now(), 500)])).toBe(false);
      await clock.advance(1);
      expect(link.preview([timed(clock.now(), 500)])).toBe(true);
    }
    await run(link.writeSample(1, noiseSound(1)));
    expect(link.preview([timed(clock.now(), 500)])).toBe(true);
    await run(link.disconnect());
    expect([sampler.hangingNotes, sampler.crashes]).toEqual([[], []]);
  });

  it('ends its notes before it changes a Supertone pad, but no other pad', async () => {
    const contents = { projects: { 1: liveArchive() }, sounds: {} };
    const { link, clock, run, sampler } = await connectedRig({
      model: 'ep40',
      contents,
    });
    const quieter = { 'sound.amplitude': 50 };
    link.preview([timed(clock.now(), 9000, 51)]);
    await run(link.changePad(1, A7, quieter));
    expect(sampler.hangingNotes).toHaveLength(1);
    await run(link.changePad(1, { group: 'B', pad: 7 }, quieter));
    expect([sampler.hangingNotes, sampler.crashes]).toEqual([[], []]);
  });
});

it("hears the unit's pads, clock, start and stop", async () => {
  const { link, clock, sampler } = await connectedRig();
  const [onEvent, onClock, onStartStop] = [jest.fn(), jest.fn(), jest.fn()];
  link.onEvent(onEvent);
  link.onClock(onClock);
  link.onStartStop(onStartStop);
  sampler.pressPad(A7);
  sampler.setClock(125);
  sampler.play();
  await clock.advance(1000);
  sampler.stop();
  await clock.advance(1);
  expect(onEvent.mock.calls.flat()).toMatchObject([
    { kind: 'padPressed', project: 1, pad: A7 },
    { kind: 'note', channel: 1, pitch: 45, velocity: 100 },
    { kind: 'note', channel: 1, pitch: 45, velocity: 0 },
  ]);
  expect(onClock.mock.calls[25][0] - onClock.mock.calls[1][0]).toBeCloseTo(480);
  expect(onStartStop.mock.calls).toEqual([
    ['start', 6000],
    ['stop', 7000],
  ]);
});

test('a new link opens no stream while notes from the previous run are queued', async () => {
  const { cable, clock, journal, run, sampler } = await connectedRig({
    timing: 'measured',
    contents: { projects: {}, sounds: { 1: noiseSound(1, { size: 100_000 }) } },
  });
  const [device] = await cable.list();
  const port = await cable.open(device.id);
  port.send(Uint8Array.of(0x90, 45, 100), clock.now() + 250);
  port.close();

  const newLink = createDeviceLink({ midi: cable, clock, journal });
  await run(newLink.connect());
  await run(newLink.readSample(1));
  expect(sampler.crashes).toEqual([]);
});
