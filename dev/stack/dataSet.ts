import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { LatLon } from '@scoring';

import { readJsonFile } from '../commands/readJsonFile';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';

/** The input files of the server's importers. */
export interface DataSet {
  roads: string[];
  /** Each entry is one `import-crashes` invocation. The keys of `options` are flag names without `--`. */
  crashes: { files: string[]; options: Record<string, string> }[];
}

export interface CustomDataSet extends DataSet {
  startPosition: LatLon;
}

/** Resolves the input paths relative to the directory of `filePath`. */
export function readDataSet(filePath: string): CustomDataSet {
  const filePaths = z
    .array(
      z
        .string()
        .transform((item) => path.resolve(path.dirname(filePath), item))
        .refine(existsSync, 'must be the path of an existing file'),
    )
    .min(1);
  const crashImport = z.object({
    files: filePaths,
    options: z.record(z.string(), z.string()).default({}),
  });
  return readJsonFile(
    filePath,
    z.object({
      startPosition: z.object({
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
      }),
      roads: filePaths,
      crashes: z.array(crashImport),
    }),
  );
}

/** Reads the file named by `DATA_SET`. Returns null when it is unset, which selects the sample data. */
export function readConfiguredDataSet(): CustomDataSet | null {
  return process.env.DATA_SET ? readDataSet(process.env.DATA_SET) : null;
}

export function getStartPosition(dataSet: CustomDataSet | null): LatLon {
  return dataSet?.startPosition ?? SAMPLE_PLACES.home;
}
