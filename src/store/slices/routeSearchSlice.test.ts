import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { createAppStore } from '../createAppStore';
import { routeSearchCleared, searchRoutes } from './routeSearchSlice';

const ORIGIN = { label: 'Home', lat: 38.55, lon: -121.49 };

function createEnds(label) {
  return { origin: ORIGIN, destination: { label, lat: 38.58, lon: -121.46 } };
}

/** The first request for routes is answered only when `answerFirstRequest` is called. */
async function createStoreWithSlowRouting() {
  const phone = await TestPhone.create(createTestBackend());
  let answerFirstRequest;
  const firstAnswer = new Promise(
    (resolve) =>
      (answerFirstRequest = () => resolve({ routes: [], failure: null })),
  );
  jest.spyOn(phone.routing, 'getRoutes').mockReturnValueOnce(firstAnswer);
  return { store: createAppStore(phone.services), answerFirstRequest };
}

it('ignores the answer to a request that a later one has replaced', async () => {
  const { store, answerFirstRequest } = await createStoreWithSlowRouting();
  const firstRequest = store.dispatch(searchRoutes(createEnds('First')));
  await store.dispatch(searchRoutes(createEnds('Second')));

  answerFirstRequest();
  await firstRequest;

  expect(store.getState().routeSearch.plan.destination.label).toBe('Second');
});

it('ignores an answer that arrives after the plan was cleared', async () => {
  const { store, answerFirstRequest } = await createStoreWithSlowRouting();
  const request = store.dispatch(searchRoutes(createEnds('First')));
  store.dispatch(routeSearchCleared());

  answerFirstRequest();
  await request;

  expect(store.getState().routeSearch.plan).toBeNull();
});
