import { expect, it } from 'vitest';
import type { TestUser } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import type { ProfileDto } from './dto/profile.dto';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2020-01-02T00:00:00.000Z';

const server = setUpTestServer();

async function patchProfile(
  user: TestUser,
  update: object,
): Promise<ProfileDto> {
  const response = await user.api
    .patch('/profile')
    .send({ updatedAt: LATER, ...update })
    .expect(200);
  return response.body;
}

it('defaults to balanced mode, autoDetect true and quotesOptIn false', async () => {
  const user = await server.createUser();

  const response = await user.api.get('/profile');

  expect(response.body).toMatchObject({
    trackingMode: 'balanced',
    autoDetect: true,
    quotesOptIn: false,
    optInAt: null,
  });
});

it('stores every setting', async () => {
  const settings = {
    trackingMode: 'saver',
    autoDetect: false,
    units: 'kilometres',
    appearance: 'dark',
    homeRegion: 'GB',
  };

  expect(await patchProfile(await server.createUser(), settings)).toMatchObject(
    settings,
  );
});

it('preserves fields that an update omits', async () => {
  const user = await server.createUser();
  await patchProfile(user, {
    updatedAt: EARLIER,
    homeRegion: 'GB',
    autoDetect: false,
  });

  expect(await patchProfile(user, { appearance: 'dark' })).toMatchObject({
    homeRegion: 'GB',
    autoDetect: false,
  });
});

it('returns the stored settings for an update with an earlier updatedAt', async () => {
  const user = await server.createUser();
  await patchProfile(user, { trackingMode: 'high' });

  const profile = await patchProfile(user, {
    updatedAt: EARLIER,
    trackingMode: 'saver',
  });

  expect(profile).toMatchObject({ trackingMode: 'high', updatedAt: LATER });
});

it('clamps a future updatedAt to server time', async () => {
  const user = await server.createUser();
  await patchProfile(user, {
    updatedAt: '2999-01-01T00:00:00Z',
    trackingMode: 'high',
  });

  const profile = await patchProfile(user, {
    updatedAt: '2998-01-01T00:00:00Z',
    trackingMode: 'saver',
  });

  expect(profile.trackingMode).toBe('saver');
});

it('ignores quotesOptIn in an update', async () => {
  const profile = await patchProfile(await server.createUser(), {
    quotesOptIn: true,
  });

  expect(profile.quotesOptIn).toBe(false);
});

it.each([
  { trackingMode: null },
  { homeRegion: 'US-GA' },
  { autoDetect: 'yes' },
  { updatedAt: 'today' },
])('returns 422 for %o', async (update) => {
  const user = await server.createUser();

  await user.api
    .patch('/profile')
    .send({ updatedAt: LATER, ...update })
    .expect(422);
});
