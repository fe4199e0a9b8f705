import { randomUUID } from 'node:crypto';

import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import { CREDENTIALS, TestPhone } from '@dev/testing/TestPhone';

import { describeEachServer } from './describeEachServer';

const { password } = CREDENTIALS;
const CLEARED_STATE = { localUsers: [], hasNotice: true, tokens: null };

async function readLocalState({ platform, services: { session } }) {
  return {
    localUsers: await session.listLocalUsers(),
    hasNotice: await session.hasAccountDeletionNotice(),
    tokens: await platform.tokenStorage.readTokens(),
  };
}

describeEachServer((backend) => {
  let phone;
  let email;

  async function deleteAccountOnOtherPhone() {
    const otherPhone = await TestPhone.create(backend, { email });
    await otherPhone.services.account.deleteAccount(password);
  }

  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    phone = await TestPhone.create(backend, { email });
    await phone.recordTrip();
  });

  describe('after a deletion on another device', () => {
    it('clears the local data in a background sync', async () => {
      await deleteAccountOnOtherPhone();
      phone.restartApp();

      await phone.services.account.runPeriodicWork();

      expect(await readLocalState(phone)).toEqual(CLEARED_STATE);
    });

    it('stops an open drive and the geofence', async () => {
      phone.platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
      await phone.services.account.startBackgroundWork();
      await phone.services.recorder.startManualDrive();
      await deleteAccountOnOtherPhone();

      await phone.services.account.runPeriodicWork();

      expect(phone.platform.location.getValue()).toMatchObject({
        gps: null,
        geofence: null,
      });
    });

    it('clears the local data of an expired session', async () => {
      await phone.services.tokens.expireSession();
      await deleteAccountOnOtherPhone();

      await phone.services.account.runPeriodicWork();

      expect(await readLocalState(phone)).toEqual(CLEARED_STATE);
    });

    it('removes the notice at the next sign-up', async () => {
      await deleteAccountOnOtherPhone();
      await phone.services.account.runPeriodicWork();

      await phone.signIn(email);

      expect(await phone.services.session.hasAccountDeletionNotice()).toBe(
        false,
      );
    });
  });

  describe('deleteAccount', () => {
    it('clears the local data when only its response is lost', async () => {
      phone.faults.setRule(({ url }) =>
        url === '/account' ? 'lostResponse' : 'none',
      );

      await phone.services.account.deleteAccount(password);

      expect(await readLocalState(phone)).toEqual(CLEARED_STATE);
    });

    it('rejects with deletion_unconfirmed when every response is lost', async () => {
      phone.faults.setFault('lostResponse');

      await expect(
        phone.services.account.deleteAccount(password),
      ).rejects.toMatchObject({ code: 'deletion_unconfirmed' });
    });

    it('resolves when retried after deletion_unconfirmed', async () => {
      phone.faults.setFault('lostResponse');
      await phone.services.account
        .deleteAccount(password)
        .catch(() => undefined);
      await phone.syncNow();
      phone.faults.setFault('none');

      await phone.services.account.deleteAccount(password);

      expect(await readLocalState(phone)).toEqual(CLEARED_STATE);
    });

    it('retains the local data when the request does not reach the server', async () => {
      phone.faults.setRule(({ url }) =>
        url === '/account' ? 'delay' : 'none',
      );

      await expect(
        phone.services.account.deleteAccount(password),
      ).rejects.toMatchObject({ code: 'timeout' });

      expect(await phone.listTripIds()).toHaveLength(1);
    });
  });

  it('retains the local data when the server rejects the tokens as unknown', async () => {
    const { accessToken } = await phone.platform.tokenStorage.readTokens();
    await phone.platform.tokenStorage.writeTokens({
      accessToken: `${accessToken}x`,
      refreshToken: randomUUID(),
    });
    phone.restartApp();

    await phone.services.account.runPeriodicWork();

    expect(await phone.services.session.getSession()).toMatchObject({
      isExpired: true,
    });
    expect(await phone.listTripIds()).toHaveLength(1);
  });
});
