import { MAX_QUEUE_TIME } from '../../../drivers/sampler/noteVoices';
import { createDeviceLink } from '../../../drivers/sampler/createDeviceLink';
import type { DeviceLink } from '../../../src/services/DeviceLink';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import { fakeUnit } from '../../support/fakeUnit';
import { A7, connectedRig, outcomeOf, rig, staged, timed } from './rig';

describe('the journal', () => {
  it('holds the mark before a stream opens', async () => {
    const { link, clock, journal, tap, run } = await connectedRig();
    journal.beforeWrite = () =>
      new Promise(resolve => clock.after(300, resolve));
    const asked = clock.now();
    await run(link.readProject(2));
    expect(tap.sent[0].at).toBe(asked + 300);
  });

  it('is marked once for a burst of files, and cleared after it', async () => {
    const { link, clock, journal, run } = await connectedRig();
    for (const project of [1, 2, 3]) {
      await run(link.background.readProject(project));
      await clock.advance(100);
    }
    expect(journal.writes).toEqual([true]);
    await clock.advance(1000);
    expect(journal.writes).toEqual([true, false]);
  });

  it('stays marked through a long file that follows a short one', async () => {
    const { link, clock, journal, run, sampler } = await connectedRig();
    await run(link.readProject(2));
    sampler.faults.stillWorking(5, 'readPage');
    const read = link.readProject(3);
    await clock.advance(4000);
    expect(journal.writes).toEqual([true]);
    await run(read);
  });

  it('is cleared as soon as exclusive work ends', async () => {
    const { link, journal, run } = await connectedRig();
    await run(
      link.exclusive(unit =>
        Promise.all([unit.readProject(2), unit.write(staged(2))]),
      ),
    );
    expect(journal.writes).toEqual([true, false]);
  });

  it('opens no stream when it cannot be marked', async () => {
    const { link, journal, tap, outcome } = await connectedRig();
    journal.beforeWrite = () => Promise.reject(new Error('Disk full'));
    expect(await outcome(link.readProject(2))).toBe('storage');
    expect(await outcome(link.write(staged(2)))).toBe('storage');
    expect([...tap.requests('02'), ...tap.requests('03')]).toEqual([]);
  });

  it('tells the next run of the app about a cut', async () => {
    const { link, clock, cable, sampler, journal, run, outcome } =
      await connectedRig();
    sampler.faults.cutAtMessage(5);
    await outcome(link.readProject(2));
    await run(link.disconnect());
    cable.plug(sampler);
    const nextRun = createDeviceLink({ midi: cable, clock, journal });
    expect(await run(nextRun.connect())).toMatchObject({
      restart: 'cutTransfer',
    });
  });
});

describe('a cut stream', () => {
  it.each([
    ['dropReply', 'openWrite'],
    ['dropReply', 'writePage'],
    ['refuse', 'writePage'],
    ['dropReply', 'readPage'],
    ['refuse', 'readPage'],
  ] as const)(
    'by %s of %s allows only reads until a restart',
    async (fault, kind) => {
      const { link, clock, sampler, outcome, run, tap } = await connectedRig();
      sampler.faults[fault](kind);
      const transfer =
        kind === 'readPage' ? link.readProject(2) : link.write(staged(2));
      expect(await outcome(transfer)).toBe(
        fault === 'refuse' ? 'refused' : 'noAnswer',
      );
      expect(
        [...tap.requests('0201'), ...tap.requests('0301')].length,
      ).toBeLessThan(2);
      expect(await outcome(link.readProject(3))).toBe('done');
      await clock.advance(10000);

      expect(link.status()).toMatchObject({ restart: 'cutTransfer' });
      expect(await outcome(link.write(staged(2)))).toBe('needsRestart');
      expect(await outcome(link.openProject(3))).toBe('needsRestart');
      expect(await outcome(link.changePad(1, A7, { sym: 1 }))).toBe(
        'needsRestart',
      );
      expect(link.preview([timed(clock.now(), 10)])).toBe(false);

      sampler.restart();
      await clock.advance(3000);
      expect(await run(link.confirmRestart())).toMatchObject({ restart: null });
      expect(await outcome(link.write(staged(2)))).toBe('done');
      expect(sampler.crashes).toEqual([]);
    },
  );

  it('is not what a refusal to open leaves', async () => {
    const { link, outcome } = await connectedRig();
    expect(await outcome(link.readSample(5))).toBe('refused');
    expect(await outcome(link.write(staged(2)))).toBe('done');
  });

  const zones = zonesAt(24, 36, 48, 60, 72);
  const sound = noiseSound(1, { size: 2000, settings: zones });
  it.each([
    ['project', (link: DeviceLink) => link.write(staged(2, 'ep40'))],
    ['sound', (link: DeviceLink) => link.writeSample(4, sound)],
  ])('at any message of a %s write ends well after Retry', async (_, write) => {
    const whole = await connectedRig({ model: 'ep40' });
    await whole.run(write(whole.link));
    const causes = new Set();
    for (let nth = 1; nth <= whole.sampler.messageCount; nth++) {
      const { link, clock, cable, sampler, run, outcome } = await connectedRig({
        model: 'ep40',
      });
      sampler.faults.cutAtMessage(nth);
      expect(await outcome(write(link))).toBe('disconnected');
      cable.plug(sampler);
      const status = await run(link.connect());
      const cause = status.state === 'connected' && status.restart;
      causes.add(cause);
      if (cause) {
        expect(await outcome(write(link))).toBe('needsRestart');
        sampler.restart();
        await clock.advance(3000);
        await run(link.confirmRestart());
      }
      await run(write(link));
      expect(sampler.crashes).toEqual([]);
      expect(sampler.projectFiles(2)).toEqual(whole.sampler.projectFiles(2));
      expect(sampler.soundMetadata(4)).toEqual(whole.sampler.soundMetadata(4));
    }
    expect(causes).toEqual(new Set([null, 'cutTransfer']));
  });
});

