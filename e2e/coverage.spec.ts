import { expect, test } from './support/fixtures';

test('a downloaded region stays on the phone until it is removed', async ({
  page,
  phone,
}) => {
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
  await expect(removeButton).toBeVisible();
  await phone.restartApp();
  await openCoverage();
  await removeButton.click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(downloadButton).toBeVisible();
});
