import { expect, test } from './support/fixtures';

test('removes a downloaded region after a restart', async ({ page, phone }) => {
  const openCoverage = async () => {
    await phone.openTab('Settings');
    await page.getByRole('button', { name: /^Coverage/ }).click();
  };
  const downloadButton = page.getByRole('button', {
    name: 'Download Great Britain',
  });
  const removeButton = page.getByRole('button', {
    name: 'Remove Great Britain',
  });
  await phone.openAsNewDriver();
  await openCoverage();

  await downloadButton.click();
  await removeButton.waitFor();
  await phone.restartApp();
  await openCoverage();
  await removeButton.click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(downloadButton).toBeVisible();
});
