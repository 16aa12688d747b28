import { UNKNOWN_SKU } from '../../../dev/sampler/profile';
import { AppError } from '../../../src/types/errors';
import { MODELS } from '../../../src/types/ids';
import { noiseSound } from '../../support/backups/sounds';
import { fakeUnit } from '../../support/fakeUnit';
import { A7, connectedRig, hex, outcomeOf, rig, staged } from './rig';

const failed = (code: string) => ({ state: 'error', failure: { code } });
const connectedTo = (serial: string) => ({
  state: 'connected',
  unit: { serial },
});

describe('connect', () => {
  it.each(MODELS)('identifies an %s from replies in pieces', async model => {
    const { link, run, sampler } = rig({ model, splitReplies: true });
    const states: string[] = [];
    link.onStatus(status => states.push(status.state));
    sampler.switchProject(7);
    const { serial, sku, firmware, capacityBytes } = sampler.profile;
    const { freeBytes } = sampler;
    expect(await run(link.connect())).toMatchObject({
      unit: {
        model,
        serial,
        sku,
        firmware,
        capacityBytes,
        freeBytes,
        openProject: 7,
      },
      restart: null,
    });
    expect(states).toEqual(['connecting', 'connected']);
  });

  it('sends another device only the identity request, and closes it', async () => {
    const { link, run, cable, tap } = rig();
    cable.plugSilentDevice('EP-133');
    expect(await run(link.connect())).toMatchObject({ state: 'connected' });
    const sent = tap.sent.filter(({ device }) => device.startsWith('silent'));
    expect(sent.map(({ bytes }) => hex(bytes))).toEqual(['f07e7f0601f7']);
    expect(tap.openPorts).toBe(1);
  });

  it('tells no device from no answer and from no permission', async () => {
    const { link, run, cable, sampler, tap } = rig();
    sampler.faults.silent = true;
    expect(await run(link.connect())).toMatchObject(failed('noAnswer'));
    expect(tap.openPorts).toBe(0);
    cable.unplug(sampler);
    expect(await run(link.connect())).toMatchObject(failed('noDevice'));
    tap.list = () => Promise.reject(new AppError('midiDenied', 'No.'));
    expect(await run(link.connect())).toMatchObject(failed('midiDenied'));
  });

  it('never shows a unit whose memory could not be read', async () => {
    const { link, run, sampler, tap } = rig();
    sampler.faults.dropReply('getMetadata');
    expect(await run(link.connect())).toMatchObject(failed('noAnswer'));
    expect(tap.openPorts).toBe(0);
  });

  it('makes one connection of two calls at once', async () => {
    const { link, run, tap } = rig();
    await run(Promise.all([link.connect(), link.connect()]));
    expect(tap.requests('0101')).toHaveLength(1);
  });

  it('offers a choice of two units, and returns to the chosen one', async () => {
    const { link, run, clock, cable, tap } = rig({ serial: 'ONE' });
    const second = fakeUnit({ clock, cable, serial: 'TWO' }).sampler;
    expect(await run(link.connect())).toMatchObject({
      state: 'choosing',
      units: [{ serial: 'ONE' }, { serial: 'TWO' }],
    });
    expect(await run(link.connect('ONE'))).toMatchObject(connectedTo('ONE'));
    expect(await run(link.connect('TWO'))).toMatchObject(connectedTo('TWO'));
    cable.unplug(second);
    await clock.advance(10000);
    expect(link.status()).toEqual({ state: 'none' });
    expect(await run(link.connect('TWO'))).toMatchObject(failed('otherUnit'));
    cable.plug(second);
    await clock.advance(1000);
    expect(link.status()).toMatchObject(connectedTo('TWO'));
    expect(tap.openPorts).toBe(1);
  });

  it('only reads from an unknown model of the family', async () => {
    const { link, outcome, tap } = await connectedRig({ sku: UNKNOWN_SKU });
    expect(link.status()).toMatchObject({ unit: { model: null } });
    const writes = [
      link.write(staged(2)),
      link.openProject(2),
      link.writeSample(1, noiseSound(1)),
      link.changeSample(1, { name: 'a' }),
      link.deleteSample(1),
      link.changePad(1, A7, { sym: 1 }),
    ];
    expect(new Set(await Promise.all(writes.map(outcomeOf)))).toEqual(
      new Set(['readOnly']),
    );
    expect(tap.sent).toEqual([]);
    expect(await outcome(link.readProject(2))).toBe('done');
  });
});

