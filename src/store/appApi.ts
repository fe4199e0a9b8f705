import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import { ApiError } from '@/services/api/ApiError';
import { CHANGE_TOPICS, type ChangeTopic } from '@/services/ChangeFeed';
import type { AppServices } from '@/services/createServices';

/** The serialisable form of whatever a service threw. */
export interface ServiceError {
  code: ApiError['code'] | 'unknown';
  message: string;
  status: number | null;
  fieldErrors?: ApiError['fieldErrors'];
}

type ServiceCall<Result, Argument> = (
  services: AppServices,
  argument: Argument,
) => Promise<Result>;

type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: ServiceError }>;

/** The one RTK Query API. Each feature injects its endpoints from `endpoints/`. */
export const appApi = createApi({
  baseQuery: fakeBaseQuery<ServiceError>(),
  tagTypes: CHANGE_TOPICS,
  // The default would hold every refetch back until the slowest request ends.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof ApiError) {
    const { code, message, status, fieldErrors } = error;
    return { code, message, status, fieldErrors };
  }
  return { code: 'unknown', message: String(error), status: null };
}

export function defineMutation<Result, Argument = void>(
  callService: ServiceCall<Result, Argument>,
): { queryFn: QueryFunction<Result, Argument> } {
  return {
    async queryFn(argument, { extra }) {
      try {
        const result = await callService(extra as AppServices, argument);
        // RTK Query rejects `undefined`, which a void call gives.
        return { data: (result ?? null) as Result };
      } catch (error) {
        return { error: toServiceError(error) };
      }
    },
  };
}

/** A query that runs again whenever one of `topics` is published. It must not publish them itself. */
export function defineQuery<Result, Argument = void>(
  topics: ChangeTopic[],
  callService: ServiceCall<Result, Argument>,
): { queryFn: QueryFunction<Result, Argument>; providesTags: ChangeTopic[] } {
  // RTK Query ignores an invalidation that arrives while the query is running.
  async function readUntilCurrent(
    services: AppServices,
    argument: Argument,
  ): Promise<Result> {
    let isStale = false;
    const unsubscribe = services.changes.subscribe((topic) => {
      isStale ||= topics.includes(topic);
    });
    const result = await callService(services, argument).finally(unsubscribe);
    return isStale ? readUntilCurrent(services, argument) : result;
  }
  return { ...defineMutation(readUntilCurrent), providesTags: topics };
}
