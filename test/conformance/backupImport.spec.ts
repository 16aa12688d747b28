import path from 'node:path';
import { pressButton } from '../support/browser/actions';
import { importFiles } from '../support/browser/backupActions';
import { expect, test } from '../support/browser/fixtures';
import { readFixture } from './fixtures';

const EXPECTED_TEXTS = {
  'official/project.ppak': /3 scenes · 4 sounds/,
  'synthetic/ep1320-project.ppak': /sounds 100, 200, 218, 400 and 500/,
  'synthetic/two-projects.zip': /^Imported 2 items$/,
  'synthetic/Rezipped Copy.PAK.zip': /^Imported “Rezipped Copy”$/,
  'synthetic/one-damaged-sound.pak': /Sound 100 “dry snare” is damaged/,
  'synthetic/cut-short.pak': /Unrecognised backup.*is incomplete/,
  'synthetic/not-a-backup.pak': /Unrecognised backup/,
};

const PROJECT_NUMBERS = {
  'synthetic/ep133-system.pak': [1, 2, 3, 4, 5],
  'synthetic/ep40-system.pak': [1, 9],
};

async function importFixture(page, name: string) {
  await page.goto('/');
  await importFiles(page, { [path.basename(name)]: readFixture(name) });
}

for (const [name, text] of Object.entries(EXPECTED_TEXTS)) {
  test(`importing ${name} shows ${text.source}`, async ({ page }) => {
    await importFixture(page, name);
    await expect(page.getByText(text)).toBeVisible();
  });
}

for (const [name, numbers] of Object.entries(PROJECT_NUMBERS)) {
  test(`each used project of ${name} opens`, async ({ page }) => {
    await importFixture(page, name);
    for (const number of numbers) {
      await pressButton(page, new RegExp(`^Project ${number},`));
      await expect(
        page.getByRole('heading', { name: `Project ${number}` }),
      ).toBeVisible();
      await pressButton(page, 'Back');
    }
  });
}
