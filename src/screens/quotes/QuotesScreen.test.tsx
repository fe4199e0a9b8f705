import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

let backend: TestBackend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  backend.server.quotes.updateEligibility({ avgScore: 31, tripCount: 18 });
  phone = await TestPhone.create(backend);
});

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openQuotes(): Promise<void> {
  await renderApp(phone, 'Settings');
  await pressButton(/Insurance quotes/);
}

async function openFilledForm(birthDate = '04/08/1991'): Promise<void> {
  await phone.services.quotes.grantConsent(
    backend.server.quotes.consentVersion,
  );
  await openQuotes();
  fireEvent.changeText(
    await screen.findByLabelText('ZIP or postcode'),
    '43215',
  );
  fireEvent.changeText(screen.getByLabelText('Date of birth'), birthDate);
  fireEvent.changeText(screen.getByLabelText('Year'), '2019');
  fireEvent.changeText(screen.getByLabelText('Make'), 'Toyota');
  fireEvent.changeText(screen.getByLabelText('Model'), 'Corolla');
}

it('reads the date of birth day first on a British phone', async () => {
  phone.platform.deviceInfo.locale = 'en-GB';
  await openFilledForm('04081991');

  await pressButton('Get quotes');

  await screen.findByText('Lowest price');
  expect(backend.server.quotes.listRequests(phone.userId)).toMatchObject([
    { birthDate: '1991-08-04' },
  ]);
});

it('explains an age under 17 beside the field', async () => {
  await openFilledForm('01/01/2015');

  await pressButton('Get quotes');

  expect(
    await screen.findByText('You must be 17 to 100 years old'),
  ).toBeOnTheScreen();
});

it('uploads an unsynced trip before it asks for quotes', async () => {
  await openFilledForm();
  phone.services.sync.stop();
  await phone.recordTrip();
  let uploadedTripCount = 0;
  phone.interruptRequest('post /quote-requests', async () => {
    uploadedTripCount = backend.server.trips.listRecords(phone.userId).length;
  });

  await pressButton('Get quotes');

  await screen.findByText('Lowest price');
  expect(uploadedTripCount).toBe(1);
});

it("shows a refusal's message and keeps what was typed", async () => {
  await openFilledForm();
  phone.faults.setRule(({ method }) =>
    method === 'post' ? 'validation' : 'none',
  );

  await pressButton('Get quotes');

  expect(
    await screen.findByText('The server refused this request.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Corolla');
});

it('returns to an unticked consent screen when the insurers change before submitting', async () => {
  await openFilledForm();
  backend.server.quotes.consentVersion = 'version-2';

  await pressButton('Get quotes');

  expect(
    await screen.findByText(/The insurers or terms have changed/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('goes back from a new request to the results', async () => {
  await openFilledForm();
  await pressButton('Get quotes');
  await screen.findByText('Lowest price');
  await pressButton('Request new quotes');

  await pressButton('Back');

  expect(await screen.findByText('Lowest price')).toBeOnTheScreen();
});

it('offers a retry when the terms cannot be loaded', async () => {
  phone.faults.setFault('offline');
  await openQuotes();
  await screen.findByText('Couldn’t load quotes');
  phone.faults.setFault('none');

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
});
