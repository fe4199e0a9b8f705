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

it('starts in balanced mode, with detection on and no consent', async () => {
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

it('keeps the settings that an update omits', async () => {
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

it('answers an outdated update with the newer settings', async () => {
  const user = await server.createUser();
  await patchProfile(user, { trackingMode: 'high' });

  const profile = await patchProfile(user, {
    updatedAt: EARLIER,
    trackingMode: 'saver',
  });

  expect(profile).toMatchObject({ trackingMode: 'high', updatedAt: LATER });
});

it('clamps an update from a fast clock, so that a later one still wins', async () => {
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

it('does not grant consent', async () => {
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
])('refuses %o', async (update) => {
  const user = await server.createUser();

  await user.api
    .patch('/profile')
    .send({ updatedAt: LATER, ...update })
    .expect(422);
});
