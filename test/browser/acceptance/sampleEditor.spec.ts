import { createSine } from '../../support/audio/tones';
import { expectNoAxeViolations } from '../../support/browser/actions';
import { expect, test } from '../../support/browser/fixtures';
import { openFirstSound } from '../../support/browser/sampleEditor';

const contents = {
  projects: {},
  sounds: { 1: createSine(220, 0.2, { sampleRate: 8000 }) },
};

test('Acceptance check 10: with an EP-133 connected, the Sample Editor has no multi-sample option', async ({
  page,
  bridge,
}) => {
  bridge.plugSampler({ model: 'ep133', contents });
  await openFirstSound(page);

  const tools = page.getByRole('tablist', { name: 'Tools' }).getByRole('tab');
  await expect(tools).toHaveText([/^Edit/, /^Effects/, /^Chop/, /^Stems/]);
  await expect(page.getByText(/multi/i)).toHaveCount(0);
  await expectNoAxeViolations(page);
});
