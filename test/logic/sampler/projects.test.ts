import { pack } from '../../../drivers/sampler/wire/packing';
import { decodeFrame } from '../../../drivers/sampler/wire/frames';
import { openProject } from '../../../src/formats/project/projectFile';
import { noiseSound } from '../../support/backups/sounds';
import { A7, connectedRig, hex, rig, staged } from './rig';

/** Replaces the body of each reply that starts with these bytes. */
function replacing(start: string, body: string) {
  return (bytes: Uint8Array) => {
    const frame = decodeFrame(bytes);
    return frame?.kind === 'reply' && hex(frame.body).startsWith(start)
      ? Uint8Array.of(
          ...bytes.subarray(0, 10),
          ...pack(Buffer.from(body, 'hex')),
          0xf7,
        )
      : bytes;
  };
}

describe('projects', () => {
  it.each([320, 324] as const)(
    'come back in pages of %i bytes',
    async readPageSize => {
      const { link, run, sampler, tap } = await connectedRig({
        readPageSize,
        splitReplies: true,
      });
      const progress: number[] = [];
      await run(
        link.write(staged(9), { onProgress: done => progress.push(done) }),
      );
      const bytes = await run(link.readProject(9));
      expect(hex(bytes)).toBe(hex(sampler.projectBytes(9)));
      expect(openProject(bytes).project.tempo).toBe(97);
      expect(tap.requests('0101')).toHaveLength(1);
      expect(progress).toEqual([...progress].sort());
      expect(progress.at(-1)).toBe(1);
      expect(sampler.crashes).toEqual([]);
    },
  );

  it('are refused before any transfer if open, of another model or too large', async () => {
    const { link, outcome, sampler, tap, journal } = await connectedRig();
    sampler.switchProject(4);
    expect(await outcome(link.write(staged(4)))).toBe('refused');
    expect(await outcome(link.write(staged(2, 'ep40')))).toBe('unsafeProject');
    expect(await outcome(link.write(staged(10)))).toBe('limit');
    sampler.setFreeBytes(1000);
    expect(await outcome(link.write(staged(2)))).toBe('notEnoughMemory');
    expect([...tap.requests('02'), ...journal.writes]).toEqual([]);
    expect(link.status()).toMatchObject({
      unit: { openProject: 4, freeBytes: 1000 },
    });
  });

  it('go in frames within the limit that the unit reports', async () => {
    const { link, run, sampler, tap } = rig();
    tap.alter = replacing('0c00000200', '0c00000080');
    await run(link.connect());
    await run(link.write(staged(2)));
    expect(Math.max(...tap.sent.map(({ bytes }) => bytes.length))).toBe(128);
    expect(openProject(sampler.projectBytes(2)).project.tempo).toBe(97);
  });

  it.each([
    ['the wrong page', '0003ff'],
    ['an empty page', '0002'],
  ])('are not read on after %s', async (_, body) => {
    const { link, outcome, tap } = await connectedRig();
    tap.alter = replacing('0002', body);
    expect(await outcome(link.readProject(2))).toBe('unexpected');
    expect(tap.requests('0301')).toHaveLength(3);
    expect(link.status()).toMatchObject({ restart: 'cutTransfer' });
  });

  it('are waited for as long as the unit is still working', async () => {
    const { link, outcome, sampler } = await connectedRig();
    sampler.faults.stillWorking(40, 'writePage', 2);
    expect(await outcome(link.write(staged(2)))).toBe('done');
  });

  it('open with the group and pad that the musician had selected', async () => {
    const { link, run, sampler, tap } = await connectedRig();
    sampler.pressPad({ group: 'C', pad: 5 });
    await run(link.openProject(2));
    expect(link.status()).toMatchObject({ unit: { openProject: 2 } });
    const onEvent = jest.fn();
    link.onEvent(onEvent);
    await run(link.openProject(1));
    expect(tap.metadataSet().slice(3)).toEqual([
      { active: 3000 },
      { active: 3400 },
      { active: 3405 },
    ]);
    expect(onEvent).not.toHaveBeenCalled();
  });

  it('are not called open until the unit says so', async () => {
    const { link, outcome, tap } = await connectedRig();
    const active = (node: number) =>
      hex(Buffer.from(`\0\0{"active":${node}}\0`));
    tap.alter = replacing(active(4000), active(3000));
    expect(await outcome(link.openProject(2))).toBe('notVerified');
  });

  it('take little more than their cable time to commit', async () => {
    const { link, run, clock, sampler } = await connectedRig({
      timing: 'measured',
    });
    const start = clock.now();
    await run(
      link.exclusive(async unit => {
        await unit.info();
        await unit.openProject(2);
        await unit.readProject(1);
        await unit.write(staged(1));
        await unit.readProject(1);
        await unit.openProject(1);
      }),
    );
    expect((clock.now() - start) / sampler.cableTime).toBeLessThan(1.1);
  });
});

describe('pads', () => {
  it('get their sound first, a release with a play mode, and no other keys', async () => {
    const { link, run, sampler, tap } = await connectedRig();
    sampler.setSound(3, noiseSound(3));
    const values = {
      'sound.amplitude': 80,
      'sound.playmode': 1,
      'sound.rootnote': 50,
      sym: 3,
    };
    const rest = {
      'sound.amplitude': 80,
      'sound.playmode': 'key',
      'envelope.release': 15,
    };
    expect(await run(link.changePad(1, A7, values))).toMatchObject({
      sym: 3,
      ...rest,
    });
    expect(tap.metadataSet()).toEqual([{ sym: 3 }, rest]);
  });

  it('keep a release that is given, or that legato finds', async () => {
    const { link, run, tap } = await connectedRig();
    await run(
      link.changePad(1, A7, { 'sound.playmode': 'key', 'envelope.release': 0 }),
    );
    await run(link.changePad(1, A7, { 'sound.playmode': 'legato' }));
    expect(tap.metadataSet().map(values => values['envelope.release'])).toEqual(
      [0, 0],
    );
  });

  it('pass on the refusal of a word that the unit does not know', async () => {
    const { link, outcome, sampler } = await connectedRig();
    sampler.faults.refuseInferred = true;
    expect(await outcome(link.changePad(1, A7, { 'time.mode': 'rev' }))).toBe(
      'refused',
    );
    expect(link.status()).toMatchObject({ restart: null });
  });
});
