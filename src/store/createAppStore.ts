import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Unsubscribe } from '@/platform/device';
import type { ChangeTopic } from '@/services/ChangeFeed';
import type { AppServices } from '@/services/createServices';

import { appApi } from './appApi';
import { routeSearchSlice } from './slices/routeSearchSlice';
import {
  sessionLoaded,
  sessionLoadFailed,
  sessionSlice,
} from './slices/sessionSlice';

const rootReducer = combineSlices(appApi, routeSearchSlice, sessionSlice);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, AppServices, UnknownAction>;
export type AppStore = EnhancedStore<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // `immutableCheck` and `serializableCheck` traverse the entire state on every action, which
        // is slow with cached tracks.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(appApi.middleware),
  });
}

export async function loadSession(
  store: AppStore,
  services: AppServices,
): Promise<void> {
  try {
    const session = await services.session.getSession();
    const hasFinishedOnboarding =
      await services.account.hasFinishedOnboarding();
    const hasAccountDeletionNotice =
      await services.session.hasAccountDeletionNotice();
    const previousSession = store.getState().session.session;
    store.dispatch(
      sessionLoaded({
        session,
        hasFinishedOnboarding,
        hasAccountDeletionNotice,
      }),
    );
    if (previousSession && previousSession.userId !== session?.userId) {
      store.dispatch(appApi.util.resetApiState());
    }
  } catch {
    store.dispatch(sessionLoadFailed());
  }
}

/** Invalidates the tag of each published `ChangeTopic`, batched into one dispatch per macrotask. */
export function subscribeToChanges(
  store: AppStore,
  services: AppServices,
): Unsubscribe {
  const changedTopics = new Set<ChangeTopic>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function applyChanges(): void {
    const topics = [...changedTopics];
    changedTopics.clear();
    store.dispatch(appApi.util.invalidateTags(topics));
    if (topics.includes('session')) void loadSession(store, services);
  }

  const unsubscribe = services.changes.subscribe((topic) => {
    if (changedTopics.size === 0) timer = setTimeout(applyChanges);
    changedTopics.add(topic);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
