import { readFile } from 'node:fs/promises';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';
import { MAX_CODES_PER_HOUR } from '@rules/account';

import {
  expireSession,
  signUpAfterLosingAccount,
} from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { chooseDestination, findButton } from './support/planSteps';
import {
  createAccount,
  createApiClient,
  createCredentials,
  getStackUrls,
  listServerTrips,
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
  expect(exported.phone.trips).toHaveLength(1);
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
    page.getByText('1 trip hasn’t finished syncing and may be lost.'),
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
  await expect(page.getByText('Try a name, an address')).toBeVisible();
  await expect(page.getByText(SAMPLE_PLACES.park.name)).toHaveCount(0);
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

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(createApiClient(credentials)).rejects.toThrow('401');
});

test('shows the deletion notice on a second device', async ({
  phone,
  page,
}) => {
  const credentials = await phone.openAsSampleDriver('newcomer');
  const api = await createApiClient(credentials);
  await api.delete('/account', { data: credentials });

  await phone.restartApp();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText(credentials.email)).toHaveCount(0);
});

test('shows the export as phone-only when offline', async ({ phone, page }) => {
  await phone.openAsSampleDriver('newcomer');
  await page.evaluate(() => fairmile.simulator.setOnline(false));
  await phone.openTab('Settings');

  const download = page.waitForEvent('download');
  await findButton(page, /^Export my data/).click();

  await expect(page.getByText('only what’s on this phone')).toBeVisible();
  expect((await download).suggestedFilename()).toContain('phone-only');
});

test('shows the error state for an HTML response with status 200', async ({
  phone,
  page,
}) => {
  const credentials = await createAccount();
  await phone.openSignedOut();
  await page.route('**/auth/signin', (route) =>
    route.fulfill({
      contentType: 'text/html',
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: '<html>Wi-Fi</html>',
    }),
  );

  await signIn(page, credentials);

  await expect(page.getByText('If you’re on public Wi-Fi')).toBeVisible();
});

test('preserves the email when switching from sign-up to sign-in', async ({
  phone,
  page,
}) => {
  await phone.openSignedOut();
  await findButton(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('driver@example.com');

  await findButton(page, 'I already have an account').click();

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(
    'driver@example.com',
  );
});

test.describe('password reset', () => {
  async function requestCode(page, email) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await findButton(page, 'Send code').click();
  }

  test.beforeEach(async ({ phone, page }) => {
    await phone.openSignedOut();
    await findButton(page, 'I already have an account').click();
    await findButton(page, 'Forgot your password?').click();
  });

  test('clears the code and its error after the email changes', async ({
    page,
  }) => {
    await requestCode(page, createCredentials().email);
    await page.getByRole('textbox', { name: 'Code' }).fill('12345678');
    await page.getByLabel('New password').last().fill('a brand new password');
    await findButton(page, 'Save new password').click();
    await page.getByText('That code is wrong').waitFor();

    await findButton(page, 'Back').click();
    await requestCode(page, createCredentials().email);

    await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue('');
    await expect(page.getByText('That code is wrong')).toHaveCount(0);
  });

  test('shows that no code was sent when MAX_CODES_PER_HOUR is exceeded', async ({
    page,
    request,
  }) => {
    const { email } = createCredentials();
    for (let count = 0; count < MAX_CODES_PER_HOUR; count++) {
      await request.post(`${getStackUrls().apiUrl}/auth/password-reset`, {
        data: { email },
      });
    }

    await requestCode(page, email);

    await expect(page.getByText('No new code was sent')).toBeVisible();
  });
});

test.describe('with an expired session', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.openAsSampleDriver('newcomer');
    await expireSession(page);
  });

  test('stops recording from the sign-in screen', async ({ page }) => {
    await findButton(page, 'Stop recording').click();

    await expect(page.getByText('Not recording drives')).toBeVisible();
  });

  test('removes the local data after confirmation', async ({ page }) => {
    await findButton(page, 'Remove my trips from this phone').click();
    await findButton(page, 'Remove trips').click();

    await expect(page.getByText('Know the road')).toBeVisible();
    expect(
      await page.evaluate(() => fairmile.services.session.listLocalUsers()),
    ).toEqual([]);
  });

  test("removes the previous user's data from the Settings screen of the next user", async ({
    phone,
    page,
  }) => {
    await fillCredentials(page, await createAccount());
    await findButton(page, 'Sign in').click();
    await phone.openTab('Settings');

    await findButton(page, /^Remove the data of d•••@example.com/).click();
    await findButton(page, 'Remove').click();

    await expect(page.getByText('Left on this phone')).toHaveCount(0);
    expect(
      await page.evaluate(() => fairmile.services.session.listLocalUsers()),
    ).toHaveLength(1);
  });
});

test('uploads the trips of an account that the server lacks after the transfer is confirmed', async ({
  phone,
  page,
}) => {
  await phone.openAsSampleDriver('newcomer');
  const credentials = await signUpAfterLosingAccount(page);

  await findButton(page, 'Move to this account').click();

  await expect.poll(() => listServerTrips(credentials)).toHaveLength(3);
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
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await profileUpload;

  await secondPhone.openAs(credentials);
  await secondPhone.openTab('Settings');

  await expect(
    secondPhone.page.getByRole('radio', { name: 'Kilometers' }),
  ).toBeChecked();
});
