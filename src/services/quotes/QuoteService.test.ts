import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

import type { QuoteOverview } from './QuoteRequest';
import { TEST_APPLICATION } from './testing/builders';

const DRAFT = {
  ...TEST_APPLICATION,
  vehicleYear: '20',
  birthDate: '04/18/1991',
};
const NO_PERSONAL_DATA = {
  consent: { status: 'none' },
  draft: null,
  requests: [],
};

let backend: TestBackend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  backend.server.quotes.updateEligibility({ avgScore: 31, tripCount: 18 });
  phone = await TestPhone.create(backend);
});

function grantConsent(): Promise<void> {
  return phone.services.quotes.grantConsent(
    backend.server.quotes.consentVersion,
  );
}

function submitRequest(application = TEST_APPLICATION): Promise<void> {
  return phone.services.quotes.submitRequest(application);
}

function getOverview(target = phone): Promise<QuoteOverview> {
  return target.services.quotes.getOverview();
}

function listRoutes(): string[] {
  return backend.server.requests.map(({ route }) => route);
}

function listServerRequests(): unknown[] {
  return backend.server.quotes.listRequests(phone.userId);
}

describe('a request stays on the phone', () => {
  afterEach(() => expect(listRoutes()).not.toContain('post /quote-requests'));

  it('without consent', async () => {
    await expect(submitRequest()).rejects.toMatchObject({
      code: 'consent_required',
    });
  });

  it('when the consent is outdated', async () => {
    await grantConsent();
    backend.server.quotes.consentVersion = 'version-2';
    await phone.syncNow();

    await expect(submitRequest()).rejects.toMatchObject({
      code: 'consent_required',
    });
  });

  it('with too few trips', async () => {
    backend.server.quotes.updateEligibility({ tripCount: 4 });
    await grantConsent();

    await expect(submitRequest()).rejects.toMatchObject({
      code: 'too_few_trips',
    });
  });

  it('when no insurer serves the postcode', async () => {
    await grantConsent();

    await expect(
      submitRequest({ ...TEST_APPLICATION, postcode: 'BT1 5GS' }),
    ).rejects.toMatchObject({
      code: 'region_not_served',
    });
  });
});

describe('submitRequest', () => {
  beforeEach(grantConsent);

  it('stores quotes that are readable offline after a restart', async () => {
    await submitRequest();
    phone.faults.setFault('offline');
    phone.restartApp();

    expect((await getOverview()).requests).toMatchObject([
      { status: 'quoted', quotes: { length: 3 } },
    ]);
  });

  it('creates one request on a double tap', async () => {
    await Promise.all([submitRequest(), submitRequest()]);

    expect(listServerRequests()).toHaveLength(1);
  });

  it('counts a fifth trip that the server verified since the last refresh', async () => {
    backend.server.quotes.updateEligibility({ tripCount: 4 });
    await phone.services.quotes.refreshOverview();
    backend.server.quotes.updateEligibility({ tripCount: 5 });

    await submitRequest();

    expect(listServerRequests()).toMatchObject([{ tripCount: 5 }]);
  });

  it.each(['offline', 'delay', 'unavailable', 'lostResponse'] as const)(
    'marks the request as an error on the fault %s',
    async (fault) => {
      phone.faults.setFault(fault);

      await submitRequest();

      expect((await getOverview()).requests).toMatchObject([
        { status: 'error', isAcknowledged: false },
      ]);
    },
  );

  it('does not send a failed request again by itself', async () => {
    phone.faults.setFault('offline');
    await submitRequest();
    phone.faults.setFault('none');

    await phone.syncNow();

    expect(listServerRequests()).toEqual([]);
    expect((await getOverview()).requests).toMatchObject([{ status: 'error' }]);
  });

  it('reuses the id when the same details are submitted after a lost response', async () => {
    phone.faults.setFault('lostResponse');
    await submitRequest();
    phone.faults.setFault('none');

    await submitRequest();

    expect(listServerRequests()).toHaveLength(1);
  });

  it('recovers the quotes of a lost response at the next sync', async () => {
    phone.faults.setFault('lostResponse');
    await submitRequest();
    phone.faults.setFault('none');

    await phone.syncNow();

    expect((await getOverview()).requests).toMatchObject([
      { status: 'quoted' },
    ]);
  });

  it('keeps the draft, and no request, after a refusal', async () => {
    await phone.services.quotes.saveDraft(DRAFT);
    phone.faults.setFault('validation');

    await expect(submitRequest()).rejects.toMatchObject({ status: 422 });

    expect(await getOverview()).toMatchObject({ draft: DRAFT, requests: [] });
  });
});

