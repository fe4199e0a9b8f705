import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

function requestProfile(options?) {
  return phone.services.api.request('get', '/profile', options);
}

function countRefreshes() {
  return backend.server.requests.filter(
    ({ route }) => route === 'post /auth/refresh',
  ).length;
}

async function isSessionExpired() {
  return (await phone.services.session.getSession()).isExpired;
}

it('sends one refresh request for three concurrent 401 responses', async () => {
  let rejectionCount = 0;
  phone.faults.setRule(({ url }) =>
    url === '/profile' && rejectionCount++ < 3 ? 'unauthorized' : 'none',
  );

  await Promise.all([requestProfile(), requestProfile(), requestProfile()]);

  expect(countRefreshes()).toBe(1);
});

it('refreshes an expired access token before sending it', async () => {
  await backend.clock.advanceBy(16 * 60_000);

  await requestProfile();

  expect(backend.server.requests.slice(-2).map(({ route }) => route)).toEqual([
    'post /auth/refresh',
    'get /profile',
  ]);
});

it('does not refresh when the device clock is 24 hours ahead', async () => {
  phone = await TestPhone.create(backend, { clockOffsetMs: 86_400_000 });

  await requestProfile();

  expect(countRefreshes()).toBe(0);
});

it('expires the session when the refresh returns 401', async () => {
  phone.faults.setFault('unauthorized');

  await expect(requestProfile()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await isSessionExpired()).toBe(true);
});

it.each(['delay', 'offline', 'unavailable'])(
  'does not expire the session when the refresh fails with the %s fault',
  async (fault) => {
    phone.faults.setRule(({ url }) =>
      url === '/auth/refresh' ? fault : 'unauthorized',
    );

    await expect(requestProfile()).rejects.not.toMatchObject({
      code: 'signed_out',
    });

    expect(await isSessionExpired()).toBe(false);
  },
);

it('does not expire the session when the keychain is locked', async () => {
  phone.restartApp();
  phone.platform.tokenStorage.isLocked = true;

  await expect(requestProfile()).rejects.toMatchObject({
    code: 'keychain_unavailable',
  });

  expect(await isSessionExpired()).toBe(false);
});

it('applies a default timeout of 10 s', async () => {
  const rule = jest.fn(() => 'none');
  phone.faults.setRule(rule);

  await requestProfile();

  expect(rule).toHaveBeenCalledWith(
    expect.objectContaining({ timeout: 10_000 }),
  );
});

it('rejects with signed_out when userId differs from the token subject', async () => {
  const firstUserId = phone.userId;
  await phone.signIn('other@example.com');

  await expect(requestProfile({ userId: firstUserId })).rejects.toMatchObject({
    code: 'signed_out',
  });
});

it('discards tokens from a refresh that completes after sign-out', async () => {
  await backend.clock.advanceBy(16 * 60_000);
  phone.interruptRequest('post /auth/refresh', () =>
    phone.services.tokens.deleteTokens(),
  );

  await expect(requestProfile()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await phone.platform.tokenStorage.readTokens()).toBeNull();
});
