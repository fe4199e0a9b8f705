import { appendFile, writeFile } from 'node:fs/promises';

import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { Queryable } from '../database/database.service';
import { StatementPipeline } from '../database/statement-pipeline';
import type { ProgressListener } from '../file-import/progress';
import type { ImportedPlace } from '../places/place';
import { PlacesRepository } from '../places/places.repository';
import { RoadsRepository } from '../road-graph/roads.repository';
import { applyRestrictions } from './extraction/apply-restrictions';
import { OsmExtractor } from './extraction/osm-extractor';
import { scanOsmElements } from './extraction/scan-osm';
import {
  formatOsmElement,
  OSM_XML_FOOTER,
  OSM_XML_HEADER,
} from './osm/format-osm-xml';
import { mergeOsmFiles } from './osm/merge-osm-files';

const INSERT_BATCH_SIZE = 5_000;
const PROGRESS_INTERVAL_ELEMENTS = 1_000_000;

export interface MapCounts {
  elementCount: number;
  roadCount: number;
  incompleteRoadCount: number;
  placeCounts: Record<ImportedPlace['kind'], number>;
}

interface MapLoad {
  countryCode: CountryCode;
  /** `extractPaths` is ordered from newest to oldest. */
  extractPaths: string[];
  /** `routingFilePath` is the output path of the OSM XML file that `valhalla_build_tiles` reads. */
  routingFilePath: string;
  reportProgress: ProgressListener;
}

@Injectable()
export class MapLoader {
  constructor(
    private readonly places: PlacesRepository,
    private readonly roads: RoadsRepository,
  ) {}

  /** Replaces the `roads` and `places` rows of `countryCode` with the contents of `extractPaths`. */
  async loadMap(
    transaction: Queryable,
    { countryCode, extractPaths, routingFilePath, reportProgress }: MapLoad,
  ): Promise<MapCounts> {
    reportProgress('Indexing nodes');
    const extractor = new OsmExtractor(
      await scanOsmElements(mergeOsmFiles(extractPaths)),
    );
    const placeCounts = {
      town: 0,
      street: 0,
      junction: 0,
      address: 0,
      postcode: 0,
      poi: 0,
    };
    const pipeline = new StatementPipeline(transaction);
    const insertPlaces = async (
      places: Iterable<ImportedPlace>,
    ): Promise<void> => {
      for (const batch of splitIntoBatches(places, INSERT_BATCH_SIZE)) {
        await this.places.insertPlaces(pipeline, countryCode, batch);
        for (const { kind } of batch) placeCounts[kind] += 1;
      }
    };

    reportProgress('Extracting roads and places');
    await this.places.deletePlaces(transaction, countryCode);
    await this.roads.deleteRoads(transaction, countryCode);
    await writeFile(routingFilePath, OSM_XML_HEADER);
    let elementCount = 0;
    let roadCount = 0;
    for await (const batch of mergeOsmFiles(extractPaths)) {
      const { routingElements, roads, places } = extractor.extractBatch(batch);
      await appendFile(
        routingFilePath,
        routingElements
          .map((element) =>
            formatOsmElement(applyRestrictions(element, countryCode)),
          )
          .join(''),
      );
      if (roads.length > 0)
        await this.roads.insertRoads(pipeline, countryCode, roads);
      await insertPlaces(places);
      roadCount += roads.length;
      elementCount += batch.length;
      if (elementCount % PROGRESS_INTERVAL_ELEMENTS < batch.length) {
        reportProgress(`${elementCount.toLocaleString('en')} elements read`);
      }
    }
    await appendFile(routingFilePath, OSM_XML_FOOTER);
    await insertPlaces(extractor.listAggregatedPlaces());
    await pipeline.flush();
    return {
      elementCount,
      roadCount,
      incompleteRoadCount: extractor.incompleteRoadCount,
      placeCounts,
    };
  }
}

function* splitIntoBatches<Item>(
  items: Iterable<Item>,
  batchSize: number,
): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
