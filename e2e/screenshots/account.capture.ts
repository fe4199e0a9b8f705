import {
  expireSession,
  signUpAfterLosingAccount,
} from '../support/accountSteps';
import { test } from '../support/fixtures';
import { findButton } from '../support/planSteps';
import { createAccount } from '../support/stack';

const FORMS = [
  {
    screen: 'sign-in',
    link: 'I already have an account',
    submit: 'Sign in',
    errorText: 'don’t match',
  },
  {
    screen: 'sign-up',
    link: 'Create account',
    submit: 'Create account',
    errorText: 'already has an account',
  },
];

for (const { screen, link, submit, errorText } of FORMS) {
  test(screen, async ({ phone, page, captureState }) => {
    const { email } = await createAccount();
    await phone.openSignedOut();
    await findButton(page, link).click();
    await captureState(`${screen}-default`);

    await page.getByRole('textbox', { name: 'Email' }).fill('driver@example');
    await findButton(page, submit).click();
    await page.getByText('Enter an email address').waitFor();
    await captureState(`${screen}-invalid`);

    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill('not the password');
    await findButton(page, submit).click();
    await page.getByText(errorText).waitFor();
    await captureState(`${screen}-error`);
  });
}

test('captures the Welcome and password reset screens', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openSignedOut();
  await findButton(page, 'Create account').waitFor();
  await captureState('welcome-default');

  await findButton(page, 'I already have an account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('driver@example.com');
  await findButton(page, 'Forgot your password?').click();
  await captureState('password-reset-email');

  await findButton(page, 'Send code').click();
  await page.getByText('Check your email').waitFor();
  await captureState('password-reset-code');
});

test('captures the Settings screen', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();
  await phone.openTab('Settings');
  await page.getByText('Tracking frequency').waitFor();
  await captureState('settings-default');

  await findButton(page, /^About Fairmile/).click();
  await captureState('about-default');
  await findButton(page, 'Back').click();
  await findButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureState('settings-account');

  await page.evaluate(() => fairmile.simulator.setOnline(false));
  await page.evaluate(() => fairmile.simulator.runAcceptanceCheck4());
  await findButton(page, /^Sign out/).click();
  await page.getByText('may be lost').waitFor();
  await captureState('settings-sign-out');
  await findButton(page, 'Cancel').click();

  await findButton(page, 'Delete account').click();
  await captureState('settings-delete-account');
});

test('captures the notice for a deleted account', async ({
  phone,
  page,
  captureState,
}) => {
  const { password } = await phone.openAsNewDriver();

  await page.evaluate(
    (text) => fairmile.services.account.deleteAccount(text),
    password,
  );

  await page.getByText('Your account was deleted').waitFor();
  await captureState('welcome-account-deleted');
});

test('captures the expired session state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await expireSession(page);
  await page.getByText('Still recording drives').waitFor();
  await captureState('sign-in-expired');

  await findButton(page, 'Remove my trips from this phone').click();
  await findButton(page, 'Remove trips').waitFor();
  await captureState('sign-in-remove-trips');
});

test('captures the data transfer from an account that the server does not store', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsSampleDriver('commuter');
  await signUpAfterLosingAccount(page);
  await findButton(page, 'Move to this account').waitFor();
  await captureState('sign-up-move-trips');

  await findButton(page, 'Not now').last().click();
  await phone.openTab('Settings');
  await findButton(page, 'Move to this account').scrollIntoViewIfNeeded();
  await captureState('settings-earlier-account');
});