describe('confirming a restart', () => {
  async function markedRig() {
    const parts = rig({ serial: 'ONE', timing: 'measured' });
    parts.journal.marks = new Set(['ONE', 'TWO']);
    await parts.run(parts.link.connect());
    return parts;
  }

  it.each([
    ['before', 500, 'none'],
    ['during', 2005, 'connecting'],
    ['after', 4000, 'connected'],
  ])('works %s the unit connects again', async (_, delay, state) => {
    const { link, clock, sampler, run, tap } = await markedRig();
    sampler.restart();
    await clock.advance(delay);
    expect(link.status().state).toBe(state);
    await run(link.confirmRestart());
    await clock.advance(3000);
    expect(link.status()).toMatchObject({ state: 'connected', restart: null });
    expect(tap.openPorts).toBe(1);
  });

  it('does not vouch for another unit that is just connecting', async () => {
    const { link, clock, cable, sampler, journal, run } = await markedRig();
    cable.unplug(sampler);
    fakeUnit({ clock, cable, serial: 'TWO' });
    expect(await run(link.confirmRestart())).toMatchObject({
      unit: { serial: 'TWO' },
      restart: 'cutTransfer',
    });
    expect([...journal.marks]).toEqual(['TWO']);
  });

  it('does not vouch for a stream that is cut afterwards', async () => {
    const { link, sampler, run } = await markedRig();
    sampler.faults.refuse('readPage', 3);
    outcomeOf(link.readProject(2));
    expect(await run(link.confirmRestart())).toMatchObject({
      restart: 'cutTransfer',
    });
  });

  it('resolves with the failure when the mark cannot be cleared', async () => {
    const { link, journal, run } = await markedRig();
    journal.beforeWrite = () => Promise.reject(new Error('Disk full'));
    expect(await run(link.confirmRestart())).toMatchObject({
      failure: { code: 'storage' },
    });
  });
});

describe('failed firmware', () => {
  it('gets no more traffic until it has been restarted', async () => {
    const { link, clock, sampler, tap, outcome, run } = await connectedRig({
      timing: 'measured',
    });
    const write = outcomeOf(link.write(staged(2)));
    await clock.advance(40);
    sampler.failFirmware();
    expect(await run(write)).toBe('needsRestart');
    tap.sent = [];
    expect(await outcome(link.info())).toBe('needsRestart');
    await clock.advance(10000);
    expect(link.preview([timed(clock.now(), 10)])).toBe(false);
    expect(await run(link.connect())).toMatchObject({
      restart: 'firmwareFault',
    });
    expect(tap.sent).toEqual([]);
    expect(link.log().some(line => line.text.includes('Log frame'))).toBe(true);

    sampler.restart();
    await clock.advance(3000);
    expect(await run(link.confirmRestart())).toMatchObject({ restart: null });
  });

  it('is an error when it is heard before the unit is known', async () => {
    const { link, sampler, run } = rig();
    sampler.failFirmware();
    expect(await run(link.connect())).toMatchObject({
      failure: { code: 'needsRestart' },
    });
  });

  it('is listened for during 1.2 s before the first write, but not a read', async () => {
    const { link, run, tap } = rig();
    await run(link.connect());
    await run(link.readProject(2));
    await run(link.write(staged(2)));
    expect(tap.requests('0300')[0].at).toBe(MAX_QUEUE_TIME);
    expect(tap.requests('0200')[0].at).toBe(1200);
  });
});
