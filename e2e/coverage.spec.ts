import { expect, test } from './support/fixtures';

test('removes a downloaded region after a restart', async ({ page, phone }) => {
  const openCoverage = async () => {
    await phone.openTab('Settings');
    await page.getByRole('button', { name: /^Coverage/ }).click();
  };
  const downloadButton = page.getByRole('button', {
    name: 'Download Wexcombe',
  });
  const removeButton = page.getByRole('button', {
    name: 'Remove Wexcombe',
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

test('finds a region by the main city in its area name', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Coverage/ }).click();

  await page.getByLabel('City, state or country').fill('wexc');

  await expect(
    page.getByLabel('Map of the crash data for Wexcombe'),
  ).toBeVisible();
  await expect(page.getByText('Part of California')).toBeHidden();
});
