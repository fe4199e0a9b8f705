import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

it('does not overwrite server values with defaults on the first sync of a device', async () => {
  await phone.services.preferences.updatePreferences({ units: 'kilometres' });
  await phone.services.preferences.syncProfile();
  await backend.clock.advanceBy(1000);
  const { preferences } = (await TestPhone.create(backend)).services;

  await preferences.updatePreferences({ appearance: 'dark' });
  await preferences.syncProfile();

  expect(await preferences.getPreferences()).toMatchObject({
    units: 'kilometres',
    appearance: 'dark',
  });
});

it('retains an edit made during an in-flight profile request', async () => {
  const { preferences } = phone.services;
  phone.interruptRequest('get /profile', () =>
    preferences.updatePreferences({ trackingMode: 'saver' }),
  );

  await preferences.syncProfile();

  expect((await preferences.getPreferences()).trackingMode).toBe('saver');
});

it('resolves conflicting edits of one field to the later edit', async () => {
  const { preferences } = phone.services;
  const otherPreferences = (await TestPhone.create(backend)).services
    .preferences;
  await preferences.updatePreferences({ trackingMode: 'high' });
  await backend.clock.advanceBy(1000);
  await otherPreferences.updatePreferences({ trackingMode: 'saver' });
  await otherPreferences.syncProfile();

  await preferences.syncProfile();

  expect((await preferences.getPreferences()).trackingMode).toBe('saver');
});
