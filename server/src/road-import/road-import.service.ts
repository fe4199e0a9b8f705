import { copyFile, rm } from 'node:fs/promises';
import { basename, extname } from 'node:path';

import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { hasOverlap } from '@scoring';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { ProgressListener } from '../file-import/progress';
import { HotspotsService } from '../hotspots/hotspots.service';
import { PlacesRepository } from '../places/places.repository';
import { GraphStorage } from '../road-graph/graph-storage';
import { RiskGraphService } from '../road-graph/risk-graph.service';
import type {
  RoadGraph,
  StoredExtract,
} from '../road-graph/road-graph.repository';
import { runValhallaTool } from '../road-graph/valhalla/run-valhalla-tool';
import { createBuildConfig } from '../road-graph/valhalla/valhalla-config';
import { type LocatedExtract, locateExtract } from './locate-extract';
import { type MapCounts, MapLoader } from './map-loader';

export interface RoadImportOptions {
  /** When `shouldReplace` is true, the country's previously imported extracts are discarded. */
  shouldReplace: boolean;
  reportProgress: ProgressListener;
}

export interface RoadImportReport extends MapCounts {
  countryCode: CountryCode;
  /** `fileNames` holds the file names of all extracts in the resulting graph, from newest to oldest. */
  fileNames: string[];
  /** `replacedFileNames` holds the file names of the earlier extracts that this import discarded. */
  replacedFileNames: string[];
  /**
   * `foreignPaths` holds the paths under `ROUTING_DATA_DIR` that this database neither references
   * nor may delete.
   */
  foreignPaths: string[];
}

@Injectable()
export class RoadImportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly hotspots: HotspotsService,
    private readonly mapLoader: MapLoader,
    private readonly places: PlacesRepository,
    private readonly riskGraph: RiskGraphService,
    private readonly storage: GraphStorage,
  ) {}

  /** Rebuilds the graph and places of each country that has an extract in `paths`, in one transaction. */
  async importRoads(
    paths: string[],
    options: RoadImportOptions,
  ): Promise<RoadImportReport[]> {
    const extracts: LocatedExtract[] = [];
    for (const path of paths) {
      options.reportProgress(`Checking ${path}`);
      extracts.push(await locateExtract(path));
    }
    // `countryCodes` is sorted so that concurrent imports acquire their advisory locks in the same order.
    const countryCodes = [
      ...new Set(extracts.map(({ countryCode }) => countryCode)),
    ].sort();
    const reports: RoadImportReport[] = [];
    await this.database.runInTransaction(async (transaction) => {
      for (const countryCode of countryCodes) {
        const countryExtracts = extracts.filter(
          (extract) => extract.countryCode === countryCode,
        );
        reports.push(
          await this.importCountry(
            transaction,
            countryCode,
            countryExtracts,
            options,
          ),
        );
      }
    });
    await this.places.updateStatistics();
    return reports;
  }

  private async importCountry(
    transaction: Queryable,
    countryCode: CountryCode,
    newExtracts: LocatedExtract[],
    options: RoadImportOptions,
  ): Promise<RoadImportReport> {
    const reportProgress: ProgressListener = (message) =>
      options.reportProgress(`${countryCode}: ${message}`);
    const getPath = (entryName: string): string =>
      this.storage.getPath(countryCode, entryName);

    const graph = await this.riskGraph.beginChange(transaction, countryCode);
    const foreignNames = await this.storage.listUnusedEntries(
      countryCode,
      graph,
    );
    const retained =
      graph && !options.shouldReplace
        ? await this.listRetainedExtracts(graph, newExtracts)
        : [];
    const added = await Promise.all(
      newExtracts.map((extract) => this.storeExtract(extract)),
    );
    const extracts = [...added, ...retained];

    const baseTilesId = await this.storage.createEntryId();
    const routingFilePath = getPath(`${baseTilesId}.osm`);
    const extractPaths = extracts.map(({ storedName }) => getPath(storedName));
    const counts = await this.mapLoader.loadMap(transaction, {
      countryCode,
      extractPaths,
      routingFilePath,
      reportProgress,
    });

    reportProgress('Building the road graph');
    await runValhallaTool(
      'valhalla_build_tiles',
      createBuildConfig(getPath(baseTilesId), countryCode),
      routingFilePath,
    );
    await rm(routingFilePath);

    const regions = await this.hotspots.loadCountryRegions(countryCode);
    if (regions.length > 0) reportProgress('Writing risk-adjusted speeds');
    await this.riskGraph.serveGraph(
      transaction,
      { countryCode, extracts, baseTilesId },
      regions,
    );
    return {
      countryCode,
      fileNames: extracts.map(({ fileName }) => fileName),
      replacedFileNames: (graph?.extracts ?? [])
        .filter((extract) => !retained.includes(extract))
        .map(({ fileName }) => fileName),
      foreignPaths: foreignNames.map(getPath),
      ...counts,
    };
  }

  /** Copies `path` to `ROUTING_DATA_DIR`, because each later import rebuilds the graph from all extracts. */
  private async storeExtract({
    path,
    countryCode,
    footprint,
  }: LocatedExtract): Promise<StoredExtract> {
    const storedName = (await this.storage.createEntryId()) + extname(path);
    await copyFile(path, this.storage.getPath(countryCode, storedName));
    return {
      fileName: basename(path),
      storedName,
      bounds: footprint.getBounds(),
    };
  }

  /** Omits each extract that a new file of the same name contains. Every openstreetmap.org download is named `map.osm`. */
  private async listRetainedExtracts(
    { countryCode, extracts }: RoadGraph,
    newExtracts: LocatedExtract[],
  ): Promise<StoredExtract[]> {
    await this.storage.assertEntriesExist(
      countryCode,
      extracts.map(({ storedName }) => storedName),
    );
    const retained = new Set(extracts);
    for (const extract of extracts) {
      const storedPath = this.storage.getPath(countryCode, extract.storedName);
      for (const { path, footprint } of newExtracts) {
        const isSuperseded =
          basename(path) === extract.fileName &&
          hasOverlap(footprint.getBounds(), extract.bounds) &&
          (await footprint.containsExtract(storedPath));
        if (isSuperseded) retained.delete(extract);
      }
    }
    return [...retained];
  }
}