it('retries a failed request after a restart', async () => {
  await grantConsent();
  phone.faults.setFault('unavailable');
  await submitRequest();
  const [{ id }] = (await getOverview()).requests;
  phone.faults.setFault('none');
  phone.restartApp();

  await phone.services.quotes.retryRequest(id);

  expect((await getOverview()).requests).toMatchObject([
    { id, status: 'quoted' },
  ]);
});

describe('withdrawConsent', () => {
  beforeEach(async () => {
    await grantConsent();
    await phone.services.quotes.saveDraft(DRAFT);
    await submitRequest();
  });

  it('deletes the requests and the draft at once while offline', async () => {
    phone.faults.setFault('offline');

    await phone.services.quotes.withdrawConsent();

    expect(await getOverview()).toMatchObject({
      ...NO_PERSONAL_DATA,
      isWithdrawalPending: true,
    });
  });

  it('is the first request of the next sync, even after a restart', async () => {
    await phone.recordTrip();
    await phone.services.quotes.withdrawConsent();
    phone.restartApp();
    const earlierCount = listRoutes().length;

    await phone.syncNow();

    expect(listRoutes()[earlierCount]).toBe('delete /quote-requests');
    expect(await phone.services.quotes.hasPendingWithdrawal()).toBe(false);
  });

  it('stays pending while the server fails', async () => {
    await phone.services.quotes.withdrawConsent();
    phone.faults.setFault('unavailable');

    await phone.syncNow();

    expect(await phone.services.quotes.hasPendingWithdrawal()).toBe(true);
  });

  it('drops the response to a request in flight', async () => {
    phone.interruptRequest('post /quote-requests', () =>
      phone.services.quotes.withdrawConsent(),
    );

    await submitRequest();
    expect(await getOverview()).toMatchObject(NO_PERSONAL_DATA);

    await phone.syncNow();
    expect(listServerRequests()).toEqual([]);
  });

  it('is not undone by a refresh in flight', async () => {
    phone.interruptRequest('get /quote-requests', () =>
      phone.services.quotes.withdrawConsent(),
    );

    await phone.services.quotes.refreshOverview();

    expect(await getOverview()).toMatchObject(NO_PERSONAL_DATA);
  });

  it('ignores a draft that is saved late', async () => {
    await phone.services.quotes.withdrawConsent();

    await phone.services.quotes.saveDraft(DRAFT);

    expect((await getOverview()).draft).toBeNull();
  });

  it('reaches the server before a new grant does', async () => {
    await phone.services.quotes.withdrawConsent();

    await grantConsent();

    expect(listServerRequests()).toEqual([]);
    expect(await getOverview()).toMatchObject({
      consent: { status: 'granted' },
      isWithdrawalPending: false,
    });
  });

  it('clears this phone at its next sync when it is made on another', async () => {
    const otherPhone = await TestPhone.create(backend);
    await otherPhone.services.quotes.refreshOverview();
    await otherPhone.services.quotes.withdrawConsent();
    await otherPhone.syncNow();

    await phone.syncNow();

    expect(await getOverview()).toMatchObject(NO_PERSONAL_DATA);
  });
});

it('shows the next user of the phone nothing', async () => {
  await grantConsent();
  await phone.services.quotes.saveDraft(DRAFT);
  await submitRequest();

  await phone.signIn('other@example.com');

  expect(await getOverview()).toMatchObject({
    consent: null,
    draft: null,
    requests: [],
  });
});
