import { createUnitOptions } from '../../support/bounce/beat';
import { openAppAndConnect } from '../../support/browser/actions';
import {
  downloadFile,
  openBounceScreen,
  runBounce,
  selectPassage,
} from '../../support/browser/bounce';
import { expect, test } from '../../support/browser/fixtures';
import { parseStereoWav } from '../../support/audio/parseStereoWav';

test('Acceptance check 4: pad stems of a scene are 48 WAV files, each shareable as WAV or M4A', async ({
  page,
  bridge,
}) => {
  bridge.plugSampler(createUnitOptions());
  await openAppAndConnect(page);
  await openBounceScreen(page);
  await selectPassage(page, 'Scene 2');
  await page.getByRole('radio', { name: /^Pad stems/ }).click();
  await runBounce(page);

  await expect(page.getByText('48 WAV files')).toBeVisible();
  const shareButtons = page.getByRole('button', { name: /^Share .*\.wav$/ });
  await expect(shareButtons).toHaveCount(48);

  // The first file has sound, and the last is silent.
  for (const [button, hasSound] of [
    [shareButtons.first(), true],
    [shareButtons.last(), false],
  ] as const) {
    await button.click();
    const wav = await downloadFile(page, /^Share as WAV/);
    const audio = parseStereoWav(wav.bytes);
    expect(audio).toMatchObject({ sampleRate: 48000, bitDepth: 24 });
    expect(audio.left.some(sample => sample !== 0)).toBe(hasSound);

    await button.click();
    const m4a = await downloadFile(page, /^Share as M4A/);
    expect(m4a.name).toBe(wav.name.replace(/wav$/, 'm4a'));
    expect(m4a.bytes.toString('latin1', 4, 8)).toBe('ftyp');
  }
});
