import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

test('each tab and Settings opens, alone and without complaint', async ({
  page,
}) => {
  const complaints: string[] = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      complaints.push(message.text());
    }
  });
  const title = page.getByRole('heading', { level: 1 });
  await page.goto('/');

  for (const name of ['Scenes', 'Play', 'Samples', 'Backups', 'Device']) {
    await page.getByRole('tab', { name }).click();
    await expect(title).toHaveText([name]);
    await expect(page).toHaveTitle(`${name} · Padloft`);
  }
  // Among much else, this finds a control that a hidden tab left within the keyboard's reach.
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await expect(title).toHaveText(['Settings']);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(title).toHaveText(['Device']);
  expect(complaints).toEqual([]);
});
