import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { i18n } from '@/i18n';
import type { AppServices } from '@/services/createServices';
import {
  getDeviceLocation,
  type LocationErrorCode,
} from '@/services/planning/getDeviceLocation';
import type {
  Endpoint,
  RouteSearchResult,
  Waypoint,
} from '@/services/planning/RouteSearch';

import { appApi, toServiceError, type ServiceError } from '../appApi';

export interface RouteEndpoints {
  origin: Endpoint;
  destination: Endpoint | null;
}

export type RouteSearchFailure =
  | { kind: 'location'; problem: LocationErrorCode }
  | { kind: 'request'; error: ServiceError };

interface RouteSearchState {
  ends: RouteEndpoints;
  /** The last result, which outlives a failed request. */
  plan: RouteSearchResult | null;
  pendingRequestId: string | null;
  failure: RouteSearchFailure | null;
}

const initialState: RouteSearchState = {
  ends: { origin: 'currentLocation', destination: null },
  plan: null,
  pendingRequestId: null,
  failure: null,
};

async function resolveEnd(
  services: AppServices,
  end: Endpoint,
): Promise<Waypoint | LocationErrorCode> {
  if (end !== 'currentLocation') return end;
  const { position, problem } = await getDeviceLocation(services);
  return position
    ? { ...position, label: i18n.t('plan.startingPoint') }
    : problem;
}

/** Sets both ends and, once there is a destination, requests the routes. */
export const searchRoutes = createAsyncThunk<
  RouteSearchResult | null,
  RouteEndpoints,
  { extra: AppServices; rejectValue: RouteSearchFailure }
>(
  'routeSearch/searchRoutes',
  async (ends, { extra: services, rejectWithValue }) => {
    if (ends.destination === null) return null;
    try {
      const origin = await resolveEnd(services, ends.origin);
      if (typeof origin === 'string')
        return rejectWithValue({ kind: 'location', problem: origin });
      const destination = await resolveEnd(services, ends.destination);
      if (typeof destination === 'string')
        return rejectWithValue({ kind: 'location', problem: destination });
      return {
        origin,
        destination,
        routes: (await services.routing.getRoutes(origin, destination)).routes,
      };
    } catch (error) {
      return rejectWithValue({ kind: 'request', error: toServiceError(error) });
    }
  },
);

export const routeSearchSlice = createSlice({
  name: 'routeSearch',
  initialState,
  reducers: {
    routeSearchCleared: () => initialState,
    routeSearchRestored: (
      _state,
      { payload: plan }: PayloadAction<RouteSearchResult>,
    ) => ({
      ...initialState,
      ends: { origin: plan.origin, destination: plan.destination },
      plan,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(searchRoutes.pending, (state, { meta }) => ({
        ...state,
        ends: meta.arg,
        pendingRequestId: meta.requestId,
        failure: null,
      }))
      .addCase(searchRoutes.fulfilled, (state, { meta, payload }) =>
        meta.requestId === state.pendingRequestId
          ? { ...state, plan: payload, pendingRequestId: null }
          : state,
      )
      .addCase(searchRoutes.rejected, (state, { meta, payload }) =>
        meta.requestId === state.pendingRequestId
          ? { ...state, failure: payload ?? null, pendingRequestId: null }
          : state,
      )
      .addMatcher(appApi.util.resetApiState.match, () => initialState),
});

export const { routeSearchCleared, routeSearchRestored } =
  routeSearchSlice.actions;