describe('plugging and unplugging', () => {
  it('asks for a device when there is none', async () => {
    const { link } = rig();
    const failure = { code: 'noDevice', message: 'Connect a device' };
    await expect(link.info()).rejects.toMatchObject(failure);
    await expect(link.background.info()).rejects.toMatchObject(failure);
    await expect(link.exclusive(async () => 1)).rejects.toMatchObject(failure);
    expect(link.notesReadyAt()).toBe(Infinity);
  });

  it('connects by itself between connect and disconnect only', async () => {
    const { link, run, clock, cable, sampler } = rig();
    const replug = async () => {
      cable.unplug(sampler);
      cable.plug(sampler);
      await clock.advance(1000);
      return link.status().state;
    };
    expect(await replug()).toBe('none');
    await run(link.connect());
    expect(await replug()).toBe('connected');
    await run(link.disconnect());
    expect(await replug()).toBe('none');
  });

  it.each([
    ['answers', 'connected'],
    ['is pulled out', 'none'],
  ])('waits for a unit that is starting until it %s', async (end, state) => {
    const { link, clock, cable, sampler } = await connectedRig();
    cable.unplug(sampler);
    sampler.faults.silent = true;
    cable.plug(sampler);
    await clock.advance(5000);
    expect(link.status().state).toBe('connecting');
    sampler.faults.silent = false;
    if (end === 'is pulled out') {
      cable.unplug(sampler);
    }
    await clock.advance(1000);
    expect(link.status().state).toBe(state);
  });

  it('fails all that runs or waits as soon as the cable is out', async () => {
    const { link, run, cable, sampler } = rig();
    await run(link.connect());
    const calls = [
      link.write(staged(2)),
      link.exclusive(unit => unit.info()),
      link.background.listSamples(),
    ].map(outcomeOf);
    cable.unplug(sampler);
    expect(link.status()).toEqual({ state: 'none' });
    expect(await Promise.all(calls)).toEqual(Array(3).fill('disconnected'));
  });

  it('keeps exclusive work away from a unit plugged in later', async () => {
    const { link, clock, cable, sampler, outcome } = await connectedRig();
    const work = link.exclusive(async unit => {
      cable.unplug(sampler);
      fakeUnit({ clock, cable, serial: 'TWO' });
      await new Promise<void>(resolve => clock.after(3000, resolve));
      await unit.write(staged(2));
    });
    expect(await outcome(work)).toBe('disconnected');
    expect(link.status()).toMatchObject(connectedTo('TWO'));
  });

  it('finishes the file in flight before it disconnects', async () => {
    const { link, run, clock, journal, tap } = await connectedRig({
      timing: 'measured',
    });
    const calls = [link.write(staged(2)), link.write(staged(3))].map(outcomeOf);
    await clock.advance(40);
    await run(link.disconnect());
    expect(await Promise.all(calls)).toEqual(['done', 'disconnected']);
    expect([journal.marks.size, tap.openPorts]).toEqual([0, 0]);
  });

  it('survives one lost reply, but not a unit that stays silent', async () => {
    const { link, outcome, sampler } = await connectedRig();
    sampler.faults.dropReply();
    expect(await outcome(link.info())).toBe('noAnswer');
    expect(link.status()).toMatchObject({ state: 'connected', restart: null });
    sampler.faults.silent = true;
    expect(await outcome(link.listSamples())).toBe('noAnswer');
    expect(link.status()).toMatchObject(failed('noAnswer'));
  });
});
