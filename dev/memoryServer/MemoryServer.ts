import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { LatLon, ScoringRegion } from '@scoring';

import type { Clock } from '@/platform/device';
import type { ApiSchemas } from '@/services/api/apiTypes';

import { ChangeLog } from './ChangeLog';
import { MemoryAccounts } from './MemoryAccounts';
import { MemoryQuotes } from './MemoryQuotes';
import { MemoryRegions } from './MemoryRegions';
import { mergeTrip } from './mergeTrip';
import { createResponse, createResponseError } from './responses';
import { RouteError, type RouteKey, type Routes } from './routeTypes';

const QUOTA_ERROR = new RouteError(422, 'storage_quota_exceeded');

interface ReceivedRequest {
  route: RouteKey;
  query: unknown;
  body: unknown;
}

type UntypedHandler = (request: {
  userId: string;
  query: unknown;
  body: unknown;
}) => unknown;

/**
 * `MemoryServer` implements the API in memory as an axios adapter, except the routes that
 * dev/fakeRouting.ts replaces.
 */
export class MemoryServer {
  readonly accounts: MemoryAccounts;
  readonly quotes: MemoryQuotes;
  readonly regions: MemoryRegions;
  readonly trips = new ChangeLog<ApiSchemas['TripDto']>();
  readonly plans = new ChangeLog<ApiSchemas['PlannedRouteDto']>();
  /** `requests` holds the received requests, in arrival order. */
  readonly requests: ReceivedRequest[] = [];
  /** `accountQuotaBytes` corresponds to `ACCOUNT_QUOTA_MB`; null disables the quota. */
  accountQuotaBytes: number | null = null;
  findAreaName: (position: LatLon) => string | null = () => null;

  private readonly clock: Clock;
  private readonly routes: Routes;

  constructor({ clock }: { clock: Clock }) {
    this.clock = clock;
    this.accounts = new MemoryAccounts(clock);
    this.quotes = new MemoryQuotes(clock);
    this.regions = new MemoryRegions(clock);
    this.routes = {
      ...this.accounts.routes,
      ...this.quotes.routes,
      ...this.regions.routes,
      ...this.createSyncRoutes(),
      'post /area-names': ({ body }) => ({
        names: body.positions.map((position) => this.findAreaName(position)),
      }),
    };
  }

  readonly adapter: AxiosAdapter = async (config) => {
    try {
      const body = await this.handleRequest(config);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      throw error instanceof RouteError
        ? createResponseError(config, error)
        : error;
    }
  };

  addRegion(region: ScoringRegion): void {
    this.regions.addRegion(region);
  }

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const route = `${config.method} ${config.url}` as RouteKey;
    const query: unknown = config.params ?? {};
    const body: unknown = config.data && JSON.parse(config.data);
    this.requests.push({ route, query, body });

    const handler = this.routes[route] as UntypedHandler | undefined;
    if (!handler) throw new RouteError(404, 'not_found', `No route ${route}`);
    const userId = config.url?.startsWith('/auth/')
      ? ''
      : this.accounts.authenticate(String(config.headers.Authorization));
    return handler({ userId, query, body });
  }

  private isQuotaReached(userId: string): boolean {
    const { accountQuotaBytes, plans, trips } = this;
    if (accountQuotaBytes === null) return false;
    const records = [trips.listRecords(userId), plans.listRecords(userId)];
    return JSON.stringify(records).length >= accountQuotaBytes;
  }

  /** At the quota, rejects an upload with a `track` or an `analysis`, but saves its edits. */
  private pushTrips(
    userId: string,
    uploads: ApiSchemas['TripUploadDto'][],
  ): ApiSchemas['PushResultListDto'] {
    const { clock, trips } = this;
    const isQuotaReached = this.isQuotaReached(userId);
    return trips.pushRecords(userId, uploads, (upload, stored) => {
      if (!isQuotaReached || (upload.track === null && !upload.analysis))
        return mergeTrip(upload, stored, clock.getTime());
      if (stored) {
        const edits = { ...upload, analysis: null, analysisVersion: 0 };
        trips.writeEntry(
          userId,
          upload.id,
          mergeTrip(edits, stored, clock.getTime()),
        );
      }
      throw QUOTA_ERROR;
    });
  }

  private createSyncRoutes(): Routes {
    const { accounts, clock, plans, trips } = this;
    return {
      'get /trips': ({ userId, query }) => {
        const { records, ...page } = trips.getPage(userId, query.cursor);
        return { ...page, trips: records };
      },
      'put /trips': ({ userId, body }) => this.pushTrips(userId, body.trips),
      'delete /trips': ({ userId, body }) =>
        trips.deleteRecords(userId, body.ids),
      'get /planned-routes': ({ userId, query }) => {
        const { records, ...page } = plans.getPage(userId, query.cursor);
        return { ...page, plannedRoutes: records };
      },
      'put /planned-routes': ({ userId, body }) => {
        const isQuotaReached = this.isQuotaReached(userId);
        return plans.pushRecords(
          userId,
          body.plannedRoutes,
          (upload, stored) => {
            if (isQuotaReached) throw QUOTA_ERROR;
            return stored ?? upload;
          },
        );
      },
      'delete /planned-routes': ({ userId, body }) =>
        plans.deleteRecords(userId, body.ids),
      'get /export': ({ userId }) => ({
        exportedAt: new Date(clock.getTime()).toISOString(),
        profile: accounts.getProfile(userId),
        trips: trips.listRecords(userId),
        plannedRoutes: plans.listRecords(userId),
      }),
    };
  }
}
