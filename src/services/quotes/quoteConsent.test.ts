import { millisecondsInHour } from 'date-fns/constants';

import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { TEST_FORM } from './testing/builders';
import {
  getStoredConsent,
  grantConsent,
  saveDraft,
  submitForm,
  TEST_DRAFT,
} from './testing/phoneActions';

const NO_PERSONAL_DATA = {
  consent: { status: 'none' },
  draft: null,
  requests: [],
};

let backend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  backend.server.quotes.updateEligibility({ avgScore: 31, tripCount: 18 });
  phone = await TestPhone.create(backend);
  await grantConsent(phone);
  await saveDraft(phone);
  await submitForm(phone);
  await backend.clock.advanceBy(1000);
});

function getOverview(target = phone) {
  return target.services.quotes.getOverview();
}

function getServerStatus() {
  return backend.server.quotes.getConsent(phone.userId).status;
}

async function createSyncedPhone(clockOffsetMs = 0) {
  const otherPhone = await TestPhone.create(backend, { clockOffsetMs });
  await otherPhone.syncNow();
  return otherPhone;
}

async function withdrawOffline(target = phone) {
  target.faults.setFault('offline');
  await target.services.quoteCommands.withdrawConsent();
  target.faults.setFault('none');
  await backend.clock.advanceBy(1000);
}

async function withdrawAndGrant(target: TestPhone) {
  await target.services.quoteCommands.withdrawConsent();
  await backend.clock.advanceBy(1000);
  await grantConsent(target);
  await backend.clock.advanceBy(1000);
}

describe('withdrawConsent', () => {
  it('resolves to true after the server confirms it', async () => {
    expect(await phone.services.quoteCommands.withdrawConsent()).toBe(true);
  });

  it('deletes an exported file while offline', async () => {
    await phone.services.dataExporter.shareExport();

    await withdrawOffline();

    expect(phone.platform.fileSharing.files.size).toBe(0);
  });

  it.each(['offline', 'unavailable', 'lostResponse'] as const)(
    'resolves to false with the local copies deleted on the fault %s',
    async (fault) => {
      phone.faults.setFault(fault);

      expect(await phone.services.quoteCommands.withdrawConsent()).toBe(false);
      expect(await getOverview()).toMatchObject({
        ...NO_PERSONAL_DATA,
        isWithdrawalPending: true,
      });
    },
  );

  it('is sent before any trip upload after a restart', async () => {
    await phone.recordTrip();
    await phone.services.quotes.withdrawConsent();
    phone.restartApp();
    let statusAtUpload;
    phone.interruptRequest(
      'put /trips',
      async () => (statusAtUpload = getServerStatus()),
    );

    await phone.syncNow();

    expect(statusAtUpload).toBe('none');
  });

  it('discards the response of an in-flight request', async () => {
    phone.interruptRequest('post /quote-requests', () =>
      phone.services.quotes.withdrawConsent(),
    );

    await submitForm(phone, { ...TEST_FORM, vehicleYear: 2020 });

    expect(await getOverview()).toMatchObject(NO_PERSONAL_DATA);
  });

  it('discards the response of an in-flight syncConsent', async () => {
    phone.interruptRequest('get /quote-requests', () =>
      phone.services.quotes.withdrawConsent(),
    );

    await phone.services.quotes.syncConsent();

    expect(await getOverview()).toMatchObject(NO_PERSONAL_DATA);
  });

  it('takes precedence over an in-flight grant', async () => {
    phone.interruptRequest('put /quote-consent', async () => {
      await phone.services.quotes.withdrawConsent();
      await backend.clock.advanceBy(1000);
    });
    await grantConsent(phone);

    await phone.syncNow();

    expect(getServerStatus()).toBe('none');
  });

  it('discards a later saveDraft', async () => {
    const { optedInAt } = await getStoredConsent(phone);
    await phone.services.quotes.withdrawConsent();

    await phone.services.quotes.saveDraft(TEST_DRAFT, optedInAt);

    expect((await getOverview()).draft).toBeNull();
  });

  it('is sent before a new grant', async () => {
    await withdrawOffline();

    await phone.services.quotes.grantConsent(
      backend.server.quotes.consentVersion,
    );

    expect(backend.server.quotes.listRequests(phone.userId)).toEqual([]);
    expect(await getOverview()).toMatchObject({
      consent: { status: 'granted' },
      isWithdrawalPending: false,
    });
  });

  it('is sent from a phone that has never stored the consent', async () => {
    const otherPhone = await TestPhone.create(backend);
    await withdrawOffline(otherPhone);

    await otherPhone.syncNow();

    expect(getServerStatus()).toBe('none');
  });
});

describe('with a second phone', () => {
  it('stores status granted in its first sync', async () => {
    expect((await getStoredConsent(await createSyncedPhone())).status).toBe(
      'granted',
    );
  });

  it('deletes the local copies after a withdrawal on the other phone', async () => {
    await (await createSyncedPhone()).services.quoteCommands.withdrawConsent();

    await phone.syncNow();

    expect(await getOverview()).toMatchObject({
      ...NO_PERSONAL_DATA,
      wasErasedRemotely: true,
    });
  });

  it('deletes the draft and an unacknowledged request after a withdrawal and grant on the other phone', async () => {
    phone.faults.setFault('offline');
    await submitForm(phone, { ...TEST_FORM, vehicleYear: 2020 });
    await withdrawAndGrant(await createSyncedPhone());
    phone.faults.setFault('none');

    await phone.syncNow();

    expect(await getOverview()).toMatchObject({
      consent: { status: 'granted' },
      draft: null,
      requests: [],
    });
  });

  describe.each([0, millisecondsInHour, -millisecondsInHour])(
    'whose clock is offset by %d ms',
    (clockOffsetMs) => {
      it('retains a grant that follows its offline withdrawal', async () => {
        const otherPhone = await createSyncedPhone(clockOffsetMs);
        await withdrawOffline(otherPhone);
        await withdrawAndGrant(phone);
        const requestId = await submitForm(phone);

        await otherPhone.syncNow();

        expect(await getOverview(otherPhone)).toMatchObject({
          consent: { status: 'granted' },
          requests: [{ id: requestId }],
        });
      });

      it('deletes a grant that precedes its offline withdrawal', async () => {
        const otherPhone = await createSyncedPhone(clockOffsetMs);
        await withdrawAndGrant(phone);
        await withdrawOffline(otherPhone);

        await otherPhone.syncNow();

        expect(getServerStatus()).toBe('none');
      });
    },
  );
});

describe('requeueWithdrawal', () => {
  it('deletes a consent that a delivered withdrawal left on the server', async () => {
    const { withdrawConsent } = backend.server.quotes;
    backend.server.quotes.withdrawConsent = () => undefined;
    await phone.services.quoteCommands.withdrawConsent();
    backend.server.quotes.withdrawConsent = withdrawConsent;

    await phone.services.quotes.requeueWithdrawal(phone.userId);
    await phone.syncNow();

    expect(getServerStatus()).toBe('none');
  });

  it('retains a grant that followed the withdrawal', async () => {
    await withdrawAndGrant(phone);

    await phone.services.quotes.requeueWithdrawal(phone.userId);
    await phone.syncNow();

    expect(getServerStatus()).toBe('granted');
  });
});

it('returns no quote data after a user switch', async () => {
  await phone.signIn('other@example.com');

  expect(await getOverview()).toMatchObject({
    consent: null,
    draft: null,
    requests: [],
  });
});
