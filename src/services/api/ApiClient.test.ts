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

it('shares one refresh among requests that are refused together', async () => {
  let refusalCount = 0;
  phone.faults.setRule(({ url }) =>
    url === '/profile' && refusalCount++ < 3 ? 'unauthorized' : 'none',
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

it('does not refresh on a phone whose clock is a day ahead', async () => {
  phone = await TestPhone.create(backend, { clockOffsetMs: 86_400_000 });

  await requestProfile();

  expect(countRefreshes()).toBe(0);
});

it('expires the session when the refresh is refused', async () => {
  phone.faults.setFault('unauthorized');

  await expect(requestProfile()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await isSessionExpired()).toBe(true);
});

it.each(['delay', 'offline', 'unavailable'])(
  'keeps the session when the refresh fails with %s',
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

it('keeps the session when the keychain is unreadable', async () => {
  phone.restartApp();
  phone.platform.tokenStorage.isLocked = true;

  await expect(requestProfile()).rejects.toMatchObject({
    code: 'keychain_unavailable',
  });

  expect(await isSessionExpired()).toBe(false);
});

it('gives every request a timeout of 10 s', async () => {
  const rule = jest.fn(() => 'none');
  phone.faults.setRule(rule);

  await requestProfile();

  expect(rule).toHaveBeenCalledWith(
    expect.objectContaining({ timeout: 10_000 }),
  );
});

it('refuses to send one user’s request with another user’s token', async () => {
  const firstUserId = phone.userId;
  await phone.signIn('other@example.com');

  await expect(requestProfile({ userId: firstUserId })).rejects.toMatchObject({
    code: 'signed_out',
  });
});

it('stores no tokens from a refresh that ends after sign-out', async () => {
  await backend.clock.advanceBy(16 * 60_000);
  phone.interruptRequest('post /auth/refresh', () =>
    phone.services.tokens.deleteTokens(),
  );

  await expect(requestProfile()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await phone.platform.tokenStorage.readTokens()).toBeNull();
});
