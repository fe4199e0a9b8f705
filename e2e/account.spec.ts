import { readFile } from 'node:fs/promises';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import { chooseDestination, findButton } from './support/planSteps';
import {
  createAccount,
  createApiClient,
  createCredentials,
  waitForMail,
} from './support/stack';

async function fillCredentials(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

async function signIn(page, credentials) {
  await findButton(page, 'I already have an account').click();
  await fillCredentials(page, credentials);
  await findButton(page, 'Sign in').click();
}

async function submitDeletion(phone, password) {
  await phone.openTab('Settings');
  await findButton(phone.page, 'Delete account').click();
  await phone.page
    .getByLabel('Confirm with your password')
    .last()
    .fill(password);
  await findButton(phone.page, 'Delete my account').click();
}

test('opens the first permission step after sign-up', async ({
  phone,
  page,
}) => {
  await phone.openSignedOut();

  await findButton(page, 'Create account').click();
  await fillCredentials(page, createCredentials());
  await findButton(page, 'Create account').click();

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('shows an error and retains the email after an incorrect password', async ({
  phone,
  page,
}) => {
  const { email } = await createAccount();
  await phone.openSignedOut();

  await signIn(page, { email, password: 'not the password' });

  await expect(
    page.getByText('That email and password don’t match'),
  ).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('persists the session across an app restart', async ({ phone, page }) => {
  await phone.openAsNewDriver();

  await phone.restartApp();

  await expect(findButton(page, 'Where to?')).toBeVisible();
});

test('resets the password with the code from the email', async ({
  phone,
  page,
}) => {
  const { email } = await createAccount();
  await phone.openSignedOut();
  await findButton(page, 'I already have an account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);

  await findButton(page, 'Forgot your password?').click();
  await findButton(page, 'Send code').click();
  const [code] = (await waitForMail(email)).text.match(/\d{4} ?\d{4}/);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByLabel('New password').last().fill('a brand new password');
  await findButton(page, 'Save new password').click();

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await expect(
    createApiClient({ email, password: 'a brand new password' }),
  ).resolves.toBeDefined();
});

test('exports server data and an unsynced trip', async ({ phone, page }) => {
  const { email } = await phone.openAsSampleDriver('newcomer');
  await page.route('**/trips', (route) => route.abort());
  await page.evaluate(() => fairmile.simulator.runAcceptanceCheck4());
  await phone.openTab('Settings');

  const download = page.waitForEvent('download');
  await findButton(page, /^Export my data/).click();

  const exported = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(JSON.stringify(exported.server)).toContain(email);
  expect(exported.server.trips).toHaveLength(3);
  expect(exported.phone.trips).toHaveLength(4);
});

test('shows the unsynced trip count in the sign-out dialog', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await page.evaluate(() => fairmile.simulator.setOnline(false));
  await page.evaluate(() => fairmile.simulator.runAcceptanceCheck4());
  await phone.openTab('Settings');

  await findButton(page, /^Sign out/).click();

  await expect(
    page.getByText('1 trip hasn’t synced yet and will be lost.'),
  ).toBeVisible();
});

test('shows no recent places of the previous user after a user switch', async ({
  phone,
  page,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await chooseDestination(page, SAMPLE_PLACES.park.name);
  await phone.openTab('Settings');
  await findButton(page, /^Sign out/).click();
  await findButton(page, 'Sign out').click();

  await signIn(page, await createAccount());

  await findButton(page, 'Where to?').click();
  await expect(page.getByText('Find a place')).toBeVisible();
});

test('rejects account deletion with an incorrect password', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();

  await submitDeletion(phone, 'not the password');

  await expect(page.getByText('That isn’t your password.')).toBeVisible();
});

test('deletes the account on the server and returns to Welcome', async ({
  phone,
  page,
}) => {
  const credentials = await phone.openAsSampleDriver('newcomer');

  await submitDeletion(phone, credentials.password);

  await expect(page.getByText('Know the road')).toBeVisible();
  await expect(createApiClient(credentials)).rejects.toThrow('401');
});

test('clears local data on a second device after account deletion', async ({
  phone,
  secondPhone,
}) => {
  const credentials = await phone.openAsSampleDriver('newcomer');
  await secondPhone.openAs(credentials);
  await submitDeletion(phone, credentials.password);
  await phone.page.getByText('Know the road').waitFor();
  const { page } = secondPhone;
  await secondPhone.restartApp();

  await findButton(page, 'Remove my trips from this phone').click();
  await findButton(page, 'Sign out anyway').click();

  await expect(page.getByText('Know the road')).toBeVisible();
  expect(
    await page.evaluate(() => fairmile.services.session.getUserId()),
  ).toBeNull();
});

test('syncs the distance units to a second device', async ({
  phone,
  secondPhone,
  page,
}) => {
  const credentials = await phone.openAsNewDriver();
  await phone.openTab('Settings');
  const profileUpload = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await profileUpload;

  await secondPhone.openAs(credentials);
  await secondPhone.openTab('Settings');

  await expect(
    secondPhone.page.getByRole('radio', { name: 'Kilometres' }),
  ).toBeChecked();
});
