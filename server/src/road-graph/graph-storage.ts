import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { type AppConfig, InjectConfig } from '../config/app-config';
import type { RoadGraph } from './road-graph.repository';

const UUID_PREFIX = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/**
 * The files under `ROUTING_DATA_DIR`. Each entry of a country's directory is named by a UUID
 * and never changes once `road_graphs` refers to it, so an import cannot modify the tiles in service.
 */
@Injectable()
export class GraphStorage {
  constructor(@InjectConfig() private readonly config: AppConfig) {}

  getPath(countryCode: CountryCode, entryName = ''): string {
    return join(this.config.ROUTING_DATA_DIR, countryCode, entryName);
  }

  /**
   * Deletes the entries that `graph` does not reference. It runs before an import, because
   * servers still read the replaced tiles for their pending requests after one.
   */
  async removeUnusedEntries(
    countryCode: CountryCode,
    graph: RoadGraph | null,
  ): Promise<void> {
    const usedNames = graph
      ? [
          graph.baseTilesId,
          graph.servedTilesId,
          ...graph.extracts.map(({ storedName }) => storedName),
        ]
      : [];
    await mkdir(this.getPath(countryCode), { recursive: true });
    for (const name of await readdir(this.getPath(countryCode))) {
      if (UUID_PREFIX.test(name) && !usedNames.includes(name)) {
        await rm(this.getPath(countryCode, name), { recursive: true });
      }
    }
  }
}
