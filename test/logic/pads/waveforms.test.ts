import fc from 'fast-check';
import { buildPeakLevels, getPeakRange } from '../../../src/music/peakLevels';
import { finishSteps } from '../../../src/types/steps';
import type { TestApp } from '../../support/app/TestApp';
import { noiseSound } from '../../support/backups/sounds';
import { connectPadsApp } from './scenario';

describe('peak levels', () => {
  test('a range contains every sample in it at any zoom', () => {
    const anySamples = fc.int16Array({
      minLength: 1,
      maxLength: 2000,
      size: 'max',
    });
    fc.assert(
      fc.property(anySamples, fc.nat(), fc.nat(), (samples, start, length) => {
        const from = start % samples.length;
        const to = from + 1 + (length % (samples.length - from));
        const levels = finishSteps(
          buildPeakLevels({ pcm: new Uint8Array(samples.buffer), channels: 1 }),
        );
        const { low, high } = getPeakRange(levels, from, to);
        expect(low * 32768).toBeLessThanOrEqual(
          Math.min(...samples.subarray(from, to)),
        );
        expect(high * 32768).toBeGreaterThanOrEqual(
          Math.max(...samples.subarray(from, to)),
        );
      }),
    );
  });

  test('a click in one channel shows only at its own frame', () => {
    const right = new Float32Array(1000);
    right[500] = 0.5;
    const levels = finishSteps(
      buildPeakLevels({ channels: [new Float32Array(1000), right] }),
    );
    expect(
      [499, 500, 501].map(frame => getPeakRange(levels, frame, frame + 1).high),
    ).toEqual([0, 0.5, 0]);
  });
});

describe('unit thumbnails', () => {
  function loadKickPeaks(app: TestApp) {
    const { soundCache, unitThumbnails } = app.context;
    return app.clock.run(
      unitThumbnails.loadPeaks(
        soundCache.lastSeen(app.record.home!.serial, 1)!,
      ),
    );
  }

  test('a thumbnail is available after a restart without the unit', async () => {
    const app = await connectPadsApp();
    const peaks = await loadKickPeaks(app);
    await app.settle();
    app.cable.unplug(app.sampler);
    await app.reload();
    expect(Math.max(...peaks)).toBeGreaterThan(0);
    expect(await loadKickPeaks(app)).toEqual(peaks);
  });

  test('a sound that was replaced on the unit is not stored under the old key', async () => {
    const app = await connectPadsApp();
    app.sampler.setSound(1, noiseSound(7));
    await expect(loadKickPeaks(app)).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});
