import { getPeak, measureFrequency } from '../support/audio/measure';
import { parseStereoWav } from '../support/audio/parseStereoWav';
import { BAR_FRAME_COUNT, createUnitOptions } from '../support/bounce/beat';
import { openAppAndConnect, pressButton } from '../support/browser/actions';
import { downloadFile, openBounceScreen } from '../support/browser/bounce';
import {
  FILE_INPUT_LAUNCH,
  INPUT_FREQUENCY,
  writeInputFile,
} from '../support/browser/fileInput';
import { expect, test } from '../support/browser/fixtures';

const WINDOW_FRAME_COUNT = 480;

test.use({ launchOptions: FILE_INPUT_LAUNCH, permissions: ['microphone'] });
test.skip(({ isMobile }) => !isMobile, 'The flow is the same at every size.');
test.beforeAll(writeInputFile);

/** The median over short windows with sound, since a loaded machine causes dropouts in the fake input. */
function measureMedian(
  samples: Float32Array,
  measure: (window: Float32Array) => number,
) {
  const windows = Array.from(
    { length: samples.length / WINDOW_FRAME_COUNT },
    (_, index) =>
      samples.subarray(
        index * WINDOW_FRAME_COUNT,
        (index + 1) * WINDOW_FRAME_COUNT,
      ),
  );
  const values = windows
    .filter(window => getPeak(window) > 0)
    .map(window => measure(window))
    .filter(Number.isFinite);
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

test('a real-time pass solos its pad and records the unprocessed input from Start to Stop', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler(createUnitOptions());
  const getSnareVolume = () => sampler.pad(1, { group: 'A', pad: 2 }).volume;
  await openAppAndConnect(page);
  await openBounceScreen(page);
  await page.getByRole('radio', { name: 'Real-time' }).click();
  await page.getByRole('switch', { name: /^Keep tails/ }).click();
  await expect(page.getByText('3 passes · 0:06 in all')).toBeVisible();
  await pressButton(page, 'Record');

  await pressButton(page, 'Arm');
  await expect(page.getByText('Armed')).toBeVisible();
  expect(getSnareVolume()).toBe(0);
  sampler.setClock(120);
  sampler.play();
  await expect(page.getByText('Stop the unit now.')).toBeVisible();
  sampler.stop();
  await expect(
    page.getByRole('button', { name: 'Arm next pass' }),
  ).toBeVisible();
  expect(getSnareVolume()).toBe(110);
  sampler.setClock('off');

  await pressButton(page, 'Close');
  await pressButton(page, 'Share A7 kick 120bpm.wav');
  const { left } = parseStereoWav(
    (await downloadFile(page, /^Share as WAV/)).bytes,
  );
  expect(left.length).toBe(BAR_FRAME_COUNT);
  expect(measureMedian(left, getPeak)).toBeCloseTo(0.5, 1);
  expect(measureMedian(left, measureFrequency)).toBeCloseTo(
    INPUT_FREQUENCY,
    -1,
  );
});
