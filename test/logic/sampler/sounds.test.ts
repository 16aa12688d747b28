import { numbersUpTo } from '../../../src/music/limits';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import { connectedRig } from './rig';

const ZONES = zonesAt(12, 24, 36, 48, 60, 72, 84, 96);

describe('writing a sound', () => {
  it.each([2, 432, 866, 868, 9000])(
    'of %i bytes gives the same back',
    async size => {
      const { link, run, sampler } = await connectedRig();
      const settings = { 'sound.pitch': -1.5, 'sound.playmode': 'key' };
      const sound = noiseSound(size, { size, settings, sampleRate: 22050 });
      await run(link.writeSample(999, sound));
      expect(await run(link.readSample(999))).toMatchObject(sound);
      expect(link.status()).toMatchObject({
        unit: { freeBytes: sampler.freeBytes },
      });
      expect(sampler.crashes).toEqual([]);
    },
  );

  it('sends only the settings that the unit accepts', async () => {
    const { link, run, tap } = await connectedRig({ firmware: '2.0.5' });
    const settings = {
      'sound.bpm': 0,
      'sample.end': 9,
      crc: 1,
      mood: 'blue',
      'sound.pan': 4,
    };
    await run(link.writeSample(1, noiseSound(1, { settings })));
    expect(tap.metadataSet()).toEqual([
      { channels: 1, samplerate: 46875, 'sound.pan': 4 },
    ]);
  });

  it("leaves none of the slot's last sound in the new one", async () => {
    const { link, run, sampler } = await connectedRig();
    const settings = { 'sound.loopstart': 0, 'sound.loopend': 50 };
    await run(link.writeSample(1, noiseSound(1, { settings })));
    await run(link.deleteSample(1));
    await run(link.writeSample(1, noiseSound(2, { name: '' })));
    expect(sampler.soundMetadata(1)).toMatchObject({
      name: '',
      'sound.loopend': -1,
    });
  });

  it.each([
    ['limit', { name: 'seventeen letters' }],
    ['limit', { name: 'café' }],
    ['limit', { name: 'a"b' }],
    ['limit', { sampleRate: 96000 }],
    ['damagedSound', { crc: 1 }],
    ['damagedSound', { size: 0 }],
    ['damagedSound', { size: 6, channels: 2 }],
    ['notEnoughMemory', { size: 4094 }],
  ] as const)(
    'refuses with %s before any transfer: %j',
    async (code, changes) => {
      const { link, outcome, tap, clock } = await connectedRig({
        freeBytes: 8000,
      });
      const asked = clock.now();
      expect(await outcome(link.writeSample(1, noiseSound(1, changes)))).toBe(
        code,
      );
      expect(tap.requests('02')).toEqual([]);
      expect(clock.now()).toBe(asked);
    },
  );

  it.each([
    ['2.0.5', 1, 20],
    ['2.5.0', 2, 20],
    ['2.5.0', 1, 40],
  ] as const)(
    'on OS %s with %i channels takes up to %i s',
    async (firmware, channels, seconds) => {
      const { link, outcome } = await connectedRig({ firmware });
      const write = (frames: number) => {
        const size = frames * channels * 2;
        return link.writeSample(
          1,
          noiseSound(1, { size, channels, sampleRate: 100 }),
        );
      };
      expect(await outcome(write(seconds * 100))).toBe('done');
      expect(await outcome(write(seconds * 100 + 1))).toBe('limit');
    },
  );

  it('removes one that arrived damaged', async () => {
    const { link, outcome, sampler } = await connectedRig();
    sampler.faults.corruptWrites = true;
    expect(await outcome(link.writeSample(1, noiseSound(1)))).toBe(
      'notVerified',
    );
    expect(sampler.soundSlots()).toEqual([]);
  });

  it('keeps the audio, and says so, when its settings are refused', async () => {
    const { link, outcome, sampler } = await connectedRig();
    sampler.faults.refuse('setMetadata');
    const sound = noiseSound(1, { settings: { 'sound.pan': 4 } });
    expect(await outcome(link.writeSample(1, sound))).toBe('notVerified');
    expect(sampler.soundSlots()).toEqual([1]);
  });

  it('sends long zones in pages, and removes the sound if they do not take', async () => {
    const { link, run, sampler } = await connectedRig({ model: 'ep40' });
    const sound = noiseSound(1, { settings: ZONES });
    await run(link.writeSample(1, sound));
    expect(await run(link.readSample(1))).toMatchObject(sound);
    sampler.faults.refuseInferred = true;
    await expect(run(link.writeSample(2, sound))).rejects.toThrow('zones');
    expect(sampler.soundSlots()).toEqual([1]);
    expect(link.status()).toMatchObject({ restart: null });
  });

  it.each([
    [200000, 'done'],
    [400000, 'notEnoughMemory'],
  ])(
    'of %i bytes waits for the space that a delete frees',
    async (size, result) => {
      const { link, run, outcome, sampler } = await connectedRig({
        timing: 'measured',
      });
      sampler.setSound(1, noiseSound(1, { size: 300000 }));
      sampler.setFreeBytes(0);
      await run(link.deleteSample(1));
      expect(await outcome(link.writeSample(2, noiseSound(2, { size })))).toBe(
        result,
      );
    },
  );
});

