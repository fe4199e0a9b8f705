import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { i18n } from '@/i18n';
import type { AppServices } from '@/services/createServices';
import {
  locatePhone,
  type LocationProblem,
} from '@/services/planning/locatePhone';
import type {
  PlanEnd,
  RoutePlan,
  Waypoint,
} from '@/services/planning/RoutePlan';

import { appApi, toServiceError, type ServiceError } from '../appApi';

export interface PlanEnds {
  origin: PlanEnd;
  destination: PlanEnd | null;
}

export type PlanFailure =
  | { kind: 'location'; problem: LocationProblem }
  | { kind: 'request'; error: ServiceError };

interface PlanState {
  ends: PlanEnds;
  /** The last result, which outlives a failed request. */
  plan: RoutePlan | null;
  pendingRequestId: string | null;
  failure: PlanFailure | null;
}

const initialState: PlanState = {
  ends: { origin: 'currentLocation', destination: null },
  plan: null,
  pendingRequestId: null,
  failure: null,
};

async function resolveEnd(
  services: AppServices,
  end: PlanEnd,
): Promise<Waypoint | LocationProblem> {
  if (end !== 'currentLocation') return end;
  const { position, problem } = await locatePhone(services);
  return position
    ? { ...position, label: i18n.t('plan.startingPoint') }
    : problem;
}

/** Sets both ends and, once there is a destination, requests the routes. */
export const planRoutes = createAsyncThunk<
  RoutePlan | null,
  PlanEnds,
  { extra: AppServices; rejectValue: PlanFailure }
>('plan/planRoutes', async (ends, { extra: services, rejectWithValue }) => {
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
      routes: await services.routing.getRoutes(origin, destination),
    };
  } catch (error) {
    return rejectWithValue({ kind: 'request', error: toServiceError(error) });
  }
});

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    planCleared: () => initialState,
    planOpened: (_state, { payload: plan }: PayloadAction<RoutePlan>) => ({
      ...initialState,
      ends: { origin: plan.origin, destination: plan.destination },
      plan,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(planRoutes.pending, (state, { meta }) => ({
        ...state,
        ends: meta.arg,
        pendingRequestId: meta.requestId,
        failure: null,
      }))
      .addCase(planRoutes.fulfilled, (state, { meta, payload }) =>
        meta.requestId === state.pendingRequestId
          ? { ...state, plan: payload, pendingRequestId: null }
          : state,
      )
      .addCase(planRoutes.rejected, (state, { meta, payload }) =>
        meta.requestId === state.pendingRequestId
          ? { ...state, failure: payload ?? null, pendingRequestId: null }
          : state,
      )
      .addMatcher(appApi.util.resetApiState.match, () => initialState),
});

export const { planCleared, planOpened } = planSlice.actions;
