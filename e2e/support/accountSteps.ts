import type { Page } from '@playwright/test';

import type { Credentials } from '@dev/seed/sampleDrivers';

import { findButton } from './planSteps';
import { createCredentials } from './stack';

/**
 * Revokes the session on the server, and calls `syncNow` so that the app detects the revocation.
 */
export async function expireSession(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { api, sync, tokens } = fairmile.services;
    const { refreshToken } = await tokens.loadCredentials();
    await api.postPublic('/auth/signout', { refreshToken });
    await sync.syncNow();
  });
  await page.getByText('Please sign in again').waitFor();
}

/**
 * Simulates a restore from a backup without the account: changes the stored `email` to an
 * unregistered address, and then signs up with that address.
 */
export async function signUpAfterLosingAccount(
  page: Page,
): Promise<Credentials> {
  const credentials = createCredentials();
  await page.evaluate(
    (email) =>
      fairmile.services.database.runStatement(
        'UPDATE local_users SET email = ?',
        [email],
      ),
    credentials.email,
  );
  await expireSession(page);
  await findButton(page, /^Create a new account/).click();
  await page
    .getByLabel('Password', { exact: true })
    .last()
    .fill(credentials.password);
  await findButton(page, 'Create account').click();
  return credentials;
}