describe('the library', () => {
  it('is listed over many pages, and described', async () => {
    const { link, run, sampler } = await connectedRig();
    numbersUpTo(100).forEach(slot => sampler.setSound(slot, noiseSound(slot)));
    const listed = await run(link.listSamples());
    expect(listed).toEqual(numbersUpTo(100).map(slot => ({ slot, size: 200 })));
    const { name, crc } = noiseSound(100);
    expect(await run(link.describeSample(listed[99]))).toMatchObject({
      name,
      crc,
      size: 200,
    });
  });

  it('does not hand over a sound that was damaged on its way', async () => {
    const { link, outcome, sampler, tap } = await connectedRig();
    const silence = new Uint8Array(200);
    sampler.setSound(1, noiseSound(1, { pcm: silence }));
    tap.alter = bytes =>
      bytes.map((byte, at) => (at === 203 && byte === 0 ? 1 : byte));
    expect(await outcome(link.readSample(1))).toBe('damagedSound');
  });

  it('gets only the changes that differ from what it holds', async () => {
    const { link, run, sampler, tap } = await connectedRig();
    sampler.setSound(1, noiseSound(1));
    const changes = { name: 'kick', 'sound.rootnote': 60, 'sound.bpm': 93.333 };
    await run(link.changeSample(1, changes));
    await run(link.changeSample(1, changes));
    expect(tap.metadataSet()).toEqual([{ name: 'kick', 'sound.bpm': 93.333 }]);
  });

  it('shows the memory coming back after a delete', async () => {
    const { link, run, clock, sampler } = await connectedRig({
      timing: 'measured',
    });
    const { freeBytes } = sampler;
    const events: unknown[] = [];
    link.onEvent(event => events.push(event));
    await run(link.writeSample(7, noiseSound(1, { size: 20000 })));
    await run(link.deleteSample(7));
    await clock.advance(5000);
    expect(link.status()).toMatchObject({ unit: { freeBytes } });
    expect(events[0]).toEqual({ kind: 'soundAdded', slot: 7 });
    expect(events.at(-1)).toEqual({ kind: 'soundDeleted', slot: 7 });
  });

  it.each([0, 1000, 3000, 1.5, NaN])('never deletes node %d', async slot => {
    const { link, outcome, tap } = await connectedRig();
    expect(await outcome(link.deleteSample(slot))).toBe('limit');
    expect(tap.sent).toEqual([]);
  });

  it('draws a waveform that stays within the sound, and auditions it', async () => {
    const { link, run, sampler } = await connectedRig();
    const sound = noiseSound(1, { size: 2000, channels: 2 });
    const onAudition = jest.fn();
    sampler.setSound(1, sound);
    sampler.onAudition(onAudition);
    expect(await run(link.readWaveform(1, sound, 200))).toHaveLength(200 * 4);
    expect(await run(link.readWaveform(1, sound, 900))).toHaveLength(500 * 4);
    await run(link.auditionSample(1));
    expect(onAudition).toHaveBeenCalledWith(1);
  });
});
