import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import {
  grantConsent,
  saveDraft,
  submitForm,
} from '@/services/quotes/testing/phoneActions';
import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { createRecordedTrip } from '@dev/testing/tripBuilders';

let backend;
let serverQuotes;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  serverQuotes = backend.server.quotes;
  serverQuotes.updateEligibility({
    avgScore: 31,
    tripCount: 18,
    totalDistanceKm: 296,
  });
  phone = await TestPhone.create(backend);
});

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function openQuotes() {
  await renderApp(phone, 'Settings');
  await pressButton(/Insurance quotes/);
}

async function fillForm({ postcode = '43215', birthDate = '04/08/1991' } = {}) {
  fireEvent.changeText(
    await screen.findByLabelText(/^(ZIP code|Postcode)$/),
    postcode,
  );
  fireEvent.changeText(screen.getByLabelText('Date of birth'), birthDate);
  fireEvent.changeText(screen.getByLabelText('Year'), '2019');
  fireEvent.changeText(screen.getByLabelText('Make'), 'Toyota');
  fireEvent.changeText(screen.getByLabelText('Model'), 'Corolla');
}

async function openFilledForm(values = {}) {
  await grantConsent(phone);
  await openQuotes();
  await fillForm(values);
}

async function recordTrips(hoursAgoValues: number[]) {
  await phone.services.hotspotCache.downloadRegion('US-CA');
  for (const hoursAgo of hoursAgoValues) {
    const startedAt = backend.clock.getTime() - hoursAgo * millisecondsInHour;
    await phone.recordTrip(createRecordedTrip({ startedAt }));
  }
}

