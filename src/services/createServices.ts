import type { AxiosAdapter } from 'axios';

import { selectDialect } from '@/i18n';
import type { PlatformServices } from '@/platform';

import { AccountRecovery } from './account/AccountRecovery';
import { AccountService } from './account/AccountService';
import { DataExporter } from './account/DataExporter';
import { ApiClient } from './api/ApiClient';
import { createHttpSender } from './api/createHttpSender';
import { TokenManager } from './api/TokenManager';
import { ChangeFeed } from './ChangeFeed';
import { Database } from './database/Database';
import { GuidanceService } from './guidance/GuidanceService';
import { GuidanceSettings } from './guidance/GuidanceSettings';
import { HotspotCache } from './hotspots/HotspotCache';
import { InsightService } from './insights/InsightService';
import { PlanRepository } from './planning/PlanRepository';
import { PreferenceService } from './preferences/PreferenceService';
import { QuoteCommands } from './quotes/QuoteCommands';
import { QuoteRepository } from './quotes/QuoteRepository';
import { QuoteService } from './quotes/QuoteService';
import { PermissionService } from './recording/PermissionService';
import { Recorder } from './recording/Recorder';
import { RecorderRepository } from './recording/RecorderRepository';
import { createApiRouting } from './planning/createApiRouting';
import type { RoutingService } from './planning/RoutingService';
import { SessionService } from './session/SessionService';
import { UserValueStore } from './session/UserValueStore';
import { ServerClock } from './sync/ServerClock';
import { SyncPipeline } from './sync/SyncPipeline';
import { SyncService } from './sync/SyncService';
import { SyncTable } from './sync/SyncTable';
import { AreaNameSync } from './trips/AreaNameSync';
import { TripRepository } from './trips/TripRepository';
import { TripScorer } from './trips/TripScorer';

export interface ServiceOptions {
  apiUrl: string;
  /** `httpAdapter` defaults to the adapter that axios selects. */
  httpAdapter?: AxiosAdapter;
  /** `routing` defaults to the result of `createApiRouting`. */
  routing?: RoutingService;
}

export interface AppServices extends PlatformServices {
  account: AccountService;
  accountRecovery: AccountRecovery;
  api: ApiClient;
  apiUrl: string;
  changes: ChangeFeed;
  database: Database;
  dataExporter: DataExporter;
  guidance: GuidanceService;
  guidanceSettings: GuidanceSettings;
  hotspotCache: HotspotCache;
  insights: InsightService;
  permissions: PermissionService;
  plans: PlanRepository;
  preferences: PreferenceService;
  quoteCommands: QuoteCommands;
  quotes: QuoteService;
  recorder: Recorder;
  routing: RoutingService;
  serverClock: ServerClock;
  session: SessionService;
  sync: SyncService;
  tokens: TokenManager;
  trips: TripRepository;
  tripScorer: TripScorer;
  userValues: UserValueStore;
}

/** Constructs `AppServices` from `platform` in dependency order, without I/O. */
export function createServices(
  platform: PlatformServices,
  options: ServiceOptions,
): AppServices {
  const { apiUrl } = options;
  const { clock, createId, fileSharing, lifecycle, systemPermissions } =
    platform;

  selectDialect(platform.deviceInfo.locale);

  const changes = new ChangeFeed();
  const database = new Database(platform.openSqlite);
  const session = new SessionService(database, changes);
  const userValues = new UserValueStore(database, session);

  const sendRequest = createHttpSender(apiUrl, clock, options.httpAdapter);
  const tokens = new TokenManager({
    clock,
    sendRequest,
    session,
    tokenStorage: platform.tokenStorage,
  });
  const api = new ApiClient(sendRequest, tokens);

  const serverClock = new ServerClock(clock, userValues);
  const preferences = new PreferenceService({
    api,
    changes,
    serverClock,
    userValues,
  });
  const routing = options.routing ?? createApiRouting(api, preferences);
  const hotspotCache = new HotspotCache({ api, changes, clock, database });
  const insights = new InsightService({ clock, database, session });
  const quotes = new QuoteService(
    { api, changes, clock, createId, session },
    new QuoteRepository(database, changes),
  );

  const planTable = new SyncTable('plans', database, changes);
  const plans = new PlanRepository(planTable, {
    clock,
    createId,
    database,
    session,
  });

  const tripTable = new SyncTable('trips', database, changes);
  const trips = new TripRepository(tripTable, {
    database,
    serverClock,
    session,
  });
  const tripScorer = new TripScorer(trips, {
    clock,
    hotspotCache,
    preferences,
    routing,
  });

  const syncPipeline = new SyncPipeline({
    api,
    areaNames: new AreaNameSync({ api, clock, database, tripTable }),
    changes,
    database,
    hotspotCache,
    planTable,
    preferences,
    quotes,
    tripScorer,
    tripTable,
    userValues,
  });
  const sync = new SyncService(syncPipeline, {
    changes,
    clock,
    lifecycle,
    network: platform.network,
    session,
    tokens,
  });

  const quoteCommands = new QuoteCommands({ fileSharing, quotes, sync, trips });

  const permissions = new PermissionService(systemPermissions, changes);
  const recorder = new Recorder({
    battery: platform.battery,
    changes,
    clock,
    createId,
    hotspotCache,
    lifecycle,
    location: platform.location,
    motion: platform.motion,
    notifications: platform.notifications,
    preferences,
    repository: new RecorderRepository(database),
    session,
    sync,
    systemPermissions,
    trips,
    tripScorer,
  });

  const guidanceSettings = new GuidanceSettings(userValues, changes);
  const guidance = new GuidanceService({
    changes,
    clock,
    hotspotCache,
    lifecycle,
    network: platform.network,
    preferences,
    recorder,
    routing,
    settings: guidanceSettings,
    speech: platform.speech,
    userValues,
  });

  const dataExporter = new DataExporter({
    api,
    clock,
    fileSharing,
    plans,
    quotes,
    sync,
    trips,
    userValues,
  });
  const accountRecovery = new AccountRecovery({
    changes,
    database,
    preferences,
    quotes,
    session,
    sync,
  });
  const account = new AccountService({
    accountRecovery,
    api,
    backgroundSync: platform.backgroundSync,
    changes,
    database,
    fileSharing,
    preferences,
    quotes,
    recorder,
    session,
    sync,
    tokens,
    userValues,
  });

  return {
    ...platform,
    account,
    accountRecovery,
    api,
    apiUrl,
    changes,
    database,
    dataExporter,
    guidance,
    guidanceSettings,
    hotspotCache,
    insights,
    permissions,
    plans,
    preferences,
    quoteCommands,
    quotes,
    recorder,
    routing,
    serverClock,
    session,
    sync,
    tokens,
    trips,
    tripScorer,
    userValues,
  };
}
