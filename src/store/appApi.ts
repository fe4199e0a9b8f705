import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import { ApiError } from '@/services/api/ApiError';
import { CHANGE_TOPICS, type ChangeTopic } from '@/services/ChangeFeed';
import type { AppServices } from '@/services/createServices';

/** `ServiceError` is the serializable form of an error that a service threw. */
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

/** `appApi` is the only RTK Query API; the modules in `endpoints/` call `injectEndpoints` on it. */
export const appApi = createApi({
  baseQuery: fakeBaseQuery<ServiceError>(),
  tagTypes: CHANGE_TOPICS,
  // The default, `delayed`, postpones invalidation until every pending query settles.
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

/**
 * Defines a query that refetches when one of `topics` is published. `callService` must not publish
 * any of `topics`.
 */
export function defineQuery<Result, Argument = void>(
  topics: ChangeTopic[],
  callService: ServiceCall<Result, Argument>,
): { queryFn: QueryFunction<Result, Argument>; providesTags: ChangeTopic[] } {
  // Repeats the read after a concurrent change, because RTK Query ignores an invalidation that
  // arrives while the query is running.
  async function readUntilFresh(
    services: AppServices,
    argument: Argument,
  ): Promise<Result> {
    let isStale = false;
    const unsubscribe = services.changes.subscribe((topic) => {
      isStale ||= topics.includes(topic);
    });
    const result = await callService(services, argument).finally(unsubscribe);
    return isStale ? readUntilFresh(services, argument) : result;
  }
  return {
    providesTags: topics,
    async queryFn(argument, { extra }) {
      try {
        return { data: await readUntilFresh(extra as AppServices, argument) };
      } catch (error) {
        return { error: toServiceError(error) };
      }
    },
  };
}