describe('form', () => {
  it('renders tripCount, totalDistanceKm and removedTripCount', async () => {
    serverQuotes.updateEligibility({ removedTripCount: 2 });
    await grantConsent(phone);

    await openQuotes();

    await expectText(
      /18 drives, 184 mi in the last 12 months.*you removed 2 drives/,
    );
  });

  it.each([
    [66, 0],
    [67, 1],
  ])(
    'at an avgScore of %d renders %d high-score notes',
    async (avgScore, expectedCount) => {
      serverQuotes.updateEligibility({ avgScore });

      await openFilledForm();

      expect(screen.queryAllByText(/^A high score can raise/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('collapses a valid draft into a summary', async () => {
    await grantConsent(phone);
    await saveDraft(phone);

    await openQuotes();

    await expectText('43215 · born April 18, 1991');
  });

  it('parses the date of birth day first in en-GB', async () => {
    phone.platform.deviceInfo.locale = 'en-GB';
    await openFilledForm({ birthDate: '04081991' });

    await pressButton('Get quotes');

    await screen.findByText('Lowest price');
    expect(serverQuotes.sentRequests).toMatchObject([
      { birthDate: '1991-08-04' },
    ]);
  });

  it('renders a field error for an age under 17', async () => {
    await openFilledForm({ birthDate: '01/01/2015' });

    await pressButton('Get quotes');

    await expectText('You must be 17 to 100 years old');
  });

  it('marks an invalid date in the preview', async () => {
    await openFilledForm({ birthDate: '02/31/1991' });

    await pressButton('See what will be sent');

    await expectText('Needs correcting');
  });

  it('clears region_not_served when the postcode changes', async () => {
    await openFilledForm({ postcode: '30301' });
    await pressButton('Get quotes');
    await screen.findByText(/^No insurer quotes/);

    fireEvent.changeText(screen.getByLabelText('ZIP code'), '43215');

    expect(screen.queryByText(/^No insurer quotes/)).toBeNull();
  });

  it('renders the message of a 422', async () => {
    await openFilledForm();
    phone.faults.setRule(({ url, method }) =>
      `${method} ${url}` === 'post /quote-requests' ? 'validation' : 'none',
    );

    await pressButton('Get quotes');

    await expectText('The server refused this request.');
  });

  it('retains the field values after a 422', async () => {
    await openFilledForm();
    phone.faults.setRule(({ url, method }) =>
      `${method} ${url}` === 'post /quote-requests' ? 'validation' : 'none',
    );

    await pressButton('Get quotes');

    await screen.findByText('The server refused this request.');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Corolla');
  });

  it('reports 2 unsynced trips instead of the minimum trip count', async () => {
    serverQuotes.updateEligibility({ tripCount: 3 });
    await grantConsent(phone);
    await recordTrips([2, 1]);
    phone.faults.setFault('offline');
    await openQuotes();
    await fillForm();

    await pressButton('Get quotes');

    await waitFor(() =>
      expect(screen.getAllByText('2 trips are waiting to sync.')).toHaveLength(
        2,
      ),
    );
    expect(screen.queryByText('At least 5 scored trips needed')).toBeNull();
  });
});

describe('when the figures change after the first edit', () => {
  beforeEach(async () => {
    await openFilledForm();
    serverQuotes.updateEligibility({ avgScore: 69, tripCount: 19 });
    await act(() => phone.syncNow());
    await pressButton('Get quotes');
  });

  it('requests a confirmation instead of sending the request', async () => {
    await expectText('This has changed');
    expect(serverQuotes.sentRequests).toEqual([]);
  });

  it('sends the updated avgScore and tripCount after the confirmation', async () => {
    await pressButton('Send and get quotes');

    await screen.findByText('Lowest price');
    expect(serverQuotes.sentRequests).toMatchObject([
      { avgScore: 69, tripCount: 19 },
    ]);
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await openFilledForm();
    phone.faults.setRule(({ url, method }) =>
      `${method} ${url}` === 'post /quote-requests' ? 'lostResponse' : 'none',
    );
    await pressButton('Get quotes');
  });

  it('renders the request as unconfirmed', async () => {
    await expectText('Couldn’t confirm your request');
    await expectText(/it stays the same request/);
  });

  it('sends no second request for the unchanged form', async () => {
    await screen.findByText('Couldn’t confirm your request');
    phone.faults.setFault('none');
    await pressButton('Change details');

    await pressButton('Get quotes');

    await screen.findByText('Lowest price');
    expect(serverQuotes.sentRequests).toHaveLength(1);
  });
});

describe('a request that is stored with the status sent', () => {
  beforeEach(async () => {
    await grantConsent(phone);
    await submitForm(phone);
    Object.assign(serverQuotes.sentRequests[0], {
      status: 'sent',
      quotes: [],
      submissions: [
        { insurerId: 'acme', insurerLabel: 'Acme', status: 'pending' },
      ],
    });
    await phone.services.quotes.syncConsent();
  });

  it('is rendered as in progress after a successful refresh', async () => {
    await openQuotes();

    await expectText('Asking insurers for prices');
    await expectText('Waiting for Acme');
  });

  it.each(['offline', 'unavailable'] as const)(
    'is rendered as received on the fault %s',
    async (fault) => {
      phone.faults.setFault(fault);

      await openQuotes();

      await expectText('We received your request');
      expect(screen.queryByText(/^(Asking|Waiting for)/)).toBeNull();
    },
  );

  it('is rendered as received when a later poll fails', async () => {
    await openQuotes();
    await screen.findByText('Asking insurers for prices');
    phone.faults.setFault('unavailable');

    await act(() => jest.advanceTimersByTimeAsync(3_000));

    await expectText('We received your request');
  });
});

describe('consent', () => {
  it.each([
    [
      'a new consentVersion',
      () => (serverQuotes.consentVersion = 'version-2'),
      /^The insurers or terms have changed/,
    ],
    [
      'a withdrawal on the server',
      () => serverQuotes.withdrawConsent(phone.userId),
      /^Your earlier consent has ended/,
    ],
    [
      'a suspension',
      () => serverQuotes.suspendConsents(),
      /restore Fairmile from a backup/,
    ],
  ])(
    'renders the consent step with an explanation on submit after %s',
    async (_title, changeServer, expectedText) => {
      await openFilledForm();
      changeServer();

      await pressButton('Get quotes');

      await expectText(expectedText);
      expect(screen.getByRole('checkbox')).not.toBeChecked();
    },
  );

  it('requests an app update for a newer textRevision', async () => {
    serverQuotes.textRevision++;

    await openQuotes();

    await expectText('Update Fairmile to get quotes');
  });

  it('renders a withdrawal as pending after a 503', async () => {
    await openFilledForm();
    phone.faults.setFault('unavailable');

    await pressButton('Withdraw consent');
    await pressButton('Withdraw and delete');

    await expectText(/^Withdrawal pending\. Your details/);
    expect(screen.queryByText(/Your quotes are deleted/)).toBeNull();
  });

  it('loads on retry after a failed first load', async () => {
    phone.faults.setFault('offline');
    await openQuotes();
    await screen.findByText('Couldn’t load quotes');
    phone.faults.setFault('none');

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
  });
});

describe('the Settings row while offline', () => {
  it.each([
    ['no stored consent', async () => undefined, /^Not checked yet/],
    ['a stored status none', () => phone.syncNow(), 'Off when last checked.'],
    [
      'a stored status granted',
      () => grantConsent(phone),
      'On when last checked.',
    ],
  ])('renders the subtitle for %s', async (_title, prepare, expectedText) => {
    await prepare();
    phone.faults.setFault('offline');

    await renderApp(phone, 'Settings');

    await expectText(expectedText);
  });
});

describe('the Settings row with a stored status none', () => {
  beforeEach(() => phone.syncNow());

  it('renders the status as unconfirmed while GET /quote-consent is pending', async () => {
    phone.faults.setRule(({ url }) =>
      url === '/quote-consent' ? new Promise(() => undefined) : 'none',
    );

    await renderApp(phone, 'Settings');

    await expectText('Off when last checked.');
  });

  it('renders the status as confirmed after the response', async () => {
    await renderApp(phone, 'Settings');

    await expectText('Off. Nothing is shared.');
  });
});

it('returns to the results on back navigation from a new form', async () => {
  await openFilledForm();
  await pressButton('Get quotes');
  await screen.findByText('Lowest price');
  await pressButton('Request new quotes');

  await pressButton('Back');

  await expectText('Lowest price');
});
