import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

it('does not overwrite server values with defaults on the first sync of a device', async () => {
  await phone.services.preferences.updatePreferences({ units: 'kilometres' });
  await phone.services.preferences.syncProfile(phone.userId);
  await backend.clock.advanceBy(1000);
  const { preferences } = (await TestPhone.create(backend)).services;

  await preferences.updatePreferences({ appearance: 'dark' });
  await preferences.syncProfile(phone.userId);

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

  await preferences.syncProfile(phone.userId);

  expect((await preferences.getPreferences()).trackingMode).toBe('saver');
});

it('resolves conflicting edits of one field to the later edit', async () => {
  const { preferences } = phone.services;
  const otherPreferences = (await TestPhone.create(backend)).services
    .preferences;
  await preferences.updatePreferences({ trackingMode: 'high' });
  await backend.clock.advanceBy(1000);
  await otherPreferences.updatePreferences({ trackingMode: 'saver' });
  await otherPreferences.syncProfile(phone.userId);

  await preferences.syncProfile(phone.userId);

  expect((await preferences.getPreferences()).trackingMode).toBe('saver');
});

it.each([0, -86_400_000])(
  'merges an offline autoDetect edit with a later units edit at a clock offset of %i ms',
  async (clockOffsetMs) => {
    const offlinePhone = await TestPhone.create(backend, { clockOffsetMs });
    await offlinePhone.services.preferences.updatePreferences({
      autoDetect: false,
    });
    await backend.clock.advanceBy(1000);
    await phone.services.preferences.updatePreferences({ units: 'kilometres' });
    await phone.syncNow();

    await offlinePhone.syncNow();

    expect(
      await offlinePhone.services.preferences.getPreferences(),
    ).toMatchObject({ autoDetect: false, units: 'kilometres' });
  },
);
