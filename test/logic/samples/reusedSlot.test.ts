import { isSameSound } from '../../../src/music/compare/isSameSound';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import { connectedRig } from '../sampler/rig';

const SOUND = noiseSound(1);

/** Writes `SOUND` to a unit that gives a new sound `staleSettings` from a deleted one. */
async function writeOverStaleSettings(staleSettings) {
  const { link, run, sampler } = await connectedRig({ model: 'ep40' });
  const unsubscribe = sampler.onChange(() => {
    unsubscribe();
    sampler.setSound(1, { ...sampler.sound(1), settings: staleSettings });
  });
  await run(link.writeSample(1, SOUND));
  return run(link.readSample(1));
}

test('a deleted sound’s tempo is replaced with a blank pad’s', async () => {
  const sound = await writeOverStaleSettings({ 'sound.bpm': 87 });
  expect(sound.settings['sound.bpm']).toBe(120);
});

test('a deleted sound’s zones are replaced with one that changes nothing', async () => {
  const sound = await writeOverStaleSettings(zonesAt(48, 60));
  expect(sound.settings.regions).toHaveLength(1);
  expect(isSameSound(sound, SOUND)).toBe(true);
});
