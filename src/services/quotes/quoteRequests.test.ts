import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { TEST_FORM } from './testing/builders';
import {
  grantConsent,
  saveDraft,
  submitForm,
  TEST_DRAFT,
} from './testing/phoneActions';

let server;
let backend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  ({ server } = backend);
  server.quotes.updateEligibility({
    avgScore: 66,
    tripCount: 5,
    totalDistanceKm: 40,
  });
  phone = await TestPhone.create(backend);
  await grantConsent(phone);
});

function setPostFault(fault) {
  phone.faults.setRule(({ method, url }) =>
    `${method} ${url}` === 'post /quote-requests' ? fault : 'none',
  );
}

async function submitWithFault(fault) {
  setPostFault(fault);
  const requestId = await submitForm(phone);
  phone.faults.setFault('none');
  return requestId;
}

async function listLocalRequests() {
  return (await phone.services.quotes.getOverview()).requests;
}

describe('submitRequest', () => {
  it('sends no sync request when no trip removal is pending', async () => {
    const requestCount = server.requests.length;

    await submitForm(phone);

    expect(
      server.requests.slice(requestCount).map(({ route }) => route),
    ).toEqual([
      'get /quote-consent',
      'get /quote-requests',
      'post /quote-requests',
    ]);
  });

  it.each([
    [
      'consent_required',
      'a withdrawal on the server',
      () => server.quotes.withdrawConsent(phone.userId),
    ],
    [
      'consent_required',
      'a new consentVersion',
      () => (server.quotes.consentVersion = 'version-2'),
    ],
    ['consent_required', 'a suspension', () => server.quotes.suspendConsents()],
    [
      'too_few_trips',
      'a tripCount of 4',
      () => server.quotes.updateEligibility({ tripCount: 4 }),
    ],
    [
      'preview_outdated',
      'a new trip',
      () => server.quotes.updateEligibility({ avgScore: 69, tripCount: 6 }),
    ],
    [
      'preview_outdated',
      'a new removedTripCount',
      () => server.quotes.updateEligibility({ removedTripCount: 1 }),
    ],
  ])(
    'rejects with %s and transmits no form after %s',
    async (code, _title, changeServer) => {
      changeServer();

      await expect(submitForm(phone)).rejects.toMatchObject({ code });
      expect(server.requests.map(({ route }) => route)).not.toContain(
        'post /quote-requests',
      );
    },
  );

  it('rejects with preview_outdated when the figures change after the sync', async () => {
    phone.interruptRequest('post /quote-requests', async () =>
      server.quotes.updateEligibility({ avgScore: 69 }),
    );

    await expect(submitForm(phone)).rejects.toMatchObject({
      code: 'preview_outdated',
    });
    expect(await listLocalRequests()).toEqual([]);
  });

  it('rejects with region_not_served for a Northern Irish postcode', async () => {
    await expect(
      submitForm(phone, { ...TEST_FORM, postcode: 'BT1 5GS' }),
    ).rejects.toMatchObject({
      code: 'region_not_served',
    });
  });

  it('stores quotes that are readable offline after a restart', async () => {
    await submitForm(phone);
    phone.faults.setFault('offline');
    phone.restartApp();

    expect(await listLocalRequests()).toMatchObject([
      { status: 'quoted', quotes: { length: 3 } },
    ]);
  });

  it('sends one request for two concurrent calls', async () => {
    await Promise.all([submitForm(phone), submitForm(phone)]);

    expect(server.quotes.sentRequests).toHaveLength(1);
  });

  it.each(['offline', 'delay', 'unavailable', 'lostResponse'])(
    'stores an unacknowledged request with status error on the fault %s',
    async (fault) => {
      await submitWithFault(fault);

      expect(await listLocalRequests()).toMatchObject([
        { status: 'error', isAcknowledged: false },
      ]);
    },
  );

  it('retains the draft after a 422', async () => {
    await saveDraft(phone);
    setPostFault('validation');

    await expect(submitForm(phone)).rejects.toMatchObject({ status: 422 });
    expect(await phone.services.quotes.getOverview()).toMatchObject({
      draft: TEST_DRAFT,
    });
  });

  it('stores no request after a 422', async () => {
    setPostFault('validation');

    await expect(submitForm(phone)).rejects.toMatchObject({ status: 422 });
    expect(await phone.services.quotes.getOverview()).toMatchObject({
      requests: [],
    });
  });
});

describe('after a lost response', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = await submitWithFault('lostResponse');
  });

  it('stores the quotes at the next sync', async () => {
    await phone.syncNow();

    expect(await listLocalRequests()).toMatchObject([{ status: 'quoted' }]);
  });

  it('returns the first request for an unchanged form', async () => {
    expect(await submitForm(phone)).toBe(requestId);
    expect(server.quotes.sentRequests).toHaveLength(1);
  });

  it('sends no second request for an unchanged form after a new trip', async () => {
    server.quotes.updateEligibility({ tripCount: 6 });

    await submitForm(phone);

    expect(server.quotes.sentRequests).toHaveLength(1);
  });

  it('sends no second request when a second phone submits the same form', async () => {
    const otherPhone = await TestPhone.create(backend);
    await otherPhone.syncNow();

    expect(await submitForm(otherPhone)).toBe(requestId);
    expect(server.quotes.sentRequests).toHaveLength(1);
  });

  it('sends a second request for a changed form', async () => {
    await submitForm(phone, { ...TEST_FORM, vehicleYear: 2020 });

    expect(server.quotes.sentRequests).toHaveLength(2);
  });
});

describe('after a request that did not reach the server', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = await submitWithFault('offline');
  });

  it('does not resend the request during a sync', async () => {
    await phone.syncNow();

    expect(server.quotes.sentRequests).toEqual([]);
  });

  it('sends the request under the same id on retryRequest after a restart', async () => {
    phone.restartApp();

    await phone.services.quoteCommands.retryRequest(requestId);

    expect(await listLocalRequests()).toMatchObject([
      { id: requestId, status: 'quoted' },
    ]);
  });

  it('rejects retryRequest with preview_outdated after the figures change', async () => {
    server.quotes.updateEligibility({ avgScore: 69 });

    await expect(
      phone.services.quoteCommands.retryRequest(requestId),
    ).rejects.toMatchObject({
      code: 'preview_outdated',
    });
  });
});

describe.each([
  [
    'exclusion',
    (id) => phone.services.trips.editTrip(id, { isExcluded: true }),
  ],
  ['deletion', (id) => phone.services.trips.deleteTrip(id)],
])('a submission after the %s of a synced trip', (_removal, removeTrip) => {
  beforeEach(async () => {
    const id = await phone.recordTrip();
    await phone.syncNow();
    await removeTrip(id);
  });

  it('rejects with removals_unsynced when only the trip sync fails', async () => {
    phone.faults.setRule(({ url }) =>
      url === '/trips' ? 'unavailable' : 'none',
    );

    await expect(submitForm(phone)).rejects.toMatchObject({
      code: 'removals_unsynced',
    });

    expect(server.requests).not.toContainEqual(
      expect.objectContaining({ route: 'post /quote-requests' }),
    );
  });

  it('is sent when the trip sync succeeds', async () => {
    await submitForm(phone);

    expect(await listLocalRequests()).toMatchObject([{ isAcknowledged: true }]);
  });
});
