import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startFakeInsurers } from '@dev/insurers/startFakeInsurers';
import { CREDENTIALS, TestPhone } from '@dev/testing/TestPhone';
import { createPlan } from '@dev/testing/tripBuilders';

import {
  RealServer,
  SERVER_STARTUP_TIMEOUT_MS,
  SYSTEM_CLOCK,
} from './RealServer';

const { password } = CREDENTIALS;

let directory;
let insurers;
let server;
let phones;
let ids;

function createPhone(name) {
  return TestPhone.create(
    { clock: SYSTEM_CLOCK, server },
    { email: `${name}@example.com` },
  );
}

function getConsent({ services }) {
  return services.api.request('get', '/quote-consent');
}

async function grantConsent(phone) {
  await phone.services.quotes.grantConsent(
    (await getConsent(phone)).consentVersion,
  );
}

/** Detects the revoked session, signs in through `AccountService`, and syncs. */
async function signInAgain(phone, name) {
  await phone.syncNow();
  await phone.services.account.signIn({
    email: `${name}@example.com`,
    password,
  });
  await phone.syncNow();
}

async function writeBeforeBackup() {
  const { driver, withdrawn, consenting, signedOut } = phones;
  ids = {
    kept: await driver.recordTrip(),
    edited: await driver.recordTrip(),
    deleted: await driver.recordTrip(),
  };
  ids.deletedPlan = (await driver.services.plans.savePlan(createPlan())).id;
  await driver.syncNow();
  await grantConsent(withdrawn);
  await grantConsent(consenting);
  ids.revokedRefreshToken = (
    await signedOut.services.tokens.loadCredentials()
  ).refreshToken;
}

async function writeAfterBackup() {
  const { driver, withdrawn, signedOut, deleted } = phones;
  const { plans, preferences, trips } = driver.services;
  ids.added = await driver.recordTrip();
  ids.addedPlan = (await plans.savePlan(createPlan())).id;
  await trips.editTrip(ids.edited, { label: 'Bus', isExcluded: true });
  await trips.deleteTrip(ids.deleted);
  await plans.deletePlan(ids.deletedPlan);
  await preferences.updatePreferences({ autoDetect: false });
  await withdrawn.services.quotes.withdrawConsent();
  await signedOut.services.api.postPublic('/auth/signout', {
    refreshToken: ids.revokedRefreshToken,
  });
  await deleted.services.api.request('delete', '/account', {
    body: { password },
  });
  phones.lost = await createPhone('lost');
  ids.lostTrip = await phones.lost.recordTrip();
  for (const phone of [driver, withdrawn, phones.lost]) await phone.syncNow();
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'fairmile-restore-'));
  insurers = await startFakeInsurers();
  server = new RealServer({ INSURERS: insurers.insurersJson });
  await server.replaceDatabase();
  await server.startProcess();
  phones = {};
  for (const name of [
    'driver',
    'withdrawn',
    'consenting',
    'signedOut',
    'signingOut',
    'deleted',
  ]) {
    phones[name] = await createPhone(name.toLowerCase());
  }
  const dumpPath = join(directory, 'fairmile.dump');

  await writeBeforeBackup();
  await server.dumpDatabase(dumpPath);
  await writeAfterBackup();
  await server.restoreDatabase(dumpPath);
  await server.runCli('finish-restore');
  await server.runCli('delete-accounts', phones.deleted.userId);
  await server.startProcess();
}, 3 * SERVER_STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await server.stop();
  await insurers.stop();
  await rm(directory, { recursive: true });
});

describe('a new device, after the original device has signed in again', () => {
  let newPhone;

  beforeAll(async () => {
    await signInAgain(phones.driver, 'driver');
    newPhone = await createPhone('driver');
    await newPhone.syncNow();
  });

  it('converges to the trip additions and deletions made after the backup', async () => {
    expect((await newPhone.listTripIds()).sort()).toEqual(
      [ids.kept, ids.edited, ids.added].sort(),
    );
  });

  it('pulls the trip edits made after the backup', async () => {
    expect(await newPhone.getTrip(ids.edited)).toMatchObject({
      label: 'Bus',
      status: 'excluded',
    });
  });

  it('converges to the plan additions and deletions made after the backup', async () => {
    expect(await newPhone.services.plans.listPlans()).toMatchObject([
      { id: ids.addedPlan },
    ]);
  });

  it('pulls the preference edit made after the backup', async () => {
    expect(
      (await newPhone.services.preferences.getPreferences()).autoDetect,
    ).toBe(false);
  });
});

it('rejects a refresh token that was revoked after the backup', async () => {
  await expect(
    phones.signedOut.services.api.postPublic('/auth/refresh', {
      refreshToken: ids.revokedRefreshToken,
    }),
  ).rejects.toMatchObject({ code: 'unauthorized' });
});

it('suspends a consent that the backup contains', async () => {
  await signInAgain(phones.consenting, 'consenting');

  expect((await getConsent(phones.consenting)).status).toBe('suspended');
});

it('resends a withdrawal made after the backup', async () => {
  await signInAgain(phones.withdrawn, 'withdrawn');

  expect((await getConsent(phones.withdrawn)).status).toBe('none');
});

it('reports an expired session when prepareSignOut runs the first sync after the restore', async () => {
  expect(
    await phones.signingOut.services.account.prepareSignOut(),
  ).toMatchObject({ syncStatus: 'expired' });
});

it('clears the local data of an account that delete-accounts deleted', async () => {
  await phones.deleted.services.account.runPeriodicWork();

  expect(await phones.deleted.services.session.listLocalUsers()).toEqual([]);
});

it('transfers the trips of an account created after the backup to a new account', async () => {
  const { account, accountRecovery, api } = phones.lost.services;
  await phones.lost.syncNow();
  await account.signUp({ email: 'lost@example.com', password });

  await accountRecovery.transferData(phones.lost.userId);
  await phones.lost.syncNow();

  expect((await api.request('get', '/trips')).trips).toMatchObject([
    { id: ids.lostTrip },
  ]);
});
