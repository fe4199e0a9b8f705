import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { LRUCache } from 'lru-cache';

import { METERS_PER_KM } from '@scoring';
import type { RoadRoute } from '../road-route';
import {
  getGraphTilePath,
  groupByGraphTile,
  replaceIndex,
  unpackGraphId,
} from '../valhalla/graph-id';
import { type ClassValues, getFlowClass } from './flow-classes';

/**
 * A record of `RECORD_BYTES` has three little-endian float32 fields: edge index, risk, and 1 when
 * the flow is counted.
 */
const RECORD_BYTES = 12;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

export interface EdgeRisk {
  edgeId: number;
  /** `risk` is the expected crash weight per million vehicles. */
  risk: number;
  isCounted: boolean;
}

export interface RouteRisk {
  weightPerMillionVehicles: number;
  /** `countedShare` is the share of the length whose flow comes from a traffic count. */
  countedShare: number;
}

/**
 * The arrays of `TileRisks` are indexed by edge index. `risks` is NaN for an edge without a record.
 */
interface TileRisks {
  risks: Float32Array;
  countedFlags: Uint8Array;
}

/**
 * `EdgeRiskTable` uses the `risk` subdirectory of a tile directory: one file of records for each
 * graph tile, and `rates.json`.
 */
export class EdgeRiskTable {
  private readonly ratesPath: string;
  private fallbackRates: Promise<ClassValues | null> | undefined;
  private readonly tileCache = new LRUCache<number, TileRisks>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ risks, countedFlags }) =>
      1 + risks.byteLength + countedFlags.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (tileId) => this.readTileRisks(tileId),
  });

  constructor(private readonly tileDirectory: string) {
    this.ratesPath = join(tileDirectory, 'risk', 'rates.json');
  }

  /** The first record of an edge takes precedence, as in `valhalla_add_predicted_traffic`. */
  async appendRisks(edgeRisks: EdgeRisk[]): Promise<void> {
    for (const [tileId, records] of groupByGraphTile(edgeRisks)) {
      const values = records.flatMap(({ edgeId, risk, isCounted }) => [
        unpackGraphId(edgeId).index,
        risk,
        Number(isCounted),
      ]);
      await mkdir(dirname(this.getTilePath(tileId)), { recursive: true });
      await appendFile(
        this.getTilePath(tileId),
        Buffer.from(Float32Array.from(values).buffer),
      );
    }
  }

  /** `rates` apply, per million vehicle-km, to the edges without a record. */
  async writeFallbackRates(rates: ClassValues): Promise<void> {
    await mkdir(dirname(this.ratesPath), { recursive: true });
    await writeFile(this.ratesPath, JSON.stringify(rates));
  }

  /** Resolves to null when the tile directory has no `EdgeRiskTable` files. */
  async getRouteRisk({ edges }: RoadRoute): Promise<RouteRisk | null> {
    const rates = await (this.fallbackRates ??= this.readFallbackRates());
    if (!rates) return null;

    const tiles = new Map<number, TileRisks>();
    let weightPerMillionVehicles = 0;
    let countedM = 0;
    let roadLengthM = 0;
    for (const edge of edges.filter(({ isFerry }) => !isFerry)) {
      const tileId = replaceIndex(edge.id, 0);
      const tile =
        tiles.get(tileId) ?? (await this.tileCache.forceFetch(tileId));
      tiles.set(tileId, tile);
      const { index } = unpackGraphId(edge.id);
      weightPerMillionVehicles += Number.isFinite(tile.risks[index])
        ? tile.risks[index] * edge.traversedShare
        : (rates[getFlowClass(edge)] * edge.lengthM) / METERS_PER_KM;
      if (tile.countedFlags[index]) countedM += edge.lengthM;
      roadLengthM += edge.lengthM;
    }
    const countedShare = countedM > 0 ? countedM / roadLengthM : 0;
    return { weightPerMillionVehicles, countedShare };
  }

  private async readFallbackRates(): Promise<ClassValues | null> {
    if (!existsSync(this.ratesPath)) return null;
    return JSON.parse(await readFile(this.ratesPath, 'utf8')) as ClassValues;
  }

  private async readTileRisks(tileId: number): Promise<TileRisks> {
    const path = this.getTilePath(tileId);
    const bytes = existsSync(path) ? await readFile(path) : Buffer.alloc(0);
    let edgeCount = 0;
    for (let offset = 0; offset < bytes.length; offset += RECORD_BYTES)
      edgeCount = Math.max(edgeCount, bytes.readFloatLE(offset) + 1);

    const risks = new Float32Array(edgeCount).fill(NaN);
    const countedFlags = new Uint8Array(edgeCount);
    for (let offset = 0; offset < bytes.length; offset += RECORD_BYTES) {
      const index = bytes.readFloatLE(offset);
      if (!Number.isNaN(risks[index])) continue;
      risks[index] = bytes.readFloatLE(offset + 4);
      countedFlags[index] = bytes.readFloatLE(offset + 8);
    }
    return { risks, countedFlags };
  }

  private getTilePath(tileId: number): string {
    return join(this.tileDirectory, 'risk', `${getGraphTilePath(tileId)}.bin`);
  }
}
