import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import {
  createTestBackend,
  CREDENTIALS,
  TestPhone,
} from '@dev/testing/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  phone.platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
  await phone.services.account.signOut();
  phone.faults.setRule(({ url }) =>
    url.startsWith('/auth/') ? 'none' : 'offline',
  );
});

async function readDetectionState() {
  const { preferences, recorder } = phone.services;
  await phone.syncNow();
  await recorder.refresh();
  return {
    autoDetect: (await preferences.getPreferences()).autoDetect,
    isDetecting: !(await recorder.getStatus()).isDetectionOff,
  };
}

const DETECTION_ON = { autoDetect: true, isDetecting: true };
const DETECTION_OFF = { autoDetect: false, isDetecting: false };

it('disables detection after a sign-in until the profile is pulled', async () => {
  await phone.services.account.signIn(CREDENTIALS);

  expect(await readDetectionState()).toEqual(DETECTION_OFF);
});

it.each([DETECTION_ON, DETECTION_OFF])(
  'applies the profile value autoDetect = $autoDetect at the first pull',
  async (expectedState) => {
    const otherPhone = await TestPhone.create(backend);
    await otherPhone.services.preferences.updatePreferences({
      autoDetect: expectedState.autoDetect,
    });
    await otherPhone.syncNow();
    await phone.services.account.signIn(CREDENTIALS);
    await phone.services.preferences.updatePreferences({ units: 'kilometres' });
    await phone.syncNow();

    phone.faults.setFault('none');

    expect(await readDetectionState()).toEqual(expectedState);
  },
);

it('enables detection after a local edit before the first pull', async () => {
  await phone.services.account.signIn(CREDENTIALS);

  await phone.services.preferences.updatePreferences({ autoDetect: true });

  expect(await readDetectionState()).toEqual(DETECTION_ON);
});

it('enables detection after a sign-up without a pull', async () => {
  await phone.services.account.signUp({
    ...CREDENTIALS,
    email: 'new@example.com',
  });

  expect(await readDetectionState()).toEqual(DETECTION_ON);
});

it('retains the pulled autoDetect value at a sign-in after session expiry', async () => {
  const { account, tokens } = phone.services;
  await account.signIn(CREDENTIALS);
  await phone.syncNow();
  phone.faults.setFault('none');
  await phone.syncNow();
  await tokens.expireSession();
  phone.faults.setRule(({ url }) => (url === '/profile' ? 'offline' : 'none'));

  await account.signIn(CREDENTIALS);

  expect(await readDetectionState()).toEqual(DETECTION_ON);
});
