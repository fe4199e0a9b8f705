import { join } from 'node:path';

import { beforeAll } from 'vitest';

import type { LatLon } from '@scoring';
import { CrashImportModule } from '../../crash-import/crash-import.module';
import type { PlaceDto, PlaceListDto } from '../../places/dto/place.dto';
import type { RouteListDto } from '../../routes/dto/route-list.dto';
import type { RouteDto } from '../../routes/dto/route.dto';
import type { ApiClient } from '../../testing/api-client';
import { setUpTestServer, type TestServer } from '../../testing/test-server';
import { TrafficImportModule } from '../../traffic-import/traffic-import.module';
import { RoadImportModule } from '../road-import.module';
import {
  type RoadImportOptions,
  type RoadImportReport,
  RoadImportService,
} from '../road-import.service';
import { type OsmMap, writeOsmFile } from './osm-map';
import { setUpTemporaryDirectory } from './temporary-directory';

type ImportOptions = Partial<RoadImportOptions>;

interface MapServer {
  server: TestServer;
  directory: string;
  routingDirectory: string;
  getApi: () => ApiClient;
  importFiles: (
    paths: string[],
    options?: ImportOptions,
  ) => Promise<RoadImportReport[]>;
  /** Writes `map` to a file and imports it. `options.shouldReplace` defaults to true. */
  importMap: (
    map: OsmMap,
    options?: ImportOptions & { fileName?: string },
  ) => Promise<RoadImportReport[]>;
  findRoutes: (origin: LatLon, destination: LatLon) => Promise<RouteDto[]>;
  searchPlaces: (query: string, near?: LatLon) => Promise<PlaceDto[]>;
}

/** Starts a test server with the import, place and route modules, and creates an authenticated user. */
export function setUpMapServer(): MapServer {
  const directory = setUpTemporaryDirectory();
  const routingDirectory = join(directory, 'routing');
  const server = setUpTestServer(
    () => ({ ROUTING_DATA_DIR: routingDirectory }),
    [CrashImportModule, RoadImportModule, TrafficImportModule],
  );
  let api: ApiClient;
  beforeAll(async () => {
    ({ api } = await server.createUser());
  });

  const importFiles: MapServer['importFiles'] = (paths, options) =>
    server.app.get(RoadImportService).importRoads(paths, {
      shouldReplace: true,
      reportProgress: () => {},
      ...options,
    });
  return {
    server,
    directory,
    routingDirectory,
    getApi: () => api,
    importFiles,
    importMap: async (map, options = {}) => {
      const path = await writeOsmFile(
        join(directory, options.fileName ?? 'map.osm'),
        map.listElements(),
      );
      return importFiles([path], options);
    },
    findRoutes: async (origin, destination) => {
      const response = await api
        .post('/routes')
        .send({ origin, destination })
        .expect(200);
      return (response.body as RouteListDto).routes;
    },
    searchPlaces: async (query, near) => {
      const response = await api
        .get('/places')
        .query({ query, ...near })
        .expect(200);
      return (response.body as PlaceListDto).places;
    },
  };
}
