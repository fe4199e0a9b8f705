import type { AxiosAdapter } from 'axios';

import type { PlatformServices } from '@/platform';

import { AccountService } from './account/AccountService';
import { ApiClient } from './api/ApiClient';
import { createHttpSender } from './api/createHttpSender';
import { TokenManager } from './api/TokenManager';
import { ChangeFeed } from './ChangeFeed';
import { Database } from './database/Database';
import { createHotspotServices } from './hotspots/createHotspotServices';
import { createInsightServices } from './insights/createInsightServices';
import { PreferenceService } from './preferences/PreferenceService';
import { createQuoteServices } from './quotes/createQuoteServices';
import { createRecordingServices } from './recording/createRecordingServices';
import { createApiRouting } from './routing/createApiRouting';
import type { RoutingService } from './routing/RoutingService';
import { SessionService } from './session/SessionService';
import { UserValueStore } from './session/UserValueStore';
import { createTripServices } from './trips/createTripServices';

export interface ServiceOptions {
  apiUrl: string;
  /** Defaults to axios' own. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to the API's routing. */
  routing?: RoutingService;
}

interface CoreServices extends PlatformServices {
  api: ApiClient;
  apiUrl: string;
  changes: ChangeFeed;
  database: Database;
  preferences: PreferenceService;
  routing: RoutingService;
  session: SessionService;
  tokens: TokenManager;
  userValues: UserValueStore;
}

export interface AppServices
  extends
    CoreServices,
    ReturnType<typeof createHotspotServices>,
    ReturnType<typeof createQuoteServices>,
    ReturnType<typeof createTripServices>,
    ReturnType<typeof createRecordingServices>,
    ReturnType<typeof createInsightServices> {
  account: AccountService;
}

function createCoreServices(
  platform: PlatformServices,
  { apiUrl, httpAdapter, routing }: ServiceOptions,
): CoreServices {
  const { clock, tokenStorage } = platform;
  const changes = new ChangeFeed();
  const database = new Database(platform.openSqlite);
  const session = new SessionService(database, changes);
  const userValues = new UserValueStore(database, session);
  const sendRequest = createHttpSender(apiUrl, clock, httpAdapter);
  const tokens = new TokenManager({
    sendRequest,
    tokenStorage,
    session,
    clock,
  });
  const api = new ApiClient(sendRequest, tokens);
  return {
    ...platform,
    api,
    apiUrl,
    changes,
    database,
    preferences: new PreferenceService({
      api,
      changes,
      clock,
      session,
      userValues,
    }),
    routing: routing ?? createApiRouting(api),
    session,
    tokens,
    userValues,
  };
}

/** Builds every service, without I/O. Each feature may use those before it. */
export function createServices(
  platform: PlatformServices,
  options: ServiceOptions,
): AppServices {
  const core = createCoreServices(platform, options);
  const withHotspots = { ...core, ...createHotspotServices(core) };
  const withQuotes = { ...withHotspots, ...createQuoteServices(withHotspots) };
  const withTrips = { ...withQuotes, ...createTripServices(withQuotes) };
  const features = {
    ...withTrips,
    ...createRecordingServices(withTrips),
    ...createInsightServices(withTrips),
  };
  return { ...features, account: new AccountService(features) };
}
