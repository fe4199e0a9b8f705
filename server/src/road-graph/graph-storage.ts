import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { DatabaseService } from '../database/database.service';
import type { RoadGraph } from './road-graph.repository';

const UUID_PREFIX = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/**
 * `GraphStorage` manages the files under `ROUTING_DATA_DIR`. Each entry of a country's directory is
 * named by a UUID and never changes once `road_graphs` refers to it, so an import cannot modify the
 * served tiles. The UUID starts with `getOwnerPrefix`, which identifies the database that may
 * delete the entry.
 */
@Injectable()
export class GraphStorage {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly database: DatabaseService,
  ) {}

  getPath(countryCode: CountryCode, entryName = ''): string {
    return join(this.config.ROUTING_DATA_DIR, countryCode, entryName);
  }

  async createEntryId(): Promise<string> {
    const ownerPrefix = await this.getOwnerPrefix();
    return ownerPrefix + randomUUID().slice(ownerPrefix.length);
  }

  /**
   * Returns false when `entryName` is missing or is an empty directory, which Valhalla treats as a
   * map without roads.
   */
  async hasEntry(
    countryCode: CountryCode,
    entryName: string,
  ): Promise<boolean> {
    const path = this.getPath(countryCode, entryName);
    const stats = await stat(path).catch(() => null);
    return (
      stats !== null && (stats.isFile() || (await readdir(path)).length > 0)
    );
  }

  async assertEntriesExist(
    countryCode: CountryCode,
    entryNames: string[],
  ): Promise<void> {
    for (const entryName of entryNames) {
      if (await this.hasEntry(countryCode, entryName)) continue;
      throw new Error(
        `${this.getPath(countryCode, entryName)} is missing; set ROUTING_DATA_DIR to the directory of the earlier imports, or run import-roads --replace with all extracts of ${countryCode}`,
      );
    }
  }

  /**
   * Deletes this database's entries that `graph` does not reference. `removeUnusedEntries` runs
   * before an import rather than after it, because pending requests still read the replaced tiles.
   */
  async removeUnusedEntries(
    countryCode: CountryCode,
    graph: RoadGraph | null,
  ): Promise<void> {
    const ownerPrefix = await this.getOwnerPrefix();
    for (const name of await this.listUnusedEntries(countryCode, graph)) {
      if (name.startsWith(ownerPrefix))
        await rm(this.getPath(countryCode, name), { recursive: true });
    }
  }

  /** Returns the names of the entries, of any database, that `graph` does not reference. */
  async listUnusedEntries(
    countryCode: CountryCode,
    graph: RoadGraph | null,
  ): Promise<string[]> {
    const usedNames = graph
      ? [
          graph.baseTilesId,
          graph.servedTilesId,
          ...graph.extracts.map(({ storedName }) => storedName),
        ]
      : [];
    await mkdir(this.getPath(countryCode), { recursive: true });
    const names = await readdir(this.getPath(countryCode));
    return names.filter(
      (name) => UUID_PREFIX.test(name) && !usedNames.includes(name),
    );
  }

  /**
   * Returns the first two groups of a UUID. The prefix is not stored in a table, which a clone or a
   * restored dump would copy. `host` separates physical copies, which keep the cluster id and the
   * oid.
   */
  private async getOwnerPrefix(): Promise<string> {
    const { rows } = await this.database.query(
      `SELECT system_identifier, oid FROM pg_control_system(), pg_database
       WHERE datname = current_database()`,
    );
    const { host } = new URL(this.config.DATABASE_URL);
    const hash = createHash('sha256')
      .update(JSON.stringify([host, rows]))
      .digest('hex');
    return `${hash.slice(0, 8)}-${hash.slice(8, 12)}`;
  }
}
