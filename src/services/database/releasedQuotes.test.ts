import { restoreVersion5Database } from '@dev/testing/restoreVersion5Database';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { createQuoteRequest } from '@/services/quotes/testing/builders';
import {
  getStoredConsent,
  grantConsent,
  TEST_DRAFT,
} from '@/services/quotes/testing/phoneActions';

const ADDED_KEYS = [
  'totalDistanceKm',
  'removedTripCount',
  'pendingTripCount',
  'textRevision',
  'optedInAt',
  'coverLevel',
  'excess',
  'annualPremium',
  'reference',
  'phoneNumber',
];

let backend;
let phone;
let connection;
let consent;

function stringifyAtVersion5(value) {
  return JSON.stringify(value, (key, field) =>
    ADDED_KEYS.includes(key) ? undefined : field,
  );
}

function insertState(storedConsent, draft, isWithdrawalPending) {
  return connection.runStatement(
    'INSERT INTO quote_states VALUES (?, ?, ?, ?)',
    [
      phone.userId,
      stringifyAtVersion5(storedConsent),
      draft && JSON.stringify(draft),
      Number(isWithdrawalPending),
    ],
  );
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  await grantConsent(phone);
  consent = await getStoredConsent(phone);
  connection = await restoreVersion5Database(phone);
});

it('retains a version 5 draft through the next sync', async () => {
  await insertState(consent, TEST_DRAFT, false);

  await phone.syncNow();

  expect((await phone.services.quotes.getOverview()).draft).toEqual(TEST_DRAFT);
});

it('migrates a version 5 grant to the status outdated', async () => {
  await insertState(consent, null, false);

  expect((await getStoredConsent(phone)).status).toBe('outdated');
});

it.each([
  ['a stored consent', () => ({ ...consent, status: 'none', grantedAt: null })],
  ['no stored consent', () => null],
])(
  'sends a version 5 pending withdrawal with %s',
  async (_title, getConsent) => {
    await insertState(getConsent(), null, true);

    await phone.syncNow();

    expect(backend.server.quotes.getConsent(phone.userId).status).toBe('none');
  },
);

it('reads a version 5 request with null in each added field', async () => {
  const request = createQuoteRequest({
    totalDistanceKm: null,
    removedTripCount: null,
  });
  await connection.runStatement(
    'INSERT INTO quote_requests VALUES (?, ?, ?, 1, ?)',
    [phone.userId, request.id, request.createdAt, stringifyAtVersion5(request)],
  );

  expect((await phone.services.quotes.getOverview()).requests).toEqual([
    request,
  ]);
});
