import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '@/services/createServices';
import type { LocationErrorCode } from '@/services/planning/getDeviceLocation';
import type {
  RouteRequest,
  RouteSearchResult,
} from '@/services/planning/RouteSearch';
import { LocationError, searchRoutes } from '@/services/planning/searchRoutes';

import { appApi, toServiceError, type ServiceError } from '../appApi';

type RouteSearchError =
  | { kind: 'location'; code: LocationErrorCode }
  | { kind: 'request'; cause: ServiceError };

interface RouteSearchState {
  request: RouteRequest;
  /** `result` is the latest result. A `request` error keeps it, and a `location` error clears it. */
  result: RouteSearchResult | null;
  pendingRequestId: string | null;
  error: RouteSearchError | null;
}

const initialState: RouteSearchState = {
  request: { origin: 'currentLocation', stops: [], destination: null },
  result: null,
  pendingRequestId: null,
  error: null,
};

/** Stores `request`, and searches for routes when it has a `destination`. */
export const requestRoutes = createAsyncThunk<
  RouteSearchResult | null,
  RouteRequest,
  { extra: AppServices; rejectValue: RouteSearchError }
>('routeSearch/requestRoutes', async (request, { extra, rejectWithValue }) => {
  const { destination } = request;
  if (destination === null) return null;
  try {
    return await searchRoutes(extra, { ...request, destination });
  } catch (error) {
    return rejectWithValue(
      error instanceof LocationError
        ? { kind: 'location', code: error.code }
        : { kind: 'request', cause: toServiceError(error) },
    );
  }
});

/** Copies the addresses that `searchRoutes` resolved into `request`. */
function applyResolvedLabels(
  request: RouteRequest,
  { origin, stops, destination }: RouteSearchResult,
): void {
  if (request.origin !== 'currentLocation') request.origin = origin;
  request.stops = stops;
  if (request.destination !== 'currentLocation')
    request.destination = destination;
}

export const routeSearchSlice = createSlice({
  name: 'routeSearch',
  initialState,
  reducers: {
    routeSearchCleared: () => initialState,
    routeSearchRestored(_state, action: PayloadAction<RouteSearchResult>) {
      const { origin, stops, destination } = action.payload;
      return {
        ...initialState,
        request: { origin, stops, destination },
        result: action.payload,
      };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(requestRoutes.pending, (state, { meta }) => {
        state.request = meta.arg;
        state.pendingRequestId = meta.requestId;
        state.error = null;
      })
      .addCase(requestRoutes.fulfilled, (state, { meta, payload }) => {
        if (meta.requestId !== state.pendingRequestId) return;
        state.pendingRequestId = null;
        state.result = payload;
        if (payload) applyResolvedLabels(state.request, payload);
      })
      .addCase(requestRoutes.rejected, (state, { meta, payload }) => {
        if (meta.requestId !== state.pendingRequestId) return;
        state.pendingRequestId = null;
        state.error = payload ?? null;
        if (payload?.kind === 'location') state.result = null;
      })
      .addMatcher(appApi.util.resetApiState.match, () => initialState),
});

export const { routeSearchCleared, routeSearchRestored } =
  routeSearchSlice.actions;
