import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { getDestinationPoint } from '@scoring';

import { createAppStore } from '../createAppStore';
import { requestRoutes, routeSearchCleared } from './routeSearchSlice';

const ORIGIN = { label: 'Start', lat: 38.55, lon: -121.49 };
const { park } = SAMPLE_PLACES;

let phone;
let store;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
  store = createAppStore(phone.services);
});

function createRequest(label, overrides = {}) {
  const destination = { label, lat: park.lat, lon: park.lon };
  return { origin: ORIGIN, stops: [], destination, ...overrides };
}

function getState() {
  return store.getState().routeSearch;
}

/** The next `getRoutes` call stays pending until the returned function is called. */
function deferNextResponse() {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = () => resolve({ routes: [], failure: null });
  });
  jest.spyOn(phone.routing, 'getRoutes').mockReturnValueOnce(response);
  return resolveResponse;
}

it('ignores the response of a superseded request', async () => {
  const resolveResponse = deferNextResponse();
  const firstRequest = store.dispatch(requestRoutes(createRequest('First')));
  await store.dispatch(requestRoutes(createRequest('Second')));

  resolveResponse();
  await firstRequest;

  expect(getState().result.destination.label).toBe('Second');
});

it('ignores a response that arrives after routeSearchCleared', async () => {
  const resolveResponse = deferNextResponse();
  const request = store.dispatch(requestRoutes(createRequest('First')));
  store.dispatch(routeSearchCleared());

  resolveResponse();
  await request;

  expect(getState().result).toBeNull();
});

it('keeps the previous result when getRoutes rejects', async () => {
  await store.dispatch(requestRoutes(createRequest('First')));
  phone.routing.error = new Error('unavailable');

  await store.dispatch(requestRoutes(createRequest('Second')));

  expect(getState()).toMatchObject({
    error: { kind: 'request' },
    result: { destination: { label: 'First' } },
  });
});

it('clears the previous result when the location permission is denied', async () => {
  await store.dispatch(requestRoutes(createRequest('First')));
  phone.platform.systemPermissions.revokePermission('foreground');

  await store.dispatch(
    requestRoutes(createRequest('Second', { origin: 'currentLocation' })),
  );

  expect(getState()).toMatchObject({
    error: { kind: 'location', code: 'denied' },
    result: null,
  });
});

it('replaces a null label with the name of the nearest place', async () => {
  await store.dispatch(requestRoutes(createRequest(null)));

  expect(getState().request.destination.label).toBe(park.name);
});

it('labels a pin 100 m from homePlace with its own nearest place', async () => {
  const { lat, lon } = getDestinationPoint(park, 90, 100);
  await phone.services.preferences.updatePreferences({
    homePlace: { name: '12 Oak Street', area: '', lat, lon },
  });

  await store.dispatch(requestRoutes(createRequest(null)));

  expect(getState().request.destination.label).toBe(park.name);
});

it('returns routes with a default label when findNearestPlace rejects', async () => {
  jest
    .spyOn(phone.routing, 'findNearestPlace')
    .mockRejectedValue(new Error('timeout'));

  await store.dispatch(requestRoutes(createRequest(null)));

  expect(getState().result).toMatchObject({
    destination: { label: 'Dropped pin' },
    routes: { length: 3 },
  });
});

it('passes the stops and the routeAvoidances preference to getRoutes', async () => {
  const stops = [{ label: 'School', lat: 38.56, lon: -121.47 }];
  await phone.services.preferences.updatePreferences({
    routeAvoidances: ['tolls'],
  });

  await store.dispatch(requestRoutes(createRequest('Park', { stops })));

  expect(phone.routing.lastOptions).toEqual({ stops, avoid: ['tolls'] });
});
